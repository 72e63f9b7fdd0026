import type { RoundGrid } from "@football/domain/api/league-tables";
import type { Match } from "@football/domain/api/matches";
import type { CountedPick } from "@football/domain/league-standings";
import { countingScore, pointsFor, scoreOfPick } from "@football/domain/points";
import { isoTime } from "@football/domain/time";
import type { DataContext } from "../../../platform/context";
import { notFound } from "../../../platform/http/api-error";
import { lookUpMatches } from "../../predictions/match-cache";
import { wasNudged } from "../reminders/nudges";
import { dueIn, firstLock } from "../seasons/open-round";
import { isVisibleTo } from "../visible-picks";
import { serveRound } from "./count-rounds";
import { picksOf, unpickedBy } from "./member-picks";
import { narrowTo, type Standings } from "./standings";
import { readTable } from "./table";

function cellsOf(
  picks: CountedPick[],
  matches: Map<string, Match | undefined>,
  viewerId: string,
): RoundGrid["picks"] {
  const cells: RoundGrid["picks"] = {};
  for (const pick of picks) {
    const { userId, matchId, homeGoals, awayGoals } = pick;
    const match = matches.get(matchId);
    if (!match) continue;
    const score = countingScore(match);
    (cells[userId] ??= {})[matchId] = isVisibleTo(viewerId, match, pick)
      ? { homeGoals, awayGoals, points: score && pointsFor(scoreOfPick(pick), score) }
      : "hidden";
  }
  return cells;
}

export async function readGrid(
  context: DataContext,
  standings: Standings,
  view: { userId: string; roundId: string },
): Promise<RoundGrid> {
  const { members, leagueId, rounds } = standings.season;
  const counted = standings.rounds.find(({ round }) => round.id === view.roundId);
  if (!counted) throw notFound("round");
  const fixtures = counted.round.matches;
  const matchIds = fixtures.map(({ id }) => id);
  const matches = await lookUpMatches(context, matchIds);
  const { live } = narrowTo(standings, view.roundId);
  const unread = fixtures.filter(({ id }) => !live.some(({ match }) => match.id === id));
  const picks = [
    ...live.flatMap((match) => match.picks),
    ...(await picksOf(context.db, members, unread)),
  ];
  const unpickedOf = unpickedBy(picks, dueIn(counted.round, rounds, context.now()));
  const late = members
    .map((member) => ({ member, unpicked: unpickedOf(member.userId) }))
    .filter(({ unpicked }) => unpicked.length > 0)
    .sort((one, other) => other.unpicked.length - one.unpicked.length);
  const deadline = firstLock([...new Set(late.flatMap(({ unpicked }) => unpicked))]);
  return {
    ...(await readTable(context, standings, view)),
    round: serveRound(counted),
    matches: matchIds.flatMap((id) => matches.get(id) ?? []),
    picks: cellsOf(picks, matches, view.userId),
    missing: late.map(({ member: { userId, displayName }, unpicked }) => ({
      userId,
      displayName,
      unpicked: unpicked.length,
    })),
    mailable: late.filter(({ member }) => member.mailed).length,
    deadline: deadline === null ? null : isoTime(deadline),
    nudged: await wasNudged(context.db, { leagueId, roundId: view.roundId }),
  };
}
