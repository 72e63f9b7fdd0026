import { type CatalogTeam, knownTeamFor } from "./known-teams";

/** A team's other names in all four languages, for search: short forms, exonyms and nicknames. */
export function teamAliases(team: Omit<CatalogTeam, "id">): string[] {
  const aliases = knownTeamFor(team)?.aliases.map(({ text }) => text) ?? [];
  return [...new Set(aliases)].filter((alias) => alias !== team.name);
}
