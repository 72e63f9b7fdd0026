import type { Measures } from "../../platform/linear-model";
import { byChannel, comparedChannels, type Channel, type Profile, type Terms } from "./profile";
import type { Story } from "./story";

export type Rarity = (channel: Channel, term: string) => number;

export const subjectChannels: readonly Channel[] = ["team", "player", "name"];

/** In a large story, a term that fewer of its articles have changes no measure. */
const LEAST_SHARE = 0.1;

const kinds = [
  "cosine",
  "total",
  "nearest",
  "strongest",
  "unmatched",
  "missing",
  "conflict",
] as const;
/** "team cosine" and the like, made once, since joining them took most of a comparison's time. */
const measureNames = byChannel((channel) => kinds.map((kind) => `${channel} ${kind}`));

interface WeighedTerm {
  term: string;
  rarity: number;
  /** Its rarity and its prominence together. */
  weight: number;
}

/** How much of the article's weight the closest single article of the story shares. */
function nearestMember(ours: readonly WeighedTerm[], theirs: readonly Terms[]): number {
  const whole = ours.reduce((sum, { weight }) => sum + weight, 0);
  const shares = theirs.map((terms) => {
    const shared = ours.reduce((sum, { term, weight }) => sum + weight * (terms.get(term) ?? 0), 0);
    return shared && (shared / whole) * Math.min(1, Math.sqrt(ours.length / terms.size));
  });
  return Math.max(...shares);
}

/** In the order of `kinds`. The last four are for the subject channels alone. */
function compare(channel: Channel, profile: Profile, story: Story, rarityOf: Rarity): number[] {
  const ours = [...profile.terms[channel]].map(([term, prominence]): WeighedTerm => {
    const rarity = rarityOf(channel, term);
    return { term, rarity, weight: rarity * prominence };
  });
  const theirs = story.terms[channel];
  const { size } = story.members;
  let [total, ourSquares, theirSquares] = [0, 0, 0];
  // The most telling term that both have, that only the article has, and that only the story has.
  let [strongest, unmatched, missing] = [0, 0, 0];
  for (const { term, rarity, weight } of ours) {
    const product = (weight * rarity * (theirs.get(term) ?? 0)) / size;
    ourSquares += weight ** 2;
    total += product;
    strongest = Math.max(strongest, product);
    if (product === 0) unmatched = Math.max(unmatched, weight);
  }
  for (const [term, sum] of theirs) {
    if (sum / size < LEAST_SHARE) continue;
    const weight = (sum / size) * rarityOf(channel, term);
    theirSquares += weight ** 2;
    if (!profile.terms[channel].has(term)) missing = Math.max(missing, weight);
  }
  const cosine = theirSquares && total && Math.min(1, total / Math.sqrt(ourSquares * theirSquares));
  const latest = story.latest().map(({ terms }) => terms[channel]);
  const overlap = [cosine, Math.sqrt(total), total && nearestMember(ours, latest)];
  if (!subjectChannels.includes(channel)) return overlap;
  return [...overlap, strongest, unmatched, missing, Math.min(unmatched, missing)];
}

/** How the article's terms of each kind compare with the story's. Those that are zero are left out. */
export function termMeasures(profile: Profile, story: Story, rarityOf: Rarity): Measures {
  const measures: Measures = {};
  for (const channel of comparedChannels) {
    compare(channel, profile, story, rarityOf).forEach((value, kind) => {
      if (value !== 0) measures[measureNames[channel][kind]!] = value;
    });
  }
  return measures;
}
