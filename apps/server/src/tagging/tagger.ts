import { foldText } from "@football/domain/fold-text";
import type { ArticleField, Mention, Tagger, TaggingCatalog } from "./types";

const transferWords = /\b(transfer|signs?|loan|bid|fichaje|traspaso|cesion|reforco|mercato)\b/;
const sentences = new Intl.Segmenter("en", { granularity: "sentence" });

function wordsOf(text: string): RegExpExecArray[] {
  return [...text.matchAll(/[\p{L}\p{N}]+/gu)];
}

function keyOf(words: RegExpExecArray[]): string {
  return words.map((word) => foldText(word[0])).join(" ");
}

/** The embedded AI step. Build a new one when the catalogue changes. */
export function createTagger(catalog: TaggingCatalog): Tagger {
  const names = new Map<string, Pick<Mention, "kind" | "id">>();
  for (const { id, name } of catalog.players)
    names.set(keyOf(wordsOf(name)), { kind: "player", id });
  for (const { id, name } of catalog.teams) names.set(keyOf(wordsOf(name)), { kind: "team", id });

  function mentionsIn(field: ArticleField, text: string): Mention[] {
    const words = wordsOf(text);
    return words.flatMap((first, index) => {
      for (let length = 4; length > 0; length--) {
        const last = words[index + length - 1];
        const entity = last && names.get(keyOf(words.slice(index, index + length)));
        if (entity)
          return { ...entity, field, start: first.index, end: last.index + last[0].length };
      }
      return [];
    });
  }

  return {
    tag({ title, text }) {
      const mentions = [...mentionsIn("title", title), ...mentionsIn("text", text)];
      const idsOf = (kind: Mention["kind"]): string[] => [
        ...new Set(mentions.filter((mention) => mention.kind === kind).map(({ id }) => id)),
      ];
      return {
        teamIds: idsOf("team"),
        playerIds: idsOf("player"),
        category: transferWords.test(foldText(`${title} ${text}`)) ? "transfer" : "news",
        football: true,
        women: false,
        summary: [...sentences.segment(text)]
          .slice(0, 2)
          .map(({ segment }) => segment)
          .join("")
          .trim(),
        mentions,
      };
    },
  };
}
