import { DAY } from "@football/domain/time";
import { comparedChannels, IN_HEADLINE, type Channel, type Profile, type Terms } from "./profile";
import type { Story } from "./story";
import { distanceTo } from "./story-shelf";

export type Rarity = (channel: Channel, term: string) => number;

/** Measures of how well an article fits a story, by name. */
export type Likeness = Record<string, number>;

const LATEST_MEMBERS = 8;
/** Further articles give a story no more pull, or the largest would swallow its neighbours. */
const ESTABLISHED = 4;
const subjectChannels: readonly Channel[] = ["team", "player", "name"];

/** In a large story, a term that fewer of its articles have changes no measure. */
const LEAST_SHARE = 0.1;

interface WeighedTerm {
  term: string;
  rarity: number;
  /** Its rarity and its prominence together. */
  weight: number;
}

function latestOf(story: Story): Profile[] {
  return [...story.members].slice(-LATEST_MEMBERS);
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

function channelMeasures(
  channel: Channel,
  profile: Profile,
  story: Story,
  rarityOf: Rarity,
): Likeness {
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
  const measures = {
    cosine: theirSquares && total && Math.min(1, total / Math.sqrt(ourSquares * theirSquares)),
    total: Math.sqrt(total),
    nearest:
      total &&
      nearestMember(
        ours,
        latestOf(story).map(({ terms }) => terms[channel]),
      ),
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
    size: Math.log(Math.min(size, ESTABLISHED)),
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
  for (const channel of comparedChannels)
    Object.assign(measures, channelMeasures(channel, profile, story, rarity));
  return Object.assign(measures, combinedMeasures(measures, profile, story));
}

/** The share of a story's articles that name a team when it is one side of the story's match. */
const SIDE_SHARE = 0.8;
/** Until then, quotes after a match often look ahead to the next opponent. */
const AFTERMATH = DAY / 2;

/**
 * A club's next match has the same players and wording as its last, and would chain the season
 * into one story. It shows by a new opponent in place of the old, away from the story's peak.
 */
export function isAnotherMatch({ article }: Profile, { members, terms }: Story): boolean {
  if (article.category !== "news" || article.teamIds.length < 2) return false;
  const sides = [...terms.team].filter(([, sum]) => sum >= SIDE_SHARE * members.size);
  const hasNewOpponent =
    sides.length === 2 &&
    sides.some(([id]) => !article.teamIds.includes(id)) &&
    article.teamIds.slice(0, 2).some((id) => !terms.team.has(id));
  if (!hasNewOpponent) return false;
  const near = [...members].filter(
    (member) => Math.abs(member.article.publishedAt - article.publishedAt) < AFTERMATH,
  );
  return near.length < members.size / 2;
}

/** A transfer article that names this many players is about none of them. */
const ROUND_UP_PLAYERS = 3;

function angleOf({ article, terms }: Profile): "round-up" | "successor" | "event" {
  if (article.category !== "transfer") return "event";
  if (article.playerIds.length >= ROUND_UP_PLAYERS || terms.cue.get("roundUp") === IN_HEADLINE) {
    return "round-up";
  }
  return terms.cue.get("successor") === IN_HEADLINE ? "successor" : "event";
}

/**
 * A round-up, and a club's search for someone to replace the player, name the same player and
 * clubs as his move. Once inside its story they would draw their other subjects in as well.
 */
export function hasAnotherAngle(profile: Profile, story: Story): boolean {
  const angle = angleOf(profile);
  const latest = latestOf(story);
  return latest.filter((member) => angleOf(member) === angle).length < latest.length / 2;
}
