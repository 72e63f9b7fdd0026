import { hash } from "node:crypto";
import type { Prediction } from "@football/domain/api/predictions";
import { pairingChange, pickFor } from "@football/domain/pairing";
import { pickWindow } from "@football/domain/pick-lock";
import { scoreOfPick, tierOf, tierPoints } from "@football/domain/points";
import { isoTime } from "@football/domain/time";
import type { SelectQueryBuilder } from "kysely";
import type { Database, Tables } from "../../platform/database/schema";
import { fixtureOf, isShownIn } from "./counted-picks";
import { lockColumns, lockFactsOf, type StoredLockFacts } from "./lock-facts";
import { resultsFor, type SettledResults } from "./settled-results";
import type { PickRow } from "./tables";

type OwnPick = Omit<PickRow, "userId">;

export interface StoredPick extends OwnPick, StoredLockFacts, SettledResults {
  startedAt: number | null;
  matchHomeTeamId: string;
  matchAwayTeamId: string;
  scored: 0 | 1;
  settledHomeTeamId: string;
  settledAwayTeamId: string;
}

type PickQuery = SelectQueryBuilder<Tables, "picks" | "matches" | "settlements", StoredPick>;

/** One row for each of a user's picks, with what its state and points follow from. */
export function selectPicks(db: Database, userId: string): PickQuery {
  return db
    .selectFrom("picks")
    .innerJoin("matches", "matches.id", "picks.matchId")
    .innerJoin("settlements", "settlements.matchId", "picks.matchId")
    .select([
      "picks.matchId",
      "picks.revision",
      "picks.homeTeamId",
      "picks.awayTeamId",
      "picks.homeGoals",
      "picks.awayGoals",
      "picks.submittedAt",
      "picks.replacedAt",
      ...lockColumns,
      "matches.startedAt",
      "matches.homeTeamId as matchHomeTeamId",
      "matches.awayTeamId as matchAwayTeamId",
      "settlements.scored",
      "settlements.homeTeamId as settledHomeTeamId",
      "settlements.awayTeamId as settledAwayTeamId",
      "settlements.homeScore",
      "settlements.awayScore",
      "settlements.earlierHomeScore",
      "settlements.earlierAwayScore",
    ])
    .where("picks.userId", "=", userId)
    .where(isShownIn(fixtureOf("matches")));
}

/** A version 8 UUID made from the pick's key, which spares storing one with every pick. */
function predictionId(userId: string, matchId: string): string {
  return hash("sha256", `${userId} ${matchId}`).replace(
    /^(.{8})(.{4})(.{3})(.{3})(.{12}).*/,
    "$1-$2-8$3-8$4-$5",
  );
}

function cameTooLate({ startedAt, submittedAt }: StoredPick): boolean {
  return startedAt !== null && submittedAt >= startedAt;
}

type Outcome = Pick<Prediction, "state" | "points" | "tier" | "result" | "correctedFrom">;

const unscored = { points: null, tier: null, result: null, correctedFrom: null };
const voided: Outcome = { ...unscored, state: "void", points: 0 };

/** Takes the pick as turned to face its match. */
function outcomeOf(pick: StoredPick, now: number): Outcome {
  const window = pickWindow(lockFactsOf(pick), now, true);
  if (window === "cancelled" || cameTooLate(pick)) return voided;

  const settled = { homeTeamId: pick.settledHomeTeamId, awayTeamId: pick.settledAwayTeamId };
  const { result, correctedFrom } = resultsFor(pairingChange(settled, pick), pick);
  if (!pick.scored || !result) return { ...unscored, state: window === "open" ? "open" : "locked" };

  const tier = tierOf(scoreOfPick(pick), result);
  return { state: "scored", points: tierPoints[tier], tier, result, correctedFrom };
}

export function openPrediction(userId: string, pick: OwnPick): Prediction {
  const { matchId, homeGoals, awayGoals, homeTeamId, awayTeamId, revision } = pick;
  return {
    id: predictionId(userId, matchId),
    userId,
    matchId,
    homeGoals,
    awayGoals,
    homeTeamId,
    awayTeamId,
    teamsChanged: null,
    submittedAt: isoTime(pick.submittedAt),
    revision,
    state: "open",
    ...unscored,
    savedTooLate: false,
  };
}

export function toPrediction(userId: string, stored: StoredPick, now: number): Prediction {
  const match = { homeTeamId: stored.matchHomeTeamId, awayTeamId: stored.matchAwayTeamId };
  const pick = pickFor(match, stored);
  return Object.assign(
    openPrediction(userId, pick ?? stored),
    pick ? outcomeOf(pick, now) : voided,
    {
      teamsChanged: pairingChange(stored, match),
      savedTooLate: stored.replacedAt !== null || cameTooLate(stored),
    },
  );
}
