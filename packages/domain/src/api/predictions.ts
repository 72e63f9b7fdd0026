import { z } from "zod";
import { pairingChanges } from "../pairing";
import { MAX_PICK_GOALS, tiers } from "../points";
import { idListSchema, idSchema, listOf, type RouteTable, timeSchema } from "./common";
import { matchSchema, scoreSchema } from "./matches";

const goalsSchema = z.int().min(0).max(MAX_PICK_GOALS);
const matchParams = z.object({ matchId: idSchema });

const predictionSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  matchId: idSchema,
  /** The revision that counts: the last one saved before the real kickoff. */
  homeGoals: z.int(),
  awayGoals: z.int(),
  /** Whose goals those are: the match's teams, unless one has been replaced since. */
  homeTeamId: idSchema,
  awayTeamId: idSchema,
  /** Since the pick was saved. With a team replaced it is void, and can be made again. */
  teamsChanged: z.enum(pairingChanges).nullable(),
  submittedAt: timeSchema,
  revision: z.int(),
  state: z.enum(["open", "locked", "scored", "void"]),
  /** Null until scored; 0 when void. */
  points: z.int().nullable(),
  tier: z.enum(tiers).nullable(),
  /** The 90-minute score that the points come from. */
  result: scoreSchema.nullable(),
  /** The result that was scored before the provider corrected it. */
  correctedFrom: scoreSchema.nullable(),
  /** The match began early, and what was saved after that does not count. */
  savedTooLate: z.boolean(),
});
export type Prediction = z.infer<typeof predictionSchema>;

const historyEntrySchema = z.object({ prediction: predictionSchema, match: matchSchema });
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

const predictionStatsSchema = z.object({
  points: z.int(),
  scored: z.int(),
  exactScores: z.int(),
  /** Scored picks that earned points. */
  hits: z.int(),
  /** Hits in a row, by kickoff, up to the latest scored pick. */
  streak: z.int(),
  bestStreak: z.int(),
  /** The last eight game weeks, oldest first. */
  weeks: z.array(z.object({ start: timeSchema, points: z.int() })),
});
export type PredictionStats = z.infer<typeof predictionStatsSchema>;

const crowdSchema = z.object({
  total: z.int(),
  homeWins: z.int(),
  draws: z.int(),
  awayWins: z.int(),
  /** The most picked scores, most picked first. */
  scores: z.array(scoreSchema.extend({ picks: z.int() })),
});
export type Crowd = z.infer<typeof crowdSchema>;

export const memberPickSchema = z.object({
  userId: z.uuid(),
  displayName: z.string(),
  homeGoals: z.int(),
  awayGoals: z.int(),
  points: z.int().nullable(),
});
export type MemberPick = z.infer<typeof memberPickSchema>;

const roundSchema = z.object({
  competitionId: idSchema,
  /** Null when the competition has no matches. */
  round: z.string().nullable(),
  previous: z.string().nullable(),
  following: z.string().nullable(),
  items: z.array(matchSchema),
});
export type Round = z.infer<typeof roundSchema>;

export const predictionRoutes = {
  "GET /predictions": {
    summary: "The user's picks for `matchIds`, or else for every match from two weeks ago onwards",
    access: "user",
    query: z.object({ matchIds: idListSchema }),
    response: listOf(predictionSchema),
  },
  "GET /predictions/:matchId": {
    summary: "The user's pick for a match",
    access: "user",
    params: matchParams,
    response: predictionSchema,
  },
  "PUT /predictions/:matchId": {
    summary: "Save a pick; 409 once locked, or when `baseRevision` is no longer the latest",
    access: "user",
    params: matchParams,
    body: z.object({
      homeGoals: goalsSchema,
      awayGoals: goalsSchema,
      /** The revision that this save replaces; 0 or null for a first pick. */
      baseRevision: z.int().min(0).nullable().optional(),
      /** The teams that the fan saw, in case they have changed since. By default the match's. */
      teams: z.object({ homeTeamId: idSchema, awayTeamId: idSchema }).optional(),
    }),
    response: predictionSchema,
  },
  "GET /predictions/:matchId/crowd": {
    summary: "How everyone picked; empty until play has been seen",
    access: "public",
    params: matchParams,
    response: crowdSchema,
  },
  "GET /predictions/:matchId/friends": {
    summary: "The picks of the user's fellow league members; empty until play has been seen",
    access: "user",
    params: matchParams,
    response: listOf(memberPickSchema),
  },
  "GET /game/round": {
    summary:
      "A round to pick; by default the current one, of the first competition that plays soon",
    access: "public",
    query: z.object({ competitionId: idSchema.optional(), round: z.string().max(200).optional() }),
    response: roundSchema,
  },
  "GET /game/team-matches": {
    summary: "The matches of these teams, from yesterday to two weeks ahead",
    access: "public",
    query: z.object({ teams: idListSchema }),
    response: listOf(matchSchema),
  },
  "GET /game/history": {
    summary: "The user's picks with their matches: `pending` soonest first, `settled` newest first",
    access: "user",
    query: z.object({
      part: z.enum(["pending", "settled"]),
      after: z
        .string()
        .regex(/^\d{1,15}:[\w-]{1,64}$/, "must be the `next` of an earlier page")
        .optional(),
    }),
    response: listOf(historyEntrySchema),
  },
  "GET /game/stats": {
    summary: "The user's record over all scored picks",
    access: "user",
    response: predictionStatsSchema,
  },
} satisfies RouteTable;
