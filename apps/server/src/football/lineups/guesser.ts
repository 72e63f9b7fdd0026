import type { ProbableXi } from "@football/domain/api/lineups";
import { DAY } from "@football/domain/time";
import { LRUCache } from "lru-cache";
import type { DataContext } from "../../platform/context";
import type { Database } from "../../platform/database/schema";
import { type CalendarEntry, resultsOf } from "../matches/queries";
import type { MatchRow } from "../matches/tables";
import type { AbsenceReport } from "../../provider/reports";
import { HISTORY_LENGTH } from "./model/history";
import { type PlayedMatch, readPlayedMatches } from "./played-matches";
import { probableXi } from "./probable-xi";

/** A lineup older than this says nothing about today's team. */
const OLDEST_USEFUL = 365 * DAY;

interface Question {
  match: MatchRow;
  teamId: string;
  calendar: CalendarEntry[];
  absences: AbsenceReport[];
  /** False where the competition's previous match is unplayed or its cards are unknown. */
  bansApply: boolean;
}

export type Guesser = (question: Question) => Promise<ProbableXi | null>;

async function readSquad(
  db: Database,
  teamId: string,
  lastPlayed: PlayedMatch | undefined,
): Promise<{ squad: string[]; departed: string[] }> {
  const places = await db
    .selectFrom("squadPlaces")
    .select("playerId")
    .where("teamId", "=", teamId)
    .execute();
  const squad = places.map(({ playerId }) => playerId);
  const unlisted = (lastPlayed?.players ?? []).flatMap(({ id }) =>
    id === null || squad.includes(id) ? [] : id,
  );
  if (unlisted.length === 0) return { squad, departed: [] };
  // An international's other squad is no sign that he has left this one.
  const elsewhere = await db
    .selectFrom("squadPlaces")
    .innerJoin("teams", "teams.id", "squadPlaces.teamId")
    .select("playerId")
    .where("playerId", "in", unlisted)
    .where("national", "=", db.selectFrom("teams").select("national").where("id", "=", teamId))
    .execute();
  return { squad, departed: elsewhere.map(({ playerId }) => playerId) };
}

/** Any live rating outdates a reply, but a guess is made again only when its own inputs change. */
export function createGuesser({ db, changes }: DataContext): Guesser {
  const guesses = new LRUCache<string, { inputs: string; xi: ProbableXi | null }>({ max: 2000 });

  return async ({ match, teamId, calendar, absences, bansApply }) => {
    const { kickoff } = match;
    const key = `${match.id} ${teamId}`;
    const version = changes.version(["results", "catalog"]);
    const inputs = JSON.stringify([kickoff, absences, bansApply, version]);
    const earlier = guesses.get(key);
    if (earlier?.inputs === inputs) return earlier.xi;

    const results = resultsOf(calendar, kickoff)
      .filter((result) => kickoff - result.kickoff < OLDEST_USEFUL)
      .slice(0, HISTORY_LENGTH);
    const played = await readPlayedMatches(
      db,
      teamId,
      results.map(({ id }) => id),
    );
    const xi = probableXi({
      teamId,
      kickoff,
      competitionId: bansApply ? match.competitionId : null,
      home: teamId === match.homeTeamId,
      played,
      absences,
      ...(await readSquad(db, teamId, played[0])),
    });
    guesses.set(key, { inputs, xi });
    return xi;
  };
}
