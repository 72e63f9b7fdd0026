import type { Cue } from "./lexicon/cues";
import { present, SURE, steps, type Features } from "../../platform/linear-model";
import type { Link } from "./linker/link";
import type { Reading } from "./linker/reading";
import { sportSigns, sportTellingCues } from "./sport";
import type { Word } from "../../football/catalog/words";

const STEM_LENGTH = 6;
const moveCues: readonly Cue[] = [
  "market",
  "move",
  "newcomer",
  "arrival",
  "loan",
  "pursuit",
  "deal",
  "exit",
  "future",
];
/** Marks the words of unknown names, which tell the sport but not the category. */
export const NAME_PREFIX = "@";
/** Joins two cues that may be far apart, which is weak evidence. */
export const LOOSE_PAIR = "&";

/** Features are gathered into one set, since building a list for each kind took most of the time. */
type Gathered = Set<string>;

function addAll(features: Gathered, more: Features): void {
  for (const feature of more) features.add(feature);
}

function addCounts(features: Gathered, { words }: Reading, links: readonly Link[]): void {
  for (const kind of ["team", "player", "coach", "name"] as const) {
    const named = links.filter((link) => link.kind === kind);
    const inTitle = named.filter(({ from }) => words[from]?.field === "title");
    addAll(features, steps(`#${kind}`, new Set(named.map(({ id }) => id)).size, [0, 1, 2]));
    addAll(features, steps(`#title ${kind}`, inTitle.length, [0, 1]));
  }
}

function addPairs(features: Gathered, found: readonly Cue[], joint: string): void {
  const cues = found.filter((cue) => !sportTellingCues.has(cue));
  for (const cue of cues)
    for (const other of cues) if (cue < other) features.add(cue + joint + other);
}

function addCues(features: Gathered, { cueCounts, titleCues }: Reading): void {
  for (const [cue, count] of cueCounts) addAll(features, steps(`#${cue}`, count, [0, 1, 2]));
  for (const cue of titleCues) features.add(`#title ${cue}`);
  if (!moveCues.some((cue) => cueCounts.has(cue))) features.add("#noMoveCue");
  addPairs(features, titleCues, "+");
  addPairs(features, [...cueCounts.keys()], LOOSE_PAIR);
}

/** A word or a whole name, as the classifiers see it. */
interface Term {
  stem: string;
  /** Its first cue, where it has one. */
  meaning: string;
  word: Word;
}

function termsOf({ words, cues }: Reading, links: readonly Link[]): Term[] {
  const linkAt = new Map(links.map((link) => [link.from, link]));
  const terms: Term[] = [];
  for (let index = 0, word; (word = words[index]);) {
    const link = linkAt.get(index);
    const stem =
      link?.kind.toUpperCase() ?? (/^\d/.test(word.key) ? "0" : word.key.slice(0, STEM_LENGTH));
    const cue = link ? undefined : cues[index]?.[0];
    terms.push({ stem, meaning: cue ? `<${cue}>` : stem, word });
    index = link?.to ?? index + 1;
  }
  return terms;
}

function addWording(features: Gathered, terms: readonly Term[]): void {
  terms.forEach(({ stem, meaning, word }, index) => {
    const previous = word.gap === "stop" ? undefined : terms[index - 1];
    features.add(stem).add(`${previous?.stem ?? "^"}_${stem}`);
    if (word.field === "title") features.add(`title ${stem}`);
    if (previous && (meaning !== stem || previous.meaning !== previous.stem)) {
      features.add(`${previous.meaning}_${meaning}`);
    }
  });
}

/** The order of names and cues with the small words left out: "TEAM <move> PLAYER" in any language. */
function addOutline(features: Gathered, terms: readonly Term[]): void {
  const outline = terms.filter(({ meaning }) => /^[<A-Z]/.test(meaning));
  outline.forEach(({ meaning, word }, index) => {
    const [second, third] = [outline[index + 1], outline[index + 2]];
    if (second?.word.field !== word.field) return;
    features.add(`~${meaning} ${second.meaning}`);
    if (third?.word.field === word.field)
      features.add(`~${meaning} ${second.meaning} ${third.meaning}`);
  });
}

function shapeFeatures({ words, title }: Reading, links: readonly Link[]): Features {
  const teams = links.flatMap(({ kind, club }) => (kind === "team" && club) || []);
  const players = links.filter(({ kind }) => kind === "player");
  const surePlayer = players.some(({ probability }) => probability > SURE);
  return present({
    "#club": teams.length > 0,
    "#clubs": new Set(teams).size > 1,
    "#surePlayer": surePlayer,
    "#quote": /[:.] *["“«'‘]|^["“«'‘]/.test(title),
    "#score": /\d ?[-x–] ?\d/.test(title),
    "#question": title.includes("?"),
    "#headlineOnly": words.at(-1)?.field === "title",
    "#long": words.length > 45,
    "#ownClub": players.some(({ club }) => club && teams.includes(club)),
    "#otherClub": players.some(({ club }) => club && teams.some((team) => team !== club)),
  });
}

/**
 * What the article is about, for the classifiers. Names are masked, so that they learn how a
 * transfer is worded and not who was for sale.
 */
export function topicFeatures(reading: Reading, links: readonly Link[]): Features {
  const terms = termsOf(reading, links);
  const features = new Set(shapeFeatures(reading, links));
  addAll(features, sportSigns(reading, links));
  addCounts(features, reading, links);
  addCues(features, reading);
  addWording(features, terms);
  addOutline(features, terms);
  for (const { from, to } of links.filter(({ kind }) => kind === "name")) {
    for (const { key } of reading.words.slice(from, to)) features.add(NAME_PREFIX + key);
  }
  return [...features];
}
