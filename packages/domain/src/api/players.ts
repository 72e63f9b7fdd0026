import { z } from "zod";
import { playerSchema, teamSummarySchema } from "./catalog";
import { idParams, idSchema, listOf, type RouteTable, timeSchema } from "./common";
import { absenceSchema, figuresSchema } from "./lineups";

/** Goals, assists and cards come from the events, as on the pitch and in the commentary. */
const counts = {
  goals: z.int(),
  assists: z.int(),
  yellowCards: z.int(),
  redCards: z.int(),
};

const totalsSchema = z.object({
  appearances: z.int(),
  starts: z.int(),
  minutes: z.int(),
  ...counts,
  /** The mean of his rated matches. */
  rating: z.number().nullable(),
  /** The appearances for which the provider sent figures, and the sum of those. */
  withFigures: z.int(),
  figures: figuresSchema,
});
export type Totals = z.infer<typeof totalsSchema>;

const playerSeasonSchema = totalsSchema.extend({
  competitionId: idSchema,
  season: z.string(),
  teams: z.array(teamSummarySchema),
  /** Those teams' stored results in it, and how many of them have a lineup to count. */
  played: z.int(),
  counted: z.int(),
});
export type PlayerSeason = z.infer<typeof playerSeasonSchema>;

/** A finished match whose team sheet names the player. */
const playerMatchSchema = z.object({
  matchId: idSchema,
  competitionId: idSchema,
  kickoff: timeSchema,
  opponent: teamSummarySchema,
  home: z.boolean(),
  goalsFor: z.int().nullable(),
  goalsAgainst: z.int().nullable(),
  role: z.enum(["started", "came_on", "unused"]),
  minutes: z.int().nullable(),
  ...counts,
  rating: z.number().nullable(),
});
export type PlayerMatch = z.infer<typeof playerMatchSchema>;

const playerPageSchema = playerSchema.extend({
  age: z.int().nullable(),
  number: z.int().nullable(),
  /** For his team's next match. */
  absence: absenceSchema.nullable(),
  /** One for each competition and season, newest first. */
  seasons: z.array(playerSeasonSchema),
  /** His latest rated matches, newest first. */
  form: z.array(playerMatchSchema),
});
export type PlayerPage = z.infer<typeof playerPageSchema>;

export const playerRoutes = {
  "GET /players/:id": {
    summary: "A player, with his totals and form from the stored lineups",
    access: "public",
    params: idParams,
    response: playerPageSchema,
  },
  "GET /players/:id/matches": {
    summary: "A player's matches of one season, newest first, and their totals",
    access: "public",
    params: idParams,
    query: z.object({ season: z.string().regex(/^\d{4}$/) }),
    response: listOf(playerMatchSchema).extend({ totals: totalsSchema }),
  },
} satisfies RouteTable;
