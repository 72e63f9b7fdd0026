import type { RouteTable } from "./common";

export const leagueRoutes = {} satisfies RouteTable;
