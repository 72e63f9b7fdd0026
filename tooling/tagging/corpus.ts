import { join } from "node:path";
import { languages } from "@football/domain/languages";
import type { TaggingCatalog } from "@football/server/press/tagging/types";
import { nameKey } from "@football/server/football/catalog/words";
import { readFeedArticles } from "./feed-articles";
import { readArticles, readCatalog, readLabels, type ArticleRow, type Labels } from "./material";

export const labelsFolder = new URL("../labels/", import.meta.url);

export interface Corpus {
  catalog: TaggingCatalog;
  /** Every article, with the labels that training may see. */
  all: ArticleRow[];
  /** Those outside the test split, and sharing no headline with it. */
  training: ArticleRow[];
}

/** The publisher's own filing: free labels, though less sure than ours. */
function sportFromSection({ otherSport, section }: ArticleRow): Partial<Labels> {
  if (otherSport) return { football: false };
  if (/fem[ie]ni|women/i.test(section ?? "")) return { football: true, women: true };
  const football = /^(sport\/)?football|^futebol\/futebol-(inter)?nacional|^equipe\//i.test(
    section ?? "",
  );
  return football ? { football } : {};
}

/** Reads a folder that holds `articles/<language>.jsonl`, `feeds` and `labelled/{catalog.json,dev.jsonl}`. */
export function readCorpus(folder: string): Corpus {
  const ours = readLabels(new URL("tagging-train.tsv", labelsFolder));
  const heldOut = readLabels(new URL("tagging-test.tsv", labelsFolder));
  const given = readArticles(join(folder, "labelled/dev.jsonl"));
  const givenIds = new Set(given.map(({ id }) => id));
  const others = languages
    .flatMap((language) => readArticles(join(folder, `articles/${language}.jsonl`)))
    .concat(readFeedArticles(join(folder, "feeds")))
    .filter(({ id }) => !givenIds.has(id))
    .map((row) => ({ ...row, ...sportFromSection(row), ...ours.get(row.id) }));
  const all = [...given, ...others];
  const heldOutTitles = new Set(
    all.filter(({ id }) => heldOut.has(id)).map(({ title }) => nameKey(title)),
  );
  return {
    catalog: readCatalog(join(folder, "labelled/catalog.json")),
    all,
    training: all.filter(({ title }) => !heldOutTitles.has(nameKey(title))),
  };
}
