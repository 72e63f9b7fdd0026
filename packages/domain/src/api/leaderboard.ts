import { z } from "zod";
import { idSchema, type RouteTable } from "./common";

/** `season` is the current season of `competitionId`. */
export const boardQuerySchema = z
  .object({
    period: z.enum(["overall", "week", "last_week", "season"]).default("overall"),
    competitionId: idSchema.optional(),
  })
  .refine(({ period, competitionId }) => period !== "season" || competitionId !== undefined, {
    message: "is needed for a season",
    path: ["competitionId"],
  });
export type BoardQuery = z.infer<typeof boardQuerySchema>;

/** The rank is null for a player with no scored pick. */
export const placeSchema = z.object({
  rank: z.int().nullable(),
  points: z.int(),
  exactScores: z.int(),
});
export type Place = z.infer<typeof placeSchema>;

const leaderSchema = placeSchema.extend({ rank: z.int(), displayName: z.string() });

const leaderboardSchema = z.object({
  /** The top 100. */
  items: z.array(leaderSchema),
  /** How many are ranked. */
  players: z.int(),
  /** `index` is the user's own row in `items`, if they are there. */
  me: placeSchema.extend({ index: z.int().nullable() }),
});
export type Leaderboard = z.infer<typeof leaderboardSchema>;

export const leaderboardRoutes = {
  "GET /leaderboard": {
    summary: "The top 100 and the user's own place",
    access: "user",
    query: boardQuerySchema,
    response: leaderboardSchema,
  },
} satisfies RouteTable;
