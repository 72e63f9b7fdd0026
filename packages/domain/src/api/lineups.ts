import { z } from "zod";
import { positionSchema, teamSummarySchema } from "./catalog";
import { idParams, idSchema, listOf, type RouteTable, timeSchema } from "./common";

/** Row 1 is the goalkeeper's; column 1 is the team's own left. */
const slotSchema = z.object({ row: z.int(), column: z.int() });
export type Slot = z.infer<typeof slotSchema>;

/** Colours as `#rrggbb`. */
export const shirtSchema = z.object({ colour: z.string(), numberColour: z.string().nullable() });
export type Shirt = z.infer<typeof shirtSchema>;

const kitSchema = z.object({
  outfield: shirtSchema.nullable(),
  goalkeeper: shirtSchema.nullable(),
});
export type Kit = z.infer<typeof kitSchema>;

/** A player whom the provider cannot identify has a name and no id. */
export const playerRefSchema = z.object({ playerId: idSchema.nullable(), name: z.string() });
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

export const figuresSchema = z.partialRecord(figureSchema, z.number());
export type Figures = z.infer<typeof figuresSchema>;

/** Something that the commentary tells of a player. A null minute was not reported. */
const momentSchema = z.object({
  kind: z.enum([
    "on",
    "off",
    "goal",
    "penalty_goal",
    "own_goal",
    "missed_penalty",
    "assist",
    "yellow",
    "second_yellow",
    "red",
  ]),
  minute: z.int().nullable(),
  addedMinute: z.int().nullable(),
});
export type Moment = z.infer<typeof momentSchema>;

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
  /** In the commentary's order, with added time. */
  moments: z.array(momentSchema),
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
  /** That he starts, from 0 to 1. Null for a player whom no recent team sheet names. */
  chance: z.number().nullable(),
  /** Of a probable starter: the reserve who is likeliest to take his place. */
  rival: playerRefSchema.extend({ chance: z.number() }).nullable(),
});
export type ProbablePlayer = z.infer<typeof probablePlayerSchema>;

const probableXiSchema = z.object({
  teamId: idSchema,
  formation: z.string().nullable(),
  layout: layoutSchema,
  kit: kitSchema,
  recentMatches: z.int(),
  starters: z.array(probablePlayerSchema),
  /** The rest of the squad, the likeliest first. */
  reserves: z.array(probablePlayerSchema),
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

export const absenceSchema = playerRefSchema.extend({
  teamId: idSchema,
  photoUrl: z.string().nullable(),
  status: z.enum(["missing", "doubtful"]),
  reason: absenceReasonSchema,
  /** When the provider last listed him. Null for a ban that we work out from a red card. */
  asOf: timeSchema.nullable(),
  /** He was listed for an earlier match, and nothing since says that he is fit. */
  carried: z.boolean(),
});
export type Absence = z.infer<typeof absenceSchema>;

/** What is known of a player as a match begins. The season is his team's, in all competitions. */
const backgroundSchema = z.object({
  playerId: idSchema,
  age: z.int().nullable(),
  nationality: z.string().nullable(),
  goals: z.int(),
  assists: z.int(),
  /** One of the team's usual starters. */
  regular: z.boolean(),
});
export type Background = z.infer<typeof backgroundSchema>;

const teamBackgroundSchema = z.object({
  teamId: idSchema,
  /** The season's earlier results, and how many of them have a lineup to count. */
  played: z.int(),
  counted: z.int(),
  /** Null until enough matches are counted to tell. */
  regulars: z.int().nullable(),
  players: z.array(backgroundSchema),
});
export type TeamBackground = z.infer<typeof teamBackgroundSchema>;

const teamNewsSchema = z.object({
  /** Our own guess, for each team that has a history and has not announced its lineup. */
  probable: z.array(probableXiSchema),
  absences: z.array(absenceSchema),
  backgrounds: z.array(teamBackgroundSchema),
});
export type TeamNews = z.infer<typeof teamNewsSchema>;

const headlineSchema = z.object({
  /** `regulars` are the usual starters, apart from any that another headline names. */
  subject: z.enum(["top_scorer", "goalkeeper", "regulars"]),
  /** `back` starts after missing the previous match's sheet. `starting` is all the regulars. */
  place: z.enum(["bench", "missing", "back", "starting"]),
  players: z.array(playerRefSchema),
});
export type Headline = z.infer<typeof headlineSchema>;

/** What matters about an announced XI. */
const selectionSchema = z.object({
  teamId: idSchema,
  /** Since the previous match; null if its lineup is not known. */
  changes: z.int().nullable(),
  /** The weightiest first. */
  headlines: z.array(headlineSchema),
});
export type Selection = z.infer<typeof selectionSchema>;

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
  "GET /matches/:id/selections": {
    summary: "What matters about each announced XI: who of note is on the bench, missing or back",
    access: "public",
    params: idParams,
    response: listOf(selectionSchema),
  },
  "GET /teams/:id/absences": {
    summary: "Who is missing or doubtful for the team's next match",
    access: "public",
    params: idParams,
    response: listOf(absenceSchema),
  },
  "GET /teams/:id/last-lineup": {
    summary: "The team's lineup in its latest finished match that has one",
    access: "public",
    params: idParams,
    response: z.object({ last: lastLineupSchema.nullable() }),
  },
} satisfies RouteTable;
