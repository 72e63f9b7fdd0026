import type { RouteTable } from "./common";

export const leaderboardRoutes = {} satisfies RouteTable;
