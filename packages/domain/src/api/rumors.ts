import { z } from "zod";
import { progressStages, rumorSorts, rumorStages } from "../rumor-stages";
import { positionSchema } from "./catalog";
import {
  idListSchema,
  idParams,
  idSchema,
  languageQuery,
  languageSchema,
  listOf,
  type RouteTable,
  timeSchema,
} from "./common";

const stageSchema = z.enum(rumorStages);

const kindSchema = z.enum(["permanent", "loan", "free"]);
export type MoveKind = z.infer<typeof kindSchema>;

const feeSchema = z.object({ amount: z.number(), currency: z.enum(["EUR", "GBP", "USD", "BRL"]) });
export type Fee = z.infer<typeof feeSchema>;
export type Currency = Fee["currency"];

/** A player or club in a move. One outside the catalogue has a name and no id. */
const partySchema = z.object({
  id: idSchema.nullable(),
  name: z.string(),
  imageUrl: z.string().nullable(),
});
export type MoveParty = z.infer<typeof partySchema>;

const parties = { player: partySchema, from: partySchema.nullable(), to: partySchema };
const playerFacts = { position: positionSchema.nullable(), age: z.int().nullable() };

const moveFields = {
  ...parties,
  stage: stageSchema,
  /** Two publishers assert this stage or a later one, or the provider has the record. */
  corroborated: z.boolean(),
  kind: kindSchema.nullable(),
  /** The provider has recorded the transfer. Without that, `official` is only reported as done. */
  confirmed: z.boolean(),
};

/** What one article says about a move. */
export const articleMoveSchema = z.object({
  ...moveFields,
  rumorId: idSchema,
  fee: feeSchema.nullable(),
});
export type ArticleMove = z.infer<typeof articleMoveSchema>;

const rumorSchema = z.object({
  ...moveFields,
  ...playerFacts,
  id: idSchema,
  /** The publisher on whose word alone the stage stands. */
  claimedBy: z.string().nullable(),
  playerId: idSchema.nullable(),
  fromTeamId: idSchema.nullable(),
  toTeamId: idSchema.nullable(),
  /** Still open, with no report for three weeks. */
  stale: z.boolean(),
  /** The provider has recorded a transfer to another club. The stage is then `denied`. */
  closed: z.boolean(),
  /** The lowest and highest reported fee, in the currency that most reports use. */
  fees: z.object({ low: feeSchema, high: feeSchema }).nullable(),
  /** Independent publishers, however many reports or feeds each has. */
  sourceCount: z.int(),
  reportCount: z.int(),
  firstReportedAt: timeSchema,
  updatedAt: timeSchema,
});
export type Rumor = z.infer<typeof rumorSchema>;

const reportSchema = z.object({
  articleId: z.string(),
  sourceName: z.string(),
  url: z.string(),
  language: languageSchema,
  title: z.string(),
  stage: stageSchema,
  fee: feeSchema.nullable(),
  publishedAt: timeSchema,
  /** How many of the publisher's settled rumors others bore out. Null until ten have settled. */
  trackRecord: z.object({ cameTrue: z.int(), settled: z.int() }).nullable(),
});
export type RumorReport = z.infer<typeof reportSchema>;

const rumorPageSchema = rumorSchema.extend({
  /** The furthest stage that was reported or recorded, whatever came of it. */
  reached: z.enum(progressStages).nullable(),
  /** The stages that some report gave, in order. */
  reported: z.array(z.enum(progressStages)),
  /** The provider's record that confirmed or closed the rumor. */
  transfer: z.object({ to: partySchema, date: z.iso.date() }).nullable(),
  /** Newest first, at most 100. */
  reports: z.array(reportSchema),
  rivals: z.array(rumorSchema),
});
export type RumorPage = z.infer<typeof rumorPageSchema>;

/** A move in the provider's records. */
const dealSchema = z.object({
  ...parties,
  ...playerFacts,
  id: z.string(),
  date: z.iso.date(),
  kind: kindSchema.nullable(),
  fee: feeSchema.nullable(),
  /** The rumor that it confirmed, if the press told of it. */
  rumorId: idSchema.nullable(),
});
export type Deal = z.infer<typeof dealSchema>;

/** A move has been corroborated at this stage, confirmed, denied, or closed by a move elsewhere. */
export const transferAlertSchema = z.object({
  ...parties,
  key: z.string(),
  rumorId: idSchema.nullable(),
  stage: stageSchema,
  confirmed: z.boolean(),
  closed: z.boolean(),
});
export type TransferAlert = z.infer<typeof transferAlertSchema>;

const listQuery = languageQuery.extend({
  teams: idListSchema,
  players: idListSchema,
  competition: idSchema.optional(),
  cursor: z
    .string()
    .regex(/^\d{1,6}$/, "must be the `next` of an earlier page")
    .optional(),
});

export const rumorRoutes = {
  "GET /rumors": {
    summary: "The rumor board; `teams`, `players` and `rumors` keep those that match any of them",
    access: "public",
    query: listQuery.extend({
      rumors: idListSchema,
      /** Rumors that have gone quiet are at no stage. */
      stage: stageSchema.optional(),
      sort: z.enum(rumorSorts).default("hottest"),
    }),
    response: listOf(rumorSchema).extend({ total: z.int() }),
  },
  "GET /transfers": {
    summary: "Done deals from the provider's records, newest first, filtered as the rumors are",
    access: "public",
    query: listQuery,
    response: listOf(dealSchema),
  },
  "GET /rumors/:id": {
    summary: "A rumor with its reports and the rival suitors",
    access: "public",
    params: idParams,
    query: languageQuery,
    response: rumorPageSchema,
  },
  "GET /teams/:id/rumors": {
    summary: "A team's done deals of the last half year, and its rumors, hottest first",
    access: "public",
    params: idParams,
    response: z.object({
      arrivals: z.array(dealSchema),
      departures: z.array(dealSchema),
      ins: z.array(rumorSchema),
      outs: z.array(rumorSchema),
    }),
  },
  "GET /players/:id/rumors": {
    summary: "A player's rumors, hottest first",
    access: "public",
    params: idParams,
    response: listOf(rumorSchema),
  },
} satisfies RouteTable;
