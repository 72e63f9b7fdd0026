import { foldedWords } from "@football/domain/fold-text";
import type { Named } from "./move";

const clubForms = new Set([
  "ac",
  "afc",
  "as",
  "cd",
  "cf",
  "club",
  "de",
  "fc",
  "fk",
  "sc",
  "sk",
  "ud",
  "us",
]);

/** "Kluivert" is short for "Ruben Kluivert", and any name for itself. */
export function isShortFor(short: string, full: string): boolean {
  const words = foldedWords(full);
  return foldedWords(short).every((word) => words.includes(word));
}

function plainClubName(name: string): string {
  return foldedWords(name)
    .filter((word) => !clubForms.has(word))
    .join(" ");
}

export function clubKey({ id, name }: Named): string {
  return id ?? `name:${plainClubName(name)}`;
}

/** By id where both have one: the provider's records give ids to clubs outside the catalogue. */
export function isSameClub(one: Named, other: Named): boolean {
  return one.id && other.id
    ? one.id === other.id
    : plainClubName(one.name) === plainClubName(other.name);
}

/**
 * Reports with one subject are worked out together. Outside the catalogue that is the surname,
 * since headlines often give no more.
 */
export function subjectOf({ id, name }: Named): string {
  return id ?? `name:${foldedWords(name).at(-1) ?? ""}`;
}
