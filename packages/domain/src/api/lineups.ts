import { z } from "zod";
import { idSchema, type RouteTable } from "./common";

export const lineupSchema = z.object({ matchId: idSchema, teamId: idSchema });
export type Lineup = z.infer<typeof lineupSchema>;

export const lineupRoutes = {} satisfies RouteTable;
