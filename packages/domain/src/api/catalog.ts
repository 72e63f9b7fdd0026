import { z } from "zod";
import { MAX_SEARCH_LENGTH } from "../limits";
import { idParams, idSchema, listOf, type RouteTable } from "./common";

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

const playerSchema = z.object({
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

const standingSchema = z.object({
  competitionId: idSchema,
  group: z.string().nullable(),
  teamId: idSchema,
  team: teamSummarySchema,
  position: z.int(),
  played: z.int(),
  won: z.int(),
  drawn: z.int(),
  lost: z.int(),
  goalsFor: z.int(),
  goalsAgainst: z.int(),
  points: z.int(),
});
export type Standing = z.infer<typeof standingSchema>;

export const catalogRoutes = {
  "GET /competitions": {
    summary: "The 20 supported competitions",
    access: "public",
    response: listOf(competitionSchema),
  },
  "GET /competitions/:id/standings": {
    summary: "The current season's tables in the provider's order; empty before it starts",
    access: "public",
    params: idParams,
    response: listOf(standingSchema),
  },
  "GET /competitions/:id/teams": {
    summary: "The teams of the current season, by name",
    access: "public",
    params: idParams,
    response: listOf(teamSchema),
  },
  "GET /teams/:id": {
    summary: "A team and its squad",
    access: "public",
    params: idParams,
    response: teamSchema.extend({ squad: z.array(squadMemberSchema) }),
  },
  "GET /players/:id": {
    summary: "A player",
    access: "public",
    params: idParams,
    response: playerSchema,
  },
  "GET /search": {
    summary: "Teams and players by name or nickname, ignoring case and accents",
    access: "public",
    query: z.object({ q: z.string().trim().min(1).max(MAX_SEARCH_LENGTH) }),
    response: z.object({ teams: z.array(teamSchema), players: z.array(playerSchema) }),
  },
} satisfies RouteTable;
