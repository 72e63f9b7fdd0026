import { hash } from "node:crypto";
import type { Prediction } from "@football/domain/api/predictions";
import { pickWindow } from "@football/domain/pick-lock";
import { scoreOfPick, tierOf, tierPoints } from "@football/domain/points";
import { isoTime } from "@football/domain/time";
import { type SelectQueryBuilder, sql } from "kysely";
import type { Database, Tables } from "../../platform/database/schema";
import { scoreOf } from "../../football/matches/match-state";
import { isShownRevision } from "./counted-revision";
import { lockColumns, lockFactsOf, type StoredLockFacts } from "./lock-facts";
import type { PickRow } from "./tables";

type OwnPick = Omit<PickRow, "userId">;

export interface StoredPick extends OwnPick, StoredLockFacts {
  startedAt: number | null;
  scored: 0 | 1;
  homeScore: number | null;
  awayScore: number | null;
  earlierHomeScore: number | null;
  earlierAwayScore: number | null;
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
      "picks.homeGoals",
      "picks.awayGoals",
      "picks.submittedAt",
      "picks.replacedAt",
      ...lockColumns,
      "matches.startedAt",
      "settlements.scored",
      "settlements.homeScore",
      "settlements.awayScore",
      "settlements.earlierHomeScore",
      "settlements.earlierAwayScore",
    ])
    .where("picks.userId", "=", userId)
    .where(isShownRevision(sql.ref("matches.startedAt")));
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

function outcomeOf(pick: StoredPick, now: number): Outcome {
  const window = pickWindow(lockFactsOf(pick), now, true);
  if (window === "cancelled" || cameTooLate(pick)) return { ...unscored, state: "void", points: 0 };

  const result = pick.scored ? scoreOf(pick.homeScore, pick.awayScore) : null;
  if (!result) return { ...unscored, state: window === "open" ? "open" : "locked" };

  const tier = tierOf(scoreOfPick(pick), result);
  const correctedFrom = scoreOf(pick.earlierHomeScore, pick.earlierAwayScore);
  return { state: "scored", points: tierPoints[tier], tier, result, correctedFrom };
}

export function openPrediction(userId: string, pick: OwnPick): Prediction {
  const { matchId, homeGoals, awayGoals, revision } = pick;
  return {
    id: predictionId(userId, matchId),
    userId,
    matchId,
    homeGoals,
    awayGoals,
    submittedAt: isoTime(pick.submittedAt),
    revision,
    state: "open",
    ...unscored,
    savedTooLate: false,
  };
}

export function toPrediction(userId: string, pick: StoredPick, now: number): Prediction {
  const savedTooLate = pick.replacedAt !== null || cameTooLate(pick);
  return Object.assign(openPrediction(userId, pick), outcomeOf(pick, now), { savedTooLate });
}
