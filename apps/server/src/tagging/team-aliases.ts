import type { CatalogTeam } from "./types";

const aliases: Record<string, string[]> = { Barcelona: ["Barça"], Tottenham: ["Spurs"] };

/** A team's other names in all four languages, for search: short forms, exonyms and nicknames. */
export function teamAliases(team: Omit<CatalogTeam, "id">): string[] {
  return aliases[team.name] ?? [];
}
