import type { Cue } from "./lexicon/cues";
import { present, steps, type Features } from "./linear-model";
import type { Link } from "./linker/link";
import type { Reading } from "./linker/reading";
import type { Word } from "./words";

const STEM_LENGTH = 6;
/** Marks the words of unknown names, which tell the sport but not the category. */
export const NAME_PREFIX = "@";
/** Joins two cues that may be far apart, which is weak evidence. */
export const LOOSE_PAIR = "&";

function countFeatures({ words }: Reading, links: readonly Link[]): Features {
  return (["team", "player", "coach", "name"] as const).flatMap((kind) => {
    const named = links.filter((link) => link.kind === kind);
    const inTitle = named.filter(({ from }) => words[from]?.field === "title");
    return [
      ...steps(`#${kind}`, new Set(named.map(({ id }) => id)).size, [0, 1, 2]),
      ...steps(`#title ${kind}`, inTitle.length, [0, 1]),
    ];
  });
}

function pairsOf(cues: readonly Cue[], joint: string): Features {
  return cues.flatMap((cue, index) => cues.slice(index + 1).map((other) => cue + joint + other));
}

function cueFeatures({ words, cues }: Reading): Features {
  const all = cues.flat();
  const anywhere = [...new Set(all)].sort();
  const inTitle = [
    ...new Set(cues.filter((_, index) => words[index]?.field === "title").flat()),
  ].sort();
  return [
    ...anywhere.flatMap((cue) =>
      steps(`#${cue}`, all.filter((other) => other === cue).length, [0, 1, 2]),
    ),
    ...inTitle.map((cue) => `#title ${cue}`),
    ...pairsOf(inTitle, "+"),
    ...pairsOf(anywhere, LOOSE_PAIR),
  ];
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

function wordingFeatures(terms: readonly Term[]): Features {
  return terms.flatMap(({ stem, meaning, word }, index) => {
    const previous = word.gap === "stop" ? undefined : terms[index - 1];
    const features = [stem, `${previous?.stem ?? "^"}_${stem}`];
    if (word.field === "title") features.push(`title ${stem}`);
    if (previous) features.push(`${previous.meaning}_${meaning}`);
    return features;
  });
}

/** The order of names and cues with the small words left out: "TEAM <move> PLAYER" in any language. */
function outlineFeatures(terms: readonly Term[]): Features {
  const outline = terms.filter(({ meaning }) => /^[<A-Z]/.test(meaning));
  return outline.flatMap(({ word }, index) =>
    [2, 3].flatMap((length) => {
      const run = outline.slice(index, index + length);
      if (run.length < length || run.at(-1)?.word.field !== word.field) return [];
      return `~${run.map(({ meaning }) => meaning).join(" ")}`;
    }),
  );
}

function shapeFeatures({ words, title }: Reading, links: readonly Link[]): Features {
  const teams = links.flatMap(({ kind, club }) => (kind === "team" && club) || []);
  const players = links.filter(({ kind }) => kind === "player");
  return present({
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
  const unknownWords = links
    .filter(({ kind }) => kind === "name")
    .flatMap(({ from, to }) => reading.words.slice(from, to));
  return [
    ...new Set([
      ...countFeatures(reading, links),
      ...cueFeatures(reading),
      ...shapeFeatures(reading, links),
      ...wordingFeatures(terms),
      ...outlineFeatures(terms),
      ...unknownWords.map(({ key }) => NAME_PREFIX + key),
    ]),
  ];
}
