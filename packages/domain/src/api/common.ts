import { z } from "zod";
import { languages, locales } from "../languages";
import { MAX_FOLLOWS } from "../limits";

export interface RouteDefinition {
  summary: string;
  /** `user` needs a session; `optional` uses one when it is sent. */
  access: "public" | "optional" | "user";
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  response: z.ZodType;
  /** For a reply that is text of another kind than JSON, such as "text/calendar". */
  mediaType?: `text/${string}`;
}

export type RouteTable = Record<
  `${"GET" | "POST" | "PUT" | "PATCH" | "DELETE"} /${string}`,
  RouteDefinition
>;

export const idSchema = z.string().regex(/^[\w-]{1,64}$/, "must be an id");
export const idParams = z.object({ id: idSchema });
export const timeSchema = z.iso.datetime({ offset: true });
export const languageSchema = z.enum(languages);
export const languageQuery = z.object({ language: languageSchema.default("en") });
export const localeSchema = z.enum(locales);
export const doneSchema = z.object({ ok: z.literal(true) });
export const errorSchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

/** Ids joined by commas in a query string. */
export const idListSchema = z
  .string()
  .default("")
  .transform((text) => [...new Set(text.split(",").filter(Boolean))])
  .pipe(z.array(idSchema).max(MAX_FOLLOWS));

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodOptional<z.ZodString> }> {
  return z.object({ items: z.array(item), next: z.string().optional() });
}
