import type { RouteOutput } from "@football/domain/api";
import { MAX_FOLLOWS } from "@football/domain/limits";
import type { DataContext } from "../../../platform/context";
import type { Router } from "../../../platform/http/router";
import { lookUpMatches } from "../../predictions/match-cache";
import { type LeagueFixture, roundsOf } from "../seasons/calendar";
import { currentRound, isOpen, matchesToPick } from "../seasons/open-round";
import { currentSeasonRows, openSeason, ownSeasonRows, roundIn } from "../seasons/open-season";
import { readScope } from "../seasons/scope";
import { countSeason, serveRound } from "./count-rounds";
import { exportCsv } from "./export-csv";
import { readGrid } from "./grid";
import { readPastSeason } from "./honours";
import { recordOf } from "./member-record";
import { readMatchStakes } from "./stakes";
import { readStandings, type Standings } from "./standings";
import { readTable } from "./table";

async function readLeagueMatches(
  context: DataContext,
  userId: string,
  leagueId: string | undefined,
): Promise<RouteOutput<"GET /game/league-matches">> {
  const { db, now } = context;
  const rows = leagueId
    ? (await ownSeasonRows(db, leagueId, userId)).slice(0, 1)
    : await currentSeasonRows(db, userId);
  const due = [];
  for (const row of rows)
    due.push(...matchesToPick(await roundsOf(context, readScope(row)), now()));
  const isLocked = (match: LeagueFixture): number => Number(!isOpen(match, now()));
  due.sort((one, other) => isLocked(one) - isLocked(other) || one.kickoff - other.kickoff);
  // As many as the app can ask for the picks of at once, and of those the next to lock.
  const ids = [...new Set(due.map(({ id }) => id))].slice(0, MAX_FOLLOWS);
  const matches = await lookUpMatches(context, ids);
  return { items: [...matches.values()].flatMap((match) => match ?? []) };
}

export function serveStandings({ route }: Router, context: DataContext): void {
  const { db, now } = context;
  const standingsFor = async (request: Parameters<typeof openSeason>[1]): Promise<Standings> =>
    readStandings(context, await openSeason(context, request));

  route("GET /leagues/:id/table", async (request) => {
    const { query, session } = request;
    const standings = await standingsFor(request);
    const roundId = query.round && roundIn(standings.season, query.round).id;
    return readTable(context, standings, { userId: session.userId, roundId });
  });

  route("GET /leagues/:id/rounds", async (request) => {
    const season = await openSeason(context, request);
    return {
      items: (await countSeason(context, season)).map(serveRound),
      currentId: currentRound(season.rounds, now())?.id ?? null,
    };
  });

  route("GET /leagues/:id/rounds/:roundId", async (request) => {
    const view = { userId: request.session.userId, roundId: request.params.roundId };
    return readGrid(context, await standingsFor(request), view);
  });

  route("GET /leagues/:id/members/:userId", async (request) =>
    recordOf(await standingsFor(request), request.params.userId, request.session.userId),
  );

  route("GET /leagues/:id/seasons", async ({ params, session: { userId } }) => {
    const [, ...past] = await ownSeasonRows(db, params.id, userId);
    const items = [];
    for (const row of past) items.push(await readPastSeason(context, row, userId));
    return { items };
  });

  route("GET /leagues/:id/export.csv", async (request) =>
    exportCsv(context, await standingsFor(request), request.query.language),
  );

  route("GET /game/league-matches", ({ query, session }) =>
    readLeagueMatches(context, session.userId, query.leagueId),
  );

  route("GET /predictions/:matchId/stakes", ({ params, session }) =>
    readMatchStakes(context, params.matchId, session.userId),
  );
}
