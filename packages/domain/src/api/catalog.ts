import { z } from "zod";
import { MAX_SEARCH_LENGTH } from "../limits";
import { idListSchema, idParams, idSchema, listOf, type RouteTable } from "./common";

const competitionSchema = z.object({
  id: idSchema,
  name: z.string(),
  country: z.string(),
  /** The starting year, or empty before the first import. */
  season: z.string(),
  type: z.enum(["league", "cup"]),
  badgeUrl: z.string().nullable(),
  hasStandings: z.boolean(),
});
export type Competition = z.infer<typeof competitionSchema>;

/** What a row or a tag needs to draw a team. */
export const teamSummarySchema = z.object({
  id: idSchema,
  name: z.string(),
  shortName: z.string(),
  badgeUrl: z.string().nullable(),
  /** A national team's name is its country's English name, which the app translates. */
  national: z.boolean(),
});
export type TeamSummary = z.infer<typeof teamSummarySchema>;

const teamSchema = teamSummarySchema.extend({
  country: z.string().nullable(),
  competitionIds: z.array(idSchema),
});
export type Team = z.infer<typeof teamSchema>;

export const positionSchema = z.enum(["goalkeeper", "defender", "midfielder", "forward"]);
export type Position = z.infer<typeof positionSchema>;

export const playerSchema = z.object({
  id: idSchema,
  name: z.string(),
  teamId: idSchema.nullable(),
  team: teamSummarySchema.nullable(),
  position: positionSchema.nullable(),
  nationality: z.string().nullable(),
  photoUrl: z.string().nullable(),
});
export type Player = z.infer<typeof playerSchema>;

const squadMemberSchema = playerSchema.extend({ number: z.int().nullable() });
export type SquadMember = z.infer<typeof squadMemberSchema>;

const zoneSchema = z.enum([
  "champions_league",
  "champions_league_qualifying",
  "europa_league",
  "europa_league_qualifying",
  "conference_league",
  "conference_league_qualifying",
  "libertadores",
  "libertadores_qualifying",
  "sudamericana",
  "championship_round",
  "knockouts",
  "play_offs",
  "promotion",
  "relegation_play_offs",
  "relegation",
]);
/** What a place in a table leads to. */
export type Zone = z.infer<typeof zoneSchema>;

/** A figure that the provider did not send is null. */
const tallySchema = z.object({
  played: z.int().nullable(),
  won: z.int().nullable(),
  drawn: z.int().nullable(),
  lost: z.int().nullable(),
  goalsFor: z.int().nullable(),
  goalsAgainst: z.int().nullable(),
});
export type Tally = z.infer<typeof tallySchema>;

const placeSchema = tallySchema.extend({
  position: z.int(),
  points: z.int().nullable(),
  zone: zoneSchema.nullable(),
});
export type Place = z.infer<typeof placeSchema>;

const standingSchema = placeSchema.extend({
  competitionId: idSchema,
  group: z.string().nullable(),
  teamId: idSchema,
  team: teamSummarySchema,
  /** Points per match, in a table that is ordered by them. */
  average: z.number().optional(),
  /** The last results, newest first. */
  form: z.array(z.enum(["win", "draw", "loss"])).optional(),
  /** Given where the two add up to the whole row. */
  home: tallySchema.optional(),
  away: tallySchema.optional(),
  /** The row as it stands with the matches in play, and those just over, that it does not count. */
  live: placeSchema
    .extend({ inPlay: z.object({ scored: z.int(), conceded: z.int() }).optional() })
    .optional(),
});
export type Standing = z.infer<typeof standingSchema>;

const scorerSchema = z.object({
  playerId: idSchema,
  name: z.string(),
  photoUrl: z.string().nullable(),
  /** Whether he is in the catalogue, and so has a page. */
  listed: z.boolean(),
  /** The team for which he last scored or assisted. */
  team: teamSummarySchema,
  goals: z.int(),
  /** Those of his goals that were penalties. */
  penalties: z.int(),
  assists: z.int(),
});
export type Scorer = z.infer<typeof scorerSchema>;

export const catalogRoutes = {
  "GET /competitions": {
    summary: "The 20 supported competitions",
    access: "public",
    response: listOf(competitionSchema),
  },
  "GET /competitions/:id/standings": {
    summary: "The current season's tables, those being played first; empty before it starts",
    access: "public",
    params: idParams,
    response: listOf(standingSchema).extend({
      /** Whether a match has been played, since qualifying rounds have no table. */
      hasResults: z.boolean().optional(),
      /** Whether the knockout rounds that lead to a final have been drawn. */
      hasBracket: z.boolean().optional(),
    }),
  },
  "GET /competitions/:id/scorers": {
    summary: "The current season's leading scorers, and its leading providers under `assists`",
    access: "public",
    params: idParams,
    response: listOf(scorerSchema).extend({
      assists: z.array(scorerSchema),
      matchesPlayed: z.int(),
      /** Those of them whose goals are all on record. */
      matchesCounted: z.int(),
    }),
  },
  "GET /competitions/:id/teams": {
    summary: "The teams of the current season, by name",
    access: "public",
    params: idParams,
    response: listOf(teamSchema),
  },
  "GET /teams": {
    summary: "Some teams, leaving out unknown ids",
    access: "public",
    query: z.object({ ids: idListSchema }),
    response: listOf(teamSchema),
  },
  "GET /teams/:id": {
    summary: "A team and its squad",
    access: "public",
    params: idParams,
    response: teamSchema.extend({ squad: z.array(squadMemberSchema) }),
  },
  "GET /search": {
    summary: "Competitions, teams and players by name or nickname, ignoring case and accents",
    access: "public",
    query: z.object({ q: z.string().trim().min(1).max(MAX_SEARCH_LENGTH) }),
    response: z.object({
      competitionIds: z.array(idSchema),
      teams: z.array(teamSchema),
      players: z.array(playerSchema),
    }),
  },
} satisfies RouteTable;
