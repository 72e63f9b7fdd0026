import type { ProbableXi } from "@football/domain/api/lineups";
import { DAY } from "@football/domain/time";
import { cachedByKey } from "../../../platform/cache";
import type { DataContext } from "../../../platform/context";
import { readSquad } from "../../catalog/players";
import { type CalendarEntry, resultsOf } from "../../matches/queries";
import type { MatchRow } from "../../matches/tables";
import type { Unavailable } from "../absences/absences";
import { HISTORY_LENGTH } from "../model/history";
import { readPlayedMatches } from "../played-matches";
import { readDeparted, readPhotos } from "../queries";
import { probableXi } from "./probable-xi";

/** A lineup older than this says nothing about today's team. */
const OLDEST_USEFUL = 365 * DAY;

interface Question extends Unavailable {
  match: MatchRow;
  calendar: CalendarEntry[];
}

async function guess(
  { db }: DataContext,
  { match, teamId, calendar, list, banned }: Question,
): Promise<ProbableXi | null> {
  const { kickoff } = match;
  const results = resultsOf(calendar, kickoff)
    .filter((result) => kickoff - result.kickoff < OLDEST_USEFUL)
    .slice(0, HISTORY_LENGTH);
  const played = await readPlayedMatches(
    db,
    teamId,
    results.map(({ id }) => id),
  );
  const squad = await readSquad(db, teamId);
  const named = [...new Set(played.flatMap(({ players }) => players.map(({ id }) => id)))];
  return probableXi({
    teamId,
    kickoff,
    competitionId: banned === null ? null : match.competitionId,
    home: teamId === match.homeTeamId,
    played,
    news: { absences: list?.players ?? [], kickoff: list?.carriedFrom ?? kickoff },
    squad,
    departed: await readDeparted(db, teamId, named),
    photos: await readPhotos(db, [...named, ...squad.map(({ id }) => id)]),
  });
}

/** Any team's announcement outdates a reply, but a guess is made again only from new inputs. */
export const guessXi = cachedByKey(
  {
    topics: ["results", "catalog"],
    limit: 1000,
    keyOf: ({ match: { id, kickoff, homeTeamId }, teamId, list, banned }: Question) =>
      JSON.stringify([id, kickoff, homeTeamId, teamId, list?.players, list?.carriedFrom, !banned]),
  },
  guess,
);
