import type { Measures } from "../../platform/linear-model";
import { byChannel, comparedChannels, type Channel, type Profile } from "./profile";
import type { Story } from "./story";
import type { StoryShelf } from "./story-shelf";

export const subjectChannels: readonly Channel[] = ["team", "club", "player", "name"];

/** In a large story, a term that fewer of its articles have changes no measure. */
const LEAST_SHARE = 0.1;

const kinds = ["cosine", "total", "strongest", "unmatched", "missing", "conflict"] as const;
/** "team cosine" and the like, made once, since joining them took most of a comparison's time. */
const measureNames = byChannel((channel) => kinds.map((kind) => `${channel} ${kind}`));

/** In the order of `kinds`. The last four are for the subject channels alone. */
function compare(channel: Channel, profile: Profile, story: Story, shelf: StoryShelf): number[] {
  const theirs = story.terms[channel];
  const { size } = story.members;
  let [total, ourSquares, theirSquares] = [0, 0, 0];
  // The most telling term that both have, that only the article has, and that only the story has.
  let [strongest, unmatched, missing] = [0, 0, 0];
  for (const [term, prominence] of profile.terms[channel]) {
    const rarity = shelf.rarity(channel, term);
    const weight = rarity * prominence;
    const product = (weight * rarity * (theirs.get(term) ?? 0)) / size;
    ourSquares += weight ** 2;
    total += product;
    strongest = Math.max(strongest, product);
    if (product === 0) unmatched = Math.max(unmatched, weight);
  }
  for (const [term, sum] of theirs) {
    if (sum / size < LEAST_SHARE) continue;
    const weight = (sum / size) * shelf.rarity(channel, term);
    theirSquares += weight ** 2;
    if (!profile.terms[channel].has(term)) missing = Math.max(missing, weight);
  }
  const cosine = theirSquares && total && Math.min(1, total / Math.sqrt(ourSquares * theirSquares));
  const overlap = [cosine, Math.sqrt(total)];
  if (!subjectChannels.includes(channel)) return overlap;
  return [...overlap, strongest, unmatched, missing, Math.min(unmatched, missing)];
}

/** How the article's terms of each kind compare with the story's. Those that are zero are left out. */
export function termMeasures(profile: Profile, story: Story, shelf: StoryShelf): Measures {
  const measures: Measures = {};
  for (const channel of comparedChannels) {
    compare(channel, profile, story, shelf).forEach((value, kind) => {
      if (value !== 0) measures[measureNames[channel][kind]!] = value;
    });
  }
  return measures;
}
