import type { RouteTable } from "./common";

export const predictionRoutes = {} satisfies RouteTable;
