import type { RouteTable } from "./common";

export const forecastRoutes = {} satisfies RouteTable;
