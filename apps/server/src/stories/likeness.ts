import { DAY } from "@football/domain/time";
import { channels, type Channel, type Profile, type Terms } from "./profile";
import type { Story } from "./story";
import { distanceTo } from "./story-shelf";

export type Rarity = (channel: Channel, term: string) => number;

/** Measures of how well an article fits a story, by name. */
export type Likeness = Record<string, number>;

const LATEST_MEMBERS = 8;
const subjectChannels: readonly Channel[] = ["team", "player", "name"];

interface Overlap {
  cosine: number;
  /** The weight of all shared terms, and of the most telling one. */
  total: number;
  strongest: number;
  /** The most telling term that only the article has, and that only the story has. */
  unmatched: number;
  missing: number;
}

/** `theirs` is the sum over `size` articles. */
function overlapOf(
  ours: Terms,
  theirs: Terms,
  size: number,
  rarityOf: (term: string) => number,
): Overlap {
  const overlap = { cosine: 0, total: 0, strongest: 0, unmatched: 0, missing: 0 };
  let [ourSquares, theirSquares] = [0, 0];
  for (const [term, prominence] of ours) {
    const weight = prominence * rarityOf(term);
    const share = (theirs.get(term) ?? 0) / size;
    const product = weight * share * rarityOf(term);
    ourSquares += weight ** 2;
    overlap.total += product;
    overlap.strongest = Math.max(overlap.strongest, product);
    if (share === 0) overlap.unmatched = Math.max(overlap.unmatched, weight);
  }
  for (const [term, sum] of theirs) {
    const weight = (sum / size) * rarityOf(term);
    theirSquares += weight ** 2;
    if (!ours.has(term)) overlap.missing = Math.max(overlap.missing, weight);
  }
  overlap.cosine = overlap.total && overlap.total / Math.sqrt(ourSquares * theirSquares);
  return overlap;
}

function latestOf(story: Story): Profile[] {
  return [...story.members].slice(-LATEST_MEMBERS);
}

function channelMeasures(
  channel: Channel,
  profile: Profile,
  story: Story,
  rarity: Rarity,
): Likeness {
  const rarityOf = (term: string): number => rarity(channel, term);
  const ours = profile.terms[channel];
  const { cosine, total, strongest, unmatched, missing } = overlapOf(
    ours,
    story.terms[channel],
    story.members.size,
    rarityOf,
  );
  const cosines = latestOf(story).map(
    (member) => overlapOf(ours, member.terms[channel], 1, rarityOf).cosine,
  );
  const measures = {
    cosine,
    total: Math.sqrt(total),
    nearest: Math.max(...cosines),
    ...(subjectChannels.includes(channel) && {
      strongest,
      unmatched,
      missing,
      conflict: Math.min(unmatched, missing),
    }),
  };
  return Object.fromEntries(
    Object.entries(measures).map(([name, value]) => [`${channel} ${name}`, value]),
  );
}

function generalMeasures(profile: Profile, story: Story): Likeness {
  const { size } = story.members;
  const latest = latestOf(story).map(({ article }) => article);
  const { language, category } = profile.article;
  const sameCategory = latest.filter((other) => other.category === category).length / latest.length;
  const teamShares = [...profile.terms.team.keys()].map(
    (id) => (story.terms.team.get(id) ?? 0) / size,
  );
  const [home = 0, away = 0] = teamShares;
  return {
    size: Math.log(size),
    days: Math.sqrt(distanceTo(story, profile) / DAY),
    sameLanguage: latest.filter((other) => other.language === language).length / latest.length,
    bothTransfers: category === "transfer" ? sameCategory : 0,
    otherCategory: 1 - sameCategory,
    secondTeam: teamShares.sort((one, other) => other - one)[1] ?? 0,
    fixture: category === "news" ? sameCategory * Math.sqrt(home * away) : 0,
  };
}

/** What one measure means depends on another: two reports of one match name different players. */
function combinedMeasures(measures: Likeness, profile: Profile, story: Story): Likeness {
  const of = (name: string): number => measures[name] ?? 0;
  const sharesNone = (channel: Channel): number =>
    Number(
      profile.terms[channel].size > 0 &&
        story.terms[channel].size > 0 &&
        of(`${channel} total`) === 0,
    );
  const subject = Math.max(of("name strongest"), of("player strongest"), of("fixture"));
  return {
    "fixture player conflict": of("fixture") * of("player conflict"),
    "fixture name conflict": of("fixture") * of("name conflict"),
    "fixture name unmatched": of("fixture") * of("name unmatched"),
    "fixture name strongest": of("fixture") * of("name strongest"),
    "same move": of("bothTransfers") * of("player strongest"),
    "other move": of("bothTransfers") * of("player conflict"),
    "no team shared": sharesNone("team"),
    "no player shared": sharesNone("player"),
    "nobody shared": Number(subjectChannels.every((channel) => of(`${channel} total`) === 0)),
    "team and name": Math.sqrt(of("team cosine") * of("name strongest")),
    "subject of many": of("size") * subject,
    "subject across languages": (1 - of("sameLanguage")) * subject,
  };
}

export function likenessOf(profile: Profile, story: Story, rarity: Rarity): Likeness {
  const measures = generalMeasures(profile, story);
  for (const channel of channels)
    Object.assign(measures, channelMeasures(channel, profile, story, rarity));
  return Object.assign(measures, combinedMeasures(measures, profile, story));
}
