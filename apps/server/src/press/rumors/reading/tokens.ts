import type { Fee } from "@football/domain/api/rumors";
import type { ArticleField } from "../../../football/catalog/words";
import type { ArticleText, Tags } from "../../tagging/types";
import type { Named } from "../move";
import { isShortFor } from "../names";
import { findAmounts } from "./amounts";
import { findCues, wordings } from "./cues";
import type { Cue } from "./wording/wording";

/** The lead move is stated early, and this bounds the work on a very long lead. */
const MAX_FIELD_LENGTH = 600;

/** Someone whom the article names, however often. `name` is a player or club not in the catalogue. */
export interface Party extends Named {
  kind: "team" | "nation" | "player" | "coach" | "name";
  /** A listed player's club in the catalogue. */
  teamId?: string | null;
}

export interface Token {
  /** The lower-case word or phrase, or a stand-in such as `<team>` or `<money>`. */
  word: string;
  /** The title is sentence 0. */
  sentence: number;
  cue?: Cue;
  party?: Party;
  fee?: Fee;
}

type Span = Pick<Token, "party" | "fee"> & { start: number; end: number };

const wordPattern =
  /'[st](?!\p{L})|(?:[cdjlmns]|qu)'|[\p{L}\d]+(?:-[\p{L}\d]+)*|[,:;|()?!.…]|(?<= )[-–](?= )/gu;

function wordsIn(text: string): string[] {
  return text.toLowerCase().replaceAll("’", "'").match(wordPattern) ?? [];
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
  const tokens: Token[] = [];
  let sentence = firstSentence;
  let position = 0;
  const addWordsUpTo = (end: number): void => {
    for (const word of wordsIn(text.slice(position, end))) {
      tokens.push({ word, sentence });
      if (firstSentence > 0 && /[?!.…]/.test(word) && tokens.at(-2)?.sentence === sentence)
        sentence++;
    }
  };
  for (const { start, end, party, fee } of spans.sort((one, other) => one.start - other.start)) {
    if (start < position || start >= text.length) continue;
    addWordsUpTo(start);
    tokens.push({ word: `<${party?.kind ?? "money"}>`, sentence, party, fee });
    position = end;
  }
  addWordsUpTo(text.length);
  return tokens;
}

/** The article as words, in which each name, sum of money and cue phrase is one token. */
export function tokenize(article: ArticleText, tags: Tags): Token[] {
  const { language } = article;
  const parties = partySpans(article, tags);
  return (["title", "text"] as const).flatMap((field, firstSentence) => {
    const text = article[field].slice(0, MAX_FIELD_LENGTH);
    const spans = [
      ...findAmounts(text, language),
      ...parties.filter((span) => span.field === field),
    ];
    const tokens = tokensOfField(text, spans, firstSentence).filter(
      ({ word }) => !wordings[language].articles.includes(word),
    );
    const words = tokens.map(({ word }) => word);
    for (const { cue, at, length } of findCues(words, language).reverse()) {
      const phrase = tokens.slice(at, at + length);
      const word = words.slice(at, at + length).join(" ");
      const sentence = phrase[0]?.sentence ?? firstSentence;
      // A phrase may reach over a name or a sum, as in "ends <player> pursuit".
      tokens.splice(
        at,
        length,
        { word, sentence, cue },
        ...phrase.filter(({ party, fee }) => party ?? fee),
      );
    }
    return tokens;
  });
}
