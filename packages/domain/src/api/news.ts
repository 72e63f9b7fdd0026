import { z } from "zod";
import { feedFilters } from "../feed-ranking";
import { languages } from "../languages";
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
import { shirtSchema } from "./lineups";
import { matchSchema } from "./matches";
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
  /** Equal for all the feeds of one publisher. */
  publisher: z.string(),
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
  /** The match that it is about, and what it is to that match. */
  matchId: idSchema.nullable(),
  matchRole: z.enum(["preview", "team_news", "report"]).nullable(),
  /** Shared by the articles on one story, in any language. */
  storyId: z.string(),
  /** How many articles and publishers the story has, in all languages. */
  articleCount: z.int(),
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
  /** The same in all other languages. */
  coverageElsewhere: z.array(articleSchema),
});
export type ArticlePage = z.infer<typeof articlePageSchema>;

const newsPageSchema = listOf(articleSchema).extend({
  /** On a feed of fewer than ten articles, the languages that `also` could add some from. */
  moreIn: z.array(languageSchema).optional(),
});
export type NewsPage = z.infer<typeof newsPageSchema>;

const pageQuery = languageQuery.extend({
  /** Further languages, joined by commas. */
  also: z
    .string()
    .default("")
    .transform((text) => text.split(",").filter(Boolean))
    .pipe(z.array(languageSchema).max(languages.length)),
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
    response: newsPageSchema,
  },
  "GET /feed/matches": {
    summary: "The live, just finished and next matches of `teams`",
    access: "public",
    query: z.object({ teams: idListSchema }),
    response: listOf(matchSchema),
  },
  "GET /matches/:id/news": {
    summary: "A match's previews, team news and reports, newest first",
    access: "public",
    params: idParams,
    query: pageQuery,
    response: newsPageSchema,
  },
  "GET /teams/:id/colours": {
    summary: "The shirt in which a team last played at home, if it is known",
    access: "public",
    params: idParams,
    response: z.object({ shirt: shirtSchema.nullable() }),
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
    response: newsPageSchema,
  },
  "GET /players/:id/news": {
    summary: "Articles tagged with a player, newest first",
    access: "public",
    params: idParams,
    query: pageQuery,
    response: newsPageSchema,
  },
} satisfies RouteTable;
