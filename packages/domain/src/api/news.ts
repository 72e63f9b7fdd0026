import { z } from "zod";
import { feedFilters } from "../feed-ranking";
import { teamSummarySchema } from "./catalog";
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
import { articleMoveSchema } from "./rumors";

const playerTagSchema = z.object({
  id: idSchema,
  name: z.string(),
  photoUrl: z.string().nullable(),
});

const articleSchema = z.object({
  id: z.uuid(),
  url: z.string(),
  sourceName: z.string(),
  title: z.string(),
  /** At most two sentences; empty when the source gives only a headline. */
  summary: z.string(),
  imageUrl: z.string().nullable(),
  language: languageSchema,
  publishedAt: timeSchema,
  category: z.enum(["news", "transfer"]),
  teamIds: z.array(idSchema),
  playerIds: z.array(idSchema),
  teams: z.array(teamSummarySchema),
  players: z.array(playerTagSchema),
  /** Shared by the articles on one story, in any language. */
  storyId: z.string(),
  /** How many publishers have covered the story. */
  publisherCount: z.int(),
  /** From 0 to 1, by the publishers of the last 12 hours. */
  trendScore: z.number(),
  move: articleMoveSchema.nullable(),
  /** Always false, since a hidden article is never served. */
  hidden: z.boolean(),
});
export type Article = z.infer<typeof articleSchema>;

const articlePageSchema = articleSchema.extend({
  /** The story's other articles in the language asked for, newest first. */
  coverage: z.array(articleSchema),
});
export type ArticlePage = z.infer<typeof articlePageSchema>;

const pageQuery = languageQuery.extend({
  cursor: z
    .string()
    .regex(/^(\d{1,15}\.){4}[\w-]{1,64}$/, "must be the `next` of an earlier page")
    .optional(),
});

export const newsRoutes = {
  "GET /feed": {
    summary: "Articles ranked for a reader who follows `teams` and `players`",
    access: "public",
    query: pageQuery.extend({
      filter: z.enum(feedFilters).default("all"),
      teams: idListSchema,
      players: idListSchema,
    }),
    response: listOf(articleSchema),
  },
  "GET /articles/:id": {
    summary: "An article and the other coverage of its story",
    access: "public",
    params: idParams,
    query: languageQuery,
    response: articlePageSchema,
  },
  "GET /teams/:id/news": {
    summary: "Articles tagged with a team, newest first",
    access: "public",
    params: idParams,
    query: pageQuery,
    response: listOf(articleSchema),
  },
  "GET /players/:id/news": {
    summary: "Articles tagged with a player, newest first",
    access: "public",
    params: idParams,
    query: pageQuery,
    response: listOf(articleSchema),
  },
} satisfies RouteTable;
