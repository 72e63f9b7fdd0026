import type { Fee } from "@football/domain/api/rumors";
import type { Language } from "@football/domain/languages";
import type { ArticleField } from "../../../football/catalog/words";
import type { ArticleText, Tags } from "../../tagging/types";
import { vocabularies } from "../../vocabulary/vocabulary";
import type { Cue } from "../../vocabulary/wording";
import type { Named } from "../move";
import { isShortFor } from "../names";
import { findAmounts } from "./amounts";
import type { Mark } from "./marks/mark";
import { markFinders } from "./marks/marks";

/** Moves are stated early, and this bounds the work on a very long lead. */
const MAX_FIELD_LENGTH = 600;

/** Someone whom the article names, however often. `name` is a player or club not in the catalogue. */
export interface Party extends Named {
  kind: "team" | "nation" | "player" | "coach" | "name";
  /** A listed player's club in the catalogue. */
  teamId?: string | null;
  /** The article shows that this name is a player's. */
  vouched?: boolean;
}

/** Only a `fact` is asserted by the publisher. */
export type Mood =
  | "fact"
  | "asked"
  | "supposed"
  | "opined"
  | "recalled"
  | "quoted"
  | "hoped"
  | "negated"
  | "failed";

export interface Token {
  /** The lower-case word or phrase, or a stand-in such as `<team>` or `<money>`. */
  word: string;
  /** The title is sentence 0. */
  sentence: number;
  /** Within somebody's quoted words. */
  quoted: boolean;
  marks: Mark[];
  cue?: Cue;
  /** For a cue, how its clause means it. */
  mood?: Mood;
  party?: Party;
  fee?: Fee;
}

type Span = Pick<Token, "party" | "fee"> & { start: number; end: number };

const wordPattern =
  /'[st](?!\p{L})|(?:[cdjlmns]|qu)'|[\p{L}\d]+(?:-[\p{L}\d]+)*|\.{3}|[,:;|()¿?!.…]|(?<= )[-–—](?= )/giu;
const quotation = /[«“][^»”]*|"[^"]*"|(?<![\p{L}\d])['‘].+?'(?!\p{L})/gu;
/** Shorter quotations are the publisher's own emphasis: a 'dream' move. */
const LEAST_QUOTED_WORDS = 4;
const warnings: Mark[] = [
  "opinion",
  "recollection",
  "untrue",
  "unsettled",
  "failure",
  "renewal",
  "job",
];

/** The tagger takes a rare word for a name when it has a capital, and it may be the one that denies. */
function isOrdinaryWord(name: string, language: Language): boolean {
  const words = name.toLowerCase().split(" ").slice(0, 1);
  const cues = vocabularies[language].findCues(words);
  return (
    cues.some(({ meaning }) => meaning !== "maybe") ||
    markFinders[language](words).some(({ meaning }) => warnings.includes(meaning))
  );
}

function partySpans(article: ArticleText, tags: Tags): (Span & { field: ArticleField })[] {
  const spans = [
    ...tags.mentions.map((mention) => ({
      ...mention,
      kind: mention.national ? ("nation" as const) : mention.kind,
    })),
    ...(tags.otherNames ?? []).map((other) => ({ ...other, id: null, teamId: null })),
  ]
    .map((span) => ({ ...span, name: article[span.field].slice(span.start, span.end) }))
    .filter(({ kind, name }) => kind !== "name" || !isOrdinaryWord(name, article.language))
    // Full names first, so that a bare surname finds its bearer.
    .sort(
      (one, other) => Number(!one.id) - Number(!other.id) || other.name.length - one.name.length,
    );
  const parties: Party[] = [];
  return spans.map(({ kind, id, name, teamId, field, start, end }) => {
    let party = parties.find((known) => (id ? known.id === id : isShortFor(name, known.name)));
    if (!party) parties.push((party = { kind, id, name, teamId }));
    return { party, field, start, end };
  });
}

function tokensOfField(text: string, spans: Span[], firstSentence: number): Token[] {
  const quotations = [...text.matchAll(quotation)].filter(
    ([words]) => words.trim().split(/\s+/).length >= LEAST_QUOTED_WORDS,
  );
  const isQuoted = (at: number): boolean =>
    quotations.some(({ index, 0: words }) => at >= index && at < index + words.length);
  const tokens: Token[] = [];
  let sentence = firstSentence;
  let position = 0;
  const addWordsUpTo = (end: number): void => {
    for (const { 0: written, index } of text.slice(position, end).matchAll(wordPattern)) {
      const word = written.toLowerCase().replace(/[–—]/, "-").replace("...", "…");
      tokens.push({ word, sentence, quoted: isQuoted(position + index), marks: [] });
      if (firstSentence > 0 && /[?!.…]/.test(word) && tokens.at(-2)?.sentence === sentence)
        sentence++;
    }
  };
  for (const { start, end, party, fee } of spans.sort((one, other) => one.start - other.start)) {
    if (start < position || start >= text.length) continue;
    addWordsUpTo(start);
    const word = `<${party?.kind ?? "money"}>`;
    tokens.push({ word, sentence, quoted: isQuoted(start), marks: [], party, fee });
    position = end;
  }
  addWordsUpTo(text.length);
  return tokens;
}

/** Marks the words, and makes one token of each cue phrase. */
function withPhrases(tokens: Token[], language: Language): Token[] {
  const words = tokens.map(({ word }) => word);
  for (const { meaning, at, length } of markFinders[language](words)) {
    for (const token of tokens.slice(at, at + length)) token.marks.push(meaning);
  }
  for (const { meaning: cue, at, length } of vocabularies[language].findCues(words).reverse()) {
    const phrase = tokens.slice(at, at + length);
    const { sentence = 0, quoted = false } = phrase[0] ?? {};
    const word = words.slice(at, at + length).join(" ");
    // A phrase may reach over a name or a sum, as in "ends <player> pursuit".
    tokens.splice(
      at,
      length,
      { word, sentence, quoted, cue, marks: phrase.flatMap(({ marks }) => marks) },
      ...phrase.filter(({ party, fee }) => party ?? fee),
    );
  }
  return tokens;
}

/** The article as words, in which each name, sum of money and cue phrase is one token. */
export function tokenize(article: ArticleText, tags: Tags): Token[] {
  const { language } = article;
  const parties = partySpans(article, tags);
  return (["title", "text"] as const).flatMap((field, firstSentence) => {
    const text = article[field].slice(0, MAX_FIELD_LENGTH).replaceAll("’", "'");
    const spans = [
      ...findAmounts(text, language),
      ...parties.filter((span) => span.field === field),
    ];
    const tokens = tokensOfField(text, spans, firstSentence).filter(
      ({ word }) => !vocabularies[language].articles.includes(word),
    );
    return withPhrases(tokens, language);
  });
}

export function hasMark(token: Token | undefined, ...marks: Mark[]): boolean {
  return token?.marks.some((mark) => marks.includes(mark)) ?? false;
}

export function hasCue(token: Token | undefined, ...cues: Cue[]): boolean {
  return token?.cue !== undefined && cues.includes(token.cue);
}
