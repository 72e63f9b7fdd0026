import { z } from "zod";
import { positionSchema, teamSummarySchema } from "./catalog";
import { idParams, idSchema, type RouteTable, timeSchema } from "./common";

/** Row 1 is the goalkeeper's; column 1 is the team's own left. */
const slotSchema = z.object({ row: z.int(), column: z.int() });
export type Slot = z.infer<typeof slotSchema>;

/** Colours as `#rrggbb`. */
const shirtSchema = z.object({ colour: z.string(), numberColour: z.string().nullable() });
export type Shirt = z.infer<typeof shirtSchema>;

const kitSchema = z.object({
  outfield: shirtSchema.nullable(),
  goalkeeper: shirtSchema.nullable(),
});
export type Kit = z.infer<typeof kitSchema>;

/** A player whom the provider cannot identify has a name and no id. */
const playerRefSchema = z.object({ playerId: idSchema.nullable(), name: z.string() });
export type PlayerRef = z.infer<typeof playerRefSchema>;

const namedPlayerSchema = playerRefSchema.extend({
  number: z.int().nullable(),
  position: positionSchema.nullable(),
  photoUrl: z.string().nullable(),
  /** Is in the catalogue, and so has a page and can be followed. */
  hasPage: z.boolean(),
  slot: slotSchema.nullable(),
});
export type NamedPlayer = z.infer<typeof namedPlayerSchema>;

const figureSchema = z.enum([
  "saves",
  "goalsConceded",
  "penaltiesSaved",
  "shots",
  "shotsOnTarget",
  "offsides",
  "penaltiesWon",
  "penaltiesScored",
  "penaltiesMissed",
  "passes",
  // Recent matches count the accurate passes, and older ones give a percentage.
  "passesAccurate",
  "passAccuracy",
  "keyPasses",
  "dribbles",
  "dribblesWon",
  "dribbledPast",
  "blocks",
  "penaltiesConceded",
  "duels",
  "duelsWon",
  "tackles",
  "interceptions",
  "foulsCommitted",
  "foulsDrawn",
]);
export type Figure = z.infer<typeof figureSchema>;

const figuresSchema = z.partialRecord(figureSchema, z.number());
export type Figures = z.infer<typeof figuresSchema>;

const lineupPlayerSchema = namedPlayerSchema.extend({
  captain: z.boolean(),
  /** Starts, and did not start the team's previous match. */
  isNew: z.boolean(),
  /** Null for a starter and for an unused substitute. */
  onMinute: z.int().nullable(),
  /** When he was substituted. */
  offMinute: z.int().nullable(),
  cameOnFor: playerRefSchema.nullable(),
  replacedBy: playerRefSchema.nullable(),
  /** Time on the pitch so far, without added time; null if he has not played. */
  minutes: z.int().nullable(),
  goals: z.int(),
  ownGoals: z.int(),
  assists: z.int(),
  yellowCards: z.int(),
  redCard: z.boolean(),
  /** Null for a red card shown to someone on the bench. */
  sentOffMinute: z.int().nullable(),
  rating: z.number().nullable(),
  /** Has the highest rating of both teams. */
  bestPlayer: z.boolean(),
  figures: figuresSchema,
});
export type LineupPlayer = z.infer<typeof lineupPlayerSchema>;

/** `list` where the slots are missing or cannot be trusted; `incomplete` without 11 starters. */
const layoutSchema = z.enum(["pitch", "list", "incomplete"]);
export type Layout = z.infer<typeof layoutSchema>;

/** A team's announced lineup. A probable XI never takes this shape. */
export const lineupSchema = z.object({
  matchId: idSchema,
  teamId: idSchema,
  confirmed: z.boolean(),
  formation: z.string().nullable(),
  layout: layoutSchema,
  kit: kitSchema,
  coach: z.object({ name: z.string(), photoUrl: z.string().nullable() }).nullable(),
  starters: z.array(lineupPlayerSchema),
  subs: z.array(lineupPlayerSchema),
  /** Who started the previous match and does not start this one; null if that is not known. */
  droppedOut: z.array(playerRefSchema).nullable(),
});
export type Lineup = z.infer<typeof lineupSchema>;

const probablePlayerSchema = namedPlayerSchema.extend({
  doubtful: z.boolean(),
  isNew: z.boolean(),
  /** Starts in the team's last `recentMatches`. */
  recentStarts: z.int(),
});
export type ProbablePlayer = z.infer<typeof probablePlayerSchema>;

const probableXiSchema = z.object({
  teamId: idSchema,
  formation: z.string().nullable(),
  layout: layoutSchema,
  kit: kitSchema,
  recentMatches: z.int(),
  starters: z.array(probablePlayerSchema),
});
export type ProbableXi = z.infer<typeof probableXiSchema>;

const absenceReasonSchema = z.enum([
  "knee",
  "thigh",
  "calf",
  "ankle",
  "foot",
  "groin",
  "hip",
  "back",
  "shoulder",
  "arm",
  "head",
  "muscle",
  "injury",
  "illness",
  "fitness",
  "red_card",
  "yellow_cards",
  "suspended",
  "international_duty",
  "personal",
  "rest",
  "not_in_squad",
  "other",
]);
export type AbsenceReason = z.infer<typeof absenceReasonSchema>;

const absenceSchema = playerRefSchema.extend({
  teamId: idSchema,
  photoUrl: z.string().nullable(),
  status: z.enum(["missing", "doubtful"]),
  reason: absenceReasonSchema,
});
export type Absence = z.infer<typeof absenceSchema>;

const teamNewsSchema = z.object({
  /** Our own guess, for each team that has a history and has not announced its lineup. */
  probable: z.array(probableXiSchema),
  absences: z.array(absenceSchema),
});
export type TeamNews = z.infer<typeof teamNewsSchema>;

const lastLineupSchema = z.object({
  kickoff: timeSchema,
  opponent: teamSummarySchema,
  lineup: lineupSchema,
});
export type LastLineup = z.infer<typeof lastLineupSchema>;

export const lineupRoutes = {
  "GET /matches/:id/team-news": {
    summary: "Probable XIs until the lineups are announced, and who is missing or doubtful",
    access: "public",
    params: idParams,
    response: teamNewsSchema,
  },
  "GET /teams/:id/last-lineup": {
    summary: "The team's lineup in its latest finished match that has one",
    access: "public",
    params: idParams,
    response: z.object({ last: lastLineupSchema.nullable() }),
  },
} satisfies RouteTable;
