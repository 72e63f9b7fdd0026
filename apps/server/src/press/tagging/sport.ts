import { steps, type Features } from "../../platform/linear-model";
import type { Cue } from "./lexicon/cues";
import type { Link } from "./linker/link";
import type { Reading } from "./linker/reading";
import { scorelinesIn } from "./scorelines";
import { castSigns } from "./sport-cast";

/** Marks the signs that tell the sport and nothing else. */
export const SPORT_PREFIX = "%";
export const EVENT_PREFIX = "the ";

export const sportTellingCues: ReadonlySet<Cue> = new Set([
  "football",
  "turf",
  "boardroom",
  "footballPerson",
  "game",
  "smallClub",
  "otherSport",
  "podium",
  "courtRole",
  "otherAthlete",
  "otherClub",
  "offPitch",
] as const);

/** "Futebol de praia", "college football". */
function namesVariant(cues: Reading["cues"], index: number): boolean {
  return cues
    .slice(Math.max(0, index - 1), index + 2)
    .some((found) => found.includes("otherSport"));
}

/** Each cue's different words, leaving out those that are part of a footballer's or a club's name. */
function cueSigns({ words, cues }: Reading, links: readonly Link[]): Features {
  const wordsByCue = new Map<Cue, Set<string>>();
  const signs = new Set<string>();
  words.forEach(({ key, field }, index) => {
    for (const cue of cues[index] ?? []) {
      if (!sportTellingCues.has(cue) || (cue === "football" && namesVariant(cues, index))) continue;
      const link = links.find(({ from, to }) => from <= index && index < to);
      if (link && link.kind !== "name" && link.to - link.from > 1) continue;
      wordsByCue.set(cue, (wordsByCue.get(cue) ?? new Set<string>()).add(key));
      if (field === "title") signs.add(`title ${cue}`);
    }
  });
  return [...signs, ...[...wordsByCue].flatMap(([cue, { size }]) => steps(cue, size, [0, 1, 2]))];
}

/** An everyday word with a capital is an event's name: "a Volta", "os Mundiais", "the Open". */
function eventNames({ words, usage, language }: Reading): Features {
  return words
    .filter(
      ({ capital, gap, key }) => capital && gap !== "stop" && usage.isCommonWord(key, language),
    )
    .map(({ key }) => `${EVENT_PREFIX}${key}`);
}

/** What speaks for or against football, apart from the single words. */
export function sportSigns(reading: Reading, links: readonly Link[]): Features {
  const cues = cueSigns(reading, links);
  const scores = scorelinesIn(`${reading.title}\n${reading.text}`).map((kind) => `score ${kind}`);
  const signs = [...cues, ...castSigns(reading, links, cues), ...scores, ...eventNames(reading)];
  return signs.map((sign) => SPORT_PREFIX + sign);
}
