import { z } from "zod";
import { idParams, type RouteTable } from "./common";
import { scoreSchema } from "./matches";

const likelyScoreSchema = scoreSchema.extend({ probability: z.number() });
export type LikelyScore = z.infer<typeof likelyScoreSchema>;

export const forecastRoutes = {
  "GET /matches/:id/forecast": {
    summary: "A match's likeliest scores, frozen at kickoff; empty if it has no forecast",
    access: "public",
    params: idParams,
    response: z.object({ scores: z.array(likelyScoreSchema) }),
  },
} satisfies RouteTable;
