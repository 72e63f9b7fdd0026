import { z } from "zod";
import { MAX_MATCH_RANGE_DAYS } from "../limits";
import { statTypes } from "../match-stats";
import { DAY } from "../time";
import { teamSummarySchema } from "./catalog";
import { idParams, idSchema, listOf, localeSchema, type RouteTable, timeSchema } from "./common";
import { lineupSchema } from "./lineups";

const matchStatusSchema = z.enum([
  "scheduled",
  "live",
  "halftime",
  "finished",
  "postponed",
  "cancelled",
]);
export type MatchStatus = z.infer<typeof matchStatusSchema>;

const statusDetailSchema = z.enum([
  "extra_time",
  "shoot_out",
  "suspended",
  "abandoned",
  "awarded",
  "time_to_be_confirmed",
]);
export type StatusDetail = z.infer<typeof statusDetailSchema>;

export const scoreSchema = z.object({ home: z.int(), away: z.int() });
export type Score = z.infer<typeof scoreSchema>;

/** Shares of 1. */
const probabilitiesSchema = z.object({
  home: z.number(),
  draw: z.number(),
  away: z.number(),
});
export type Probabilities = z.infer<typeof probabilitiesSchema>;

export const matchSchema = z.object({
  id: idSchema,
  competitionId: idSchema,
  season: z.string(),
  /** The provider's English text, such as "Regular Season - 12". */
  round: z.string(),
  homeTeamId: idSchema,
  awayTeamId: idSchema,
  homeTeam: teamSummarySchema,
  awayTeam: teamSummarySchema,
  kickoff: timeSchema,
  status: matchStatusSchema,
  detail: statusDetailSchema.nullable(),
  minute: z.int().nullable(),
  addedMinute: z.int().nullable(),
  /** The running score, with extra time; null until play starts. */
  homeScore: z.int().nullable(),
  awayScore: z.int().nullable(),
  /** After 90 minutes plus stoppage time, once that is known. */
  regularScore: scoreSchema.nullable(),
  shootOut: scoreSchema.nullable(),
  /** Players sent off, if there are any. */
  redCards: scoreSchema.optional(),
  /** In a tie of two legs. */
  leg: z.literal([1, 2]).optional(),
  /** In a second leg, both legs' goals so far, for this match's home and away team. */
  aggregate: scoreSchema.optional(),
  /** Who went through, on a second leg or on a knockout match that was decided off the pitch. */
  tieWinnerId: idSchema.optional(),
  /** True for good from the first sign of play. */
  playSeen: z.boolean(),
  lineupsOut: z.boolean(),
  probabilities: probabilitiesSchema.nullable(),
  updatedAt: timeSchema,
});
export type Match = z.infer<typeof matchSchema>;

const matchEventSchema = z.object({
  id: z.string(),
  matchId: idSchema,
  type: z.enum(["goal", "own_goal", "penalty_goal", "yellow", "red", "sub", "commentary"]),
  minute: z.int().nullable(),
  addedMinute: z.int().nullable(),
  /** For an own goal, the team that gains it. */
  teamId: idSchema.nullable(),
  /** For a substitution, the player who leaves. */
  playerId: idSchema.nullable(),
  playerName: z.string().nullable(),
  /** Who assisted, or who comes on. */
  otherPlayerId: idSchema.nullable(),
  otherPlayerName: z.string().nullable(),
  text: z.string(),
  /** What a `commentary` line that comes from the statistics is about. */
  subject: z.enum(["shot", "save", "corner", "summary"]).optional(),
  /** True for the lines that tell the match in brief. */
  keyMoment: z.boolean().optional(),
});
export type MatchEvent = z.infer<typeof matchEventSchema>;

const matchStatSchema = z.object({
  type: z.enum(statTypes),
  home: z.number(),
  away: z.number(),
});
export type MatchStat = z.infer<typeof matchStatSchema>;

const matchFactsSchema = z.object({
  /** Wins are counted for this match's home and away team, wherever they met. */
  headToHead: z.object({
    homeWins: z.int(),
    draws: z.int(),
    awayWins: z.int(),
    matches: z.array(matchSchema),
  }),
  /** Each team's last five results before this match, newest first. */
  homeForm: z.array(matchSchema),
  awayForm: z.array(matchSchema),
  /** Each team's leading scorers in this competition and season. */
  scorers: z.array(
    z.object({
      teamId: idSchema,
      playerId: idSchema,
      name: z.string(),
      goals: z.int(),
      /** He is in a squad, and so has a page. */
      listed: z.boolean(),
    }),
  ),
  /** Some of the teams' goals in it have no known scorer. */
  scorersPartial: z.boolean().optional(),
});
export type MatchFacts = z.infer<typeof matchFactsSchema>;

const matchDetailSchema = matchSchema.extend({
  venue: z.string().nullable(),
  referee: z.string().nullable(),
  /** Oldest first. */
  events: z.array(matchEventSchema),
  lineups: z.array(lineupSchema),
  stats: z.array(matchStatSchema),
  facts: matchFactsSchema,
});
export type MatchDetail = z.infer<typeof matchDetailSchema>;

const instantSchema = z.union([timeSchema, z.iso.date()]).transform((text) => Date.parse(text));

export const matchRoutes = {
  "GET /matches": {
    summary: "Matches that kick off at or after `from` and before `to`",
    access: "public",
    query: z
      .object({
        from: instantSchema,
        to: instantSchema,
        /** Adds the matches in play, whenever they kicked off. */
        includeLive: z.stringbool().optional(),
      })
      .refine(({ from, to }) => from <= to && to - from <= MAX_MATCH_RANGE_DAYS * DAY, {
        message: `must be after "from", by ${MAX_MATCH_RANGE_DAYS} days at most`,
        path: ["to"],
      }),
    response: listOf(matchSchema),
  },
  "GET /matches/:id": {
    summary: "A match with its commentary, lineups, statistics and facts",
    access: "public",
    params: idParams,
    query: z.object({ language: localeSchema.default("en") }),
    response: matchDetailSchema,
  },
  "GET /competitions/:id/matches": {
    summary: "The current season's matches by kickoff",
    access: "public",
    params: idParams,
    response: listOf(matchSchema),
  },
  "GET /teams/:id/matches": {
    summary: "A team's next matches (one in play first) and its last results, newest first",
    access: "public",
    params: idParams,
    response: z.object({ upcoming: z.array(matchSchema), results: z.array(matchSchema) }),
  },
  "GET /teams/:id/fixtures": {
    summary: "All of a team's matches in its competitions' current seasons, by kickoff",
    access: "public",
    params: idParams,
    response: listOf(matchSchema),
  },
  "GET /teams/:id/calendar.ics": {
    summary: "A team's coming and recent matches, for a calendar to subscribe to",
    access: "public",
    params: idParams,
    query: z.object({ language: localeSchema.default("en") }),
    mediaType: "text/calendar",
    response: z.string(),
  },
} satisfies RouteTable;
