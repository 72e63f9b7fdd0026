import { join } from "node:path";
import { type Language, languages } from "@football/domain/languages";
import { filingOf } from "@football/server/press/tagging/filing";
import type { TaggingCatalog } from "@football/server/press/tagging/types";
import { nameKey } from "@football/server/football/catalog/words";
import { readFeedArticles } from "./feed-articles";
import {
  labelsIn,
  readArticles,
  readCatalog,
  readLabels,
  readTable,
  textOf,
  type ArticleRow,
  type Labels,
} from "./material";

export const labelsFolder = new URL("../labels/", import.meta.url);

export interface Corpus {
  catalog: TaggingCatalog;
  /** Every real article, with the labels that training may see. */
  all: ArticleRow[];
  /** Those outside the test split, and sharing no headline with it. */
  training: ArticleRow[];
  invented: ArticleRow[];
}

/** The publisher's own filing: free labels, though less sure than ours. */
function sportAsFiled(row: ArticleRow): Partial<Labels> {
  const filing = filingOf(textOf(row));
  if (row.otherSport || filing === "otherSport") return { football: false };
  if (filing === "women") return { football: true, women: true };
  const inClubSection = /^(equipe|internacional|times)\b/.test(row.section ?? "");
  return filing === "football" || inClubSection ? { football: true } : {};
}

/** Written for the kinds that the real articles hold too few of. */
function readInvented(): ArticleRow[] {
  const file = new URL("tagging-invented.tsv", labelsFolder);
  return readTable<"lang" | "sport" | "title" | "text">(file).map((row, index) => ({
    id: `invented-${index}`,
    lang: row.lang as Language,
    title: row.title,
    text: row.text,
    general: row.sport === "general",
    ...labelsIn(row),
  }));
}

/** Reads a folder that holds `articles/<language>.jsonl`, `feeds` and `labelled/{catalog.json,dev.jsonl}`. */
export function readCorpus(folder: string): Corpus {
  const ours = readLabels(new URL("tagging-train.tsv", labelsFolder));
  const given = readArticles(join(folder, "labelled/dev.jsonl"));
  const givenIds = new Set(given.map(({ id }) => id));
  const others = languages
    .flatMap((language) => readArticles(join(folder, `articles/${language}.jsonl`)))
    .concat(readFeedArticles(join(folder, "feeds")))
    .filter(({ id }) => !givenIds.has(id))
    .map((row) => ({ ...row, ...sportAsFiled(row), ...ours.get(row.id) }));
  const all = [...given, ...others];
  const titlesIn = (table: string): Set<string> => {
    const ids = readLabels(new URL(table, labelsFolder));
    return new Set(all.filter(({ id }) => ids.has(id)).map(({ title }) => nameKey(title)));
  };
  const [heldOut, sportHeldOut] = [
    titlesIn("tagging-test.tsv"),
    titlesIn("tagging-test-sport.tsv"),
  ];
  return {
    catalog: readCatalog(join(folder, "labelled/catalog.json")),
    all,
    training: all
      .filter(({ title }) => !heldOut.has(nameKey(title)))
      .map((row) => ({ ...row, sportHeldOut: sportHeldOut.has(nameKey(row.title)) })),
    invented: readInvented(),
  };
}
