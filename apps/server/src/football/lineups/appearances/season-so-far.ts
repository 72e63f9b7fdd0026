import { groupBy } from "@football/domain/groups";
import { cachedByKey } from "../../../platform/cache";
import type { DataContext } from "../../../platform/context";
import { resultsOf, teamCalendar } from "../../matches/queries";
import type { MatchRow } from "../../matches/tables";
import { readDeparted } from "../queries";
import type { Appearance } from "./count-appearances";
import { totalsOf } from "./totals";

/** A usual starter has started this share of the team's last ten, or of at least four. */
const REGULAR_SHARE = 0.6;
const RECENT_MATCHES = 10;
const FEWEST_MATCHES = 4;

export interface SeasonPlayer extends Pick<Appearance, "playerId" | "name" | "position"> {
  goals: number;
  assists: number;
  regular: boolean;
}

export interface SeasonSoFar {
  /** The team's results, and how many of them have its lineup. */
  played: number;
  counted: number;
  /** Enough are counted to tell who the usual starters are. */
  settled: boolean;
  /** Without those who have left before a match that is still to be played. */
  players: SeasonPlayer[];
}

interface Question {
  match: Pick<MatchRow, "season" | "kickoff" | "status">;
  teamId: string;
}

async function read({ db }: DataContext, { match, teamId }: Question): Promise<SeasonSoFar> {
  const results = resultsOf(await teamCalendar(db, teamId), match.kickoff)
    .filter(({ season }) => season === match.season)
    .map(({ id }) => id);
  if (results.length === 0) return { played: 0, counted: 0, settled: false, players: [] };
  const rows = await db
    .selectFrom("appearances")
    .selectAll()
    .where("matchId", "in", results)
    .where("teamId", "=", teamId)
    .execute();
  const byMatch = groupBy(rows, ({ matchId }) => matchId);
  const counted = results.filter((id) => byMatch.has(id));
  const recent = counted.slice(0, RECENT_MATCHES);
  const settled = recent.length >= FEWEST_MATCHES;
  const newestFirst = counted.flatMap((id) => byMatch.get(id)!);
  const byPlayer = groupBy(newestFirst, ({ playerId }) => playerId);
  const departed = await readDeparted(
    db,
    teamId,
    match.status === "finished" ? [] : [...byPlayer.keys()],
  );
  const players = [...byPlayer].flatMap(([playerId, own]) => {
    if (departed.has(playerId)) return [];
    const starts = own.filter(({ role }) => role === "started");
    const recentStarts = starts.filter(({ matchId }) => recent.includes(matchId)).length;
    const { name, position } = starts[0] ?? own[0]!;
    const { goals, assists } = totalsOf(own);
    const regular = settled && recentStarts / recent.length >= REGULAR_SHARE;
    return { playerId, name, position, goals, assists, regular };
  });
  return { played: results.length, counted: counted.length, settled, players };
}

/** A team's season in all competitions, up to a match. */
export const seasonSoFar = cachedByKey(
  {
    topics: ["appearances", "catalog", "results"],
    limit: 1000,
    keyOf: ({ match, teamId }: Question) => [teamId, match.season, match.kickoff].join(),
  },
  read,
);
