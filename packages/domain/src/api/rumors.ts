import type { RouteTable } from "./common";

export const rumorRoutes = {} satisfies RouteTable;
