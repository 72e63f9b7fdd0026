import { z } from "zod";
import { rumorSorts, rumorStages } from "../rumor-stages";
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

const moveFields = {
  player: partySchema,
  from: partySchema.nullable(),
  to: partySchema,
  stage: stageSchema,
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
  id: idSchema,
  playerId: idSchema.nullable(),
  fromTeamId: idSchema.nullable(),
  toTeamId: idSchema.nullable(),
  /** Still open, with no report for three weeks. */
  stale: z.boolean(),
  /** The provider has recorded a transfer to another club. The stage is then `denied`. */
  closed: z.boolean(),
  /** The lowest and highest reported fee, by value. Their currencies can differ. */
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
  /** Null unless the article is in the language asked for. */
  title: z.string().nullable(),
  stage: stageSchema,
  fee: feeSchema.nullable(),
  publishedAt: timeSchema,
  /** How many of the publisher's settled rumors came true. Null until ten have settled. */
  trackRecord: z.object({ cameTrue: z.int(), settled: z.int() }).nullable(),
});
export type RumorReport = z.infer<typeof reportSchema>;

const rumorPageSchema = rumorSchema.extend({
  /** The furthest stage reported before a denial or closure; otherwise the present stage. */
  reached: stageSchema.exclude(["denied"]).nullable(),
  /** The provider's record that confirmed or closed the rumor. */
  transfer: z.object({ to: partySchema, date: z.iso.date() }).nullable(),
  /** Newest first, at most 100. */
  reports: z.array(reportSchema),
  rivals: z.array(rumorSchema),
});
export type RumorPage = z.infer<typeof rumorPageSchema>;

export const rumorRoutes = {
  "GET /rumors": {
    summary: "The rumor board; `teams` and `players` keep the rumors that involve any of them",
    access: "public",
    query: languageQuery.extend({
      teams: idListSchema,
      players: idListSchema,
      competition: idSchema.optional(),
      stage: stageSchema.optional(),
      sort: z.enum(rumorSorts).default("hottest"),
      cursor: z
        .string()
        .regex(/^\d{1,6}$/, "must be the `next` of an earlier page")
        .optional(),
    }),
    response: listOf(rumorSchema).extend({ total: z.int() }),
  },
  "GET /rumors/:id": {
    summary: "A rumor with its reports and the rival suitors",
    access: "public",
    params: idParams,
    query: languageQuery,
    response: rumorPageSchema,
  },
  "GET /teams/:id/rumors": {
    summary: "Moves to and from a team, hottest first",
    access: "public",
    params: idParams,
    response: z.object({ ins: z.array(rumorSchema), outs: z.array(rumorSchema) }),
  },
  "GET /players/:id/rumors": {
    summary: "A player's rumors, hottest first",
    access: "public",
    params: idParams,
    response: listOf(rumorSchema),
  },
} satisfies RouteTable;
