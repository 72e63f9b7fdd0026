import { z } from "zod";
import { idSchema, listOf, type RouteTable } from "./common";

/** The period `season` is one of `competitionId`: by default its current one. */
export const boardQuerySchema = z
  .object({
    period: z.enum(["overall", "week", "last_week", "season"]).default("overall"),
    competitionId: idSchema.optional(),
    season: idSchema.optional(),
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
  "GET /leaderboard/seasons": {
    summary: "A competition's past seasons that have a board, newest first",
    access: "public",
    query: z.object({ competitionId: idSchema }),
    response: listOf(z.string()),
  },
} satisfies RouteTable;
