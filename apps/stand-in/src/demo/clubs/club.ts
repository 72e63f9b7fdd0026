import type { Team } from "../../world/model";

export interface Club extends Team {
  code: string;
  country: string;
  /** From about 50 to 91. It drives results and how much the press cares. */
  strength: number;
  colors: readonly [string, string];
  pattern: string;
  venue: string;
  /** What headlines call it. */
  pressName: string;
  youth?: boolean;
}

/** Reads lines of `id|name|code|strength|colour colour pattern|ground|name in headlines`. */
export function readClubs(table: string, country: string): Club[] {
  return table
    .trim()
    .split("\n")
    .map((line) => {
      const [id, name = "", code = "", strength, kit = "", venue = "", pressName] = line.split("|");
      const [primary = "", secondary = "", pattern = ""] = kit.split(" ");
      return {
        id: Number(id),
        name,
        code,
        country,
        strength: Number(strength),
        colors: [primary, secondary],
        pattern,
        venue,
        pressName: pressName ?? name,
      };
    });
}
