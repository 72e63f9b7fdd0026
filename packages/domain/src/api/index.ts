// The app imports only types from this folder: one schema imported by value would add all of zod.
import type { z } from "zod";
import { accountRoutes } from "./accounts";
import { alertRoutes } from "./alerts";
import { catalogRoutes } from "./catalog";
import { followRoutes } from "./follows";
import { forecastRoutes } from "./forecast";
import { healthRoutes } from "./health";
import { leaderboardRoutes } from "./leaderboard";
import { leagueRoutes } from "./leagues";
import { lineupRoutes } from "./lineups";
import { matchRoutes } from "./matches";
import { newsRoutes } from "./news";
import { playerRoutes } from "./players";
import { predictionRoutes } from "./predictions";
import { rumorRoutes } from "./rumors";

/** Every route under `/api`. The server, the client and the OpenAPI document all read this. */
export const routes = {
  ...healthRoutes,
  ...catalogRoutes,
  ...matchRoutes,
  ...lineupRoutes,
  ...playerRoutes,
  ...forecastRoutes,
  ...alertRoutes,
  ...newsRoutes,
  ...rumorRoutes,
  ...accountRoutes,
  ...followRoutes,
  ...predictionRoutes,
  ...leaderboardRoutes,
  ...leagueRoutes,
};

export type Routes = typeof routes;
export type Route = keyof Routes;

type InputPart<R extends Route> = Extract<keyof Routes[R], "params" | "query" | "body">;

/** What a caller sends. */
export type RouteInput<R extends Route> = { [Part in InputPart<R>]: z.input<Routes[R][Part]> };
/** What a handler receives, after validation. */
export type ParsedInput<R extends Route> = { [Part in InputPart<R>]: z.output<Routes[R][Part]> };
export type RouteOutput<R extends Route> = z.output<Routes[R]["response"]>;
