import { readFileSync } from "node:fs";
import { z } from "zod";

/** The rows of a JSON-lines file. Blank lines are skipped, and a wrong one is refused by number. */
export function readJsonLines<Row>(file: string, schema: z.ZodType<Row>): Row[] {
  return readFileSync(file, "utf8")
    .split("\n")
    .flatMap((line, index) => {
      // Trimming also drops a byte-order mark.
      const json = line.trim();
      try {
        return json === "" ? [] : [schema.parse(JSON.parse(json))];
      } catch (cause) {
        const reason = cause instanceof z.ZodError ? z.prettifyError(cause) : String(cause);
        throw new Error(`${file}, line ${index + 1}, cannot be read: ${reason}`, { cause });
      }
    });
}
