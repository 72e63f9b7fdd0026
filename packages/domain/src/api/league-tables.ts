import { z } from "zod";
import { roundStates } from "../league-calendar";
import { teamSummarySchema } from "./catalog";
import { idParams, idSchema, listOf, localeSchema, type RouteTable, timeSchema } from "./common";
import { placeSchema } from "./leaderboard";
import { matchSchema } from "./matches";

/** A past season by its number; by default the one being played. */
const seasonQuery = z.object({ season: z.coerce.number().int().min(1).max(9999).optional() });

const memberSchema = z.object({ userId: z.uuid(), displayName: z.string() });
export type Member = z.infer<typeof memberSchema>;

const leagueRowSchema = placeSchema.extend({
  ...memberSchema.shape,
  /** With what the matches in play would give if they ended now. */
  livePoints: z.int(),
  liveExactScores: z.int(),
  liveRank: z.int().nullable(),
  /** Before the latest round that has begun. Null in a round's table. */
  previousRank: z.int().nullable(),
  roundWins: z.int(),
});
export type LeagueRow = z.infer<typeof leagueRowSchema>;

const roundSchema = z.object({
  id: idSchema,
  /** The provider's name of a matchday; null for a week. */
  name: z.string().nullable(),
  leg: z.int().nullable(),
  /** The first and last kickoff, rearranged matches aside. */
  startsAt: timeSchema,
  endsAt: timeSchema,
  state: z.enum(roundStates),
  /** Empty until it is finished, or if nobody scored. */
  winnerIds: z.array(z.uuid()),
  /** Who had won before a rearranged match or a corrected result changed that. */
  formerWinnerIds: z.array(z.uuid()),
});
export type LeagueRound = z.infer<typeof roundSchema>;

/** What one more goal would do to the user's place in a round or in the season. */
const stakeSchema = z.object({
  matchId: idSchema,
  side: z.enum(["home", "away"]),
  team: teamSummarySchema,
  /** Null for the season's table. */
  roundId: idSchema.nullable(),
  /** `pass`: the user would go ahead of the rivals. `passed`: they would go ahead of the user. */
  kind: z.enum(["pass", "passed"]),
  /** Best placed first. */
  rivals: z.array(memberSchema),
  /** Whether the lead would change hands, to the user or from the user to the first rival. */
  takesLead: z.boolean(),
});
export type Stake = z.infer<typeof stakeSchema>;

const recapSchema = z.object({
  round: roundSchema,
  winners: z.array(memberSchema),
  winningPoints: z.int(),
  formerWinners: z.array(memberSchema),
  /** How many of its rearranged matches have no result yet. */
  outstanding: z.int(),
  climber: memberSchema.extend({ places: z.int() }).nullable(),
  /** The only member to have this match's score. */
  loneExact: memberSchema.extend({ match: matchSchema }).nullable(),
  /** The user's place in the round, and in the season after it. */
  me: placeSchema.extend({ seasonRank: z.int().nullable() }),
  /** How many members had a scored pick in the round. */
  players: z.int(),
});
export type Recap = z.infer<typeof recapSchema>;

const tableSchema = z.object({
  /** In the order of `rank`; those with no scored pick last. */
  items: z.array(leagueRowSchema),
  /** Whether a match that a member picked is in play. */
  live: z.boolean(),
  stakes: z.array(stakeSchema),
  /** Of the round, or for a season of its latest finished round. */
  recap: recapSchema.nullable(),
});
export type LeagueTable = z.infer<typeof tableSchema>;

const gridPickSchema = z.object({
  homeGoals: z.int(),
  awayGoals: z.int(),
  /** Provisional while the match is in play; null with no score. */
  points: z.int().nullable(),
});
export type GridPick = z.infer<typeof gridPickSchema>;

const gridSchema = tableSchema.extend({
  round: roundSchema,
  matches: z.array(matchSchema),
  /** By user id, then match id. Another member's pick is `"hidden"` until play has been seen. */
  picks: z.record(z.string(), z.record(z.string(), gridPickSchema.or(z.literal("hidden")))),
  /** Members with a match of the round to pick, once it is the next or two days away. */
  missing: z.array(memberSchema.extend({ unpicked: z.int() })),
  /** How many of them take reminder mails. */
  mailable: z.int(),
  /** The first lock among the matches that they have to pick. */
  deadline: timeSchema.nullable(),
  /** Whether the owner's extra reminder has been used. */
  nudged: z.boolean(),
});
export type RoundGrid = z.infer<typeof gridSchema>;

const memberRecordSchema = memberSchema.extend({
  /** The rounds that have begun, newest first. */
  rounds: z.array(z.object({ round: roundSchema, place: placeSchema, ownPlace: placeSchema })),
  /** Finished rounds that both played, from the user's side. */
  headToHead: z.object({ won: z.int(), drawn: z.int(), lost: z.int() }),
});
export type MemberRecord = z.infer<typeof memberRecordSchema>;

const pastSeasonSchema = z.object({
  season: z.int(),
  competitionIds: z.array(idSchema).nullable(),
  /** The first and last kickoff. */
  startsAt: timeSchema,
  endsAt: timeSchema,
  /** Everyone in the first three places. */
  podium: z.array(memberSchema.extend(placeSchema.shape)),
  /** The user's final place; null if they were not a member. */
  me: placeSchema.nullable(),
});
export type PastSeason = z.infer<typeof pastSeasonSchema>;

export const leagueTableRoutes = {
  "GET /leagues/:id/table": {
    summary: "A league's members in order, for its season or for one round",
    access: "user",
    params: idParams,
    query: seasonQuery.extend({ round: idSchema.optional() }),
    response: tableSchema,
  },
  "GET /leagues/:id/rounds": {
    summary: "A season's rounds in playing order, with their winners",
    access: "user",
    params: idParams,
    query: seasonQuery,
    response: listOf(roundSchema).extend({
      /** The round under way or just over, else the next one, else the last. */
      currentId: idSchema.nullable(),
    }),
  },
  "GET /leagues/:id/rounds/:roundId": {
    summary: "A round's table, with its matches and every member's picks",
    access: "user",
    params: idParams.extend({ roundId: idSchema }),
    query: seasonQuery,
    response: gridSchema,
  },
  "GET /leagues/:id/members/:userId": {
    summary: "A member's rounds, beside the user's own",
    access: "user",
    params: idParams.extend({ userId: idSchema }),
    query: seasonQuery,
    response: memberRecordSchema,
  },
  "GET /leagues/:id/seasons": {
    summary: "A league's past seasons and their honours, newest first",
    access: "user",
    params: idParams,
    response: listOf(pastSeasonSchema),
  },
  "GET /leagues/:id/export.csv": {
    summary: "The table with every pick of a begun match, for a spreadsheet set to `language`",
    access: "user",
    params: idParams,
    query: seasonQuery.extend({ language: localeSchema.default("en") }),
    mediaType: "text/csv",
    response: z.string(),
  },
  "GET /game/league-matches": {
    summary: "The matches of the next round to pick, in all the user's leagues or in one",
    access: "user",
    query: z.object({ leagueId: idSchema.optional() }),
    response: listOf(matchSchema),
  },
  "GET /predictions/:matchId/stakes": {
    summary: "What one more goal in a match would do to the user's place in each league",
    access: "user",
    params: z.object({ matchId: idSchema }),
    response: listOf(stakeSchema.extend({ leagueId: z.uuid(), leagueName: z.string() })),
  },
} satisfies RouteTable;
