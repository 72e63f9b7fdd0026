// The provider may leave out or garble any field. A required one rejects only its own item, and
// an optional one becomes null.
import type { Position } from "@football/domain/api/catalog";
import { SECOND } from "@football/domain/time";
import { decodeHTMLStrict } from "entities";
import { z } from "zod";
import type { TeamReport } from "../reports";

const MAX_TEXT_LENGTH = 200;
const YEAR_2100_SECONDS = 4_102_444_800;

export function optional<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodCatch<z.ZodDefault<z.ZodNullable<Schema>>> {
  return schema.nullable().default(null).catch(null);
}

/** The readable items of a list. */
export function readable<Item>(schema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(optional(schema))
    .transform((items) => items.filter((item) => item !== null))
    .catch([]);
}

function plainText(encoded: string): string {
  // Some names are encoded twice.
  return decodeHTMLStrict(decodeHTMLStrict(encoded.slice(0, MAX_TEXT_LENGTH)))
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, " ")
    .trim();
}

export const text = z.string().transform(plainText).pipe(z.string().min(1));
/** For words that the provider spells in any case. */
export const keyword = text.transform((word) => word.toLowerCase());
/** An unknown id is null in some replies and 0 in others. */
export const id = z.int().positive().transform(String);
export const count = z.int().min(0).max(9999);
export const season = z.int().min(1900).max(2100).transform(String);
export const imageUrl = optional(z.string().regex(/^(https?:\/)?\/[!-~]{1,500}$/));

export const instant = z
  .int()
  .positive()
  .max(YEAR_2100_SECONDS)
  .transform((seconds) => seconds * SECOND);

/** A number that may come as "55%" or "7.2". */
export const figure = z
  .union([z.number(), z.string().transform(Number.parseFloat)])
  .pipe(z.number().min(0).max(9999));

const positionsByInitial: Record<string, Position> = {
  g: "goalkeeper",
  d: "defender",
  m: "midfielder",
  f: "forward",
  a: "forward",
};

/** Lineups say "F" where squads say "Attacker". */
export const position = optional(
  keyword.transform((word) => positionsByInitial[word.charAt(0)] ?? null),
);

export const team = z
  .object({ id, name: text, logo: imageUrl })
  .transform(({ id, name, logo }): TeamReport => ({ id, name, badgeUrl: logo }));

/** A person or club of which either part may be unknown. */
export const mention = z
  .object({ id: optional(id), name: optional(text) })
  .catch({ id: null, name: null });

/** The value of the first pattern that the words match. */
export function classify<Value>(
  words: string | null,
  patterns: readonly (readonly [RegExp, Value])[],
): Value | null {
  return patterns.find(([pattern]) => pattern.test(words ?? ""))?.[1] ?? null;
}
