import type { RouteTable } from "./common";

export const newsRoutes = {} satisfies RouteTable;
