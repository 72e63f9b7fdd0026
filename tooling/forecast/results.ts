import { readFileSync } from "node:fs";
import { parse } from "csv-parse/sync";
import { z } from "zod";

// A row may lack its shots, or its result too: it is still forecast.
const countSchema = z
  .string()
  .regex(/^\d*$/, "must be a whole number or empty")
  .optional()
  .transform((text) => (text ? Number(text) : undefined));

const rowSchema = z.object({
  date: z.iso.date("must be written as 2024-08-31").transform((date) => Date.parse(date)),
  season: z.string(),
  home: z.string().min(1),
  away: z.string().min(1),
  homeGoals: countSchema,
  awayGoals: countSchema,
  homeShots: countSchema,
  awayShots: countSchema,
  homeOnTarget: countSchema,
  awayOnTarget: countSchema,
});

export type ResultRow = z.infer<typeof rowSchema>;

export function readResults(path: string): ResultRow[] {
  const rows: unknown[] = parse(readFileSync(path), {
    bom: true,
    columns: true,
    trim: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
  });
  if (rows.length === 0) throw new Error(`${path} holds no matches under a header row.`);
  return rows.map((row, index) => {
    const { data, error } = rowSchema.safeParse(row);
    if (!data) throw new Error(`${path}, row ${index + 1}:\n${z.prettifyError(error)}`);
    return data;
  });
}
