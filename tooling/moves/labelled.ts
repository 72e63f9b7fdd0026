import { readFileSync } from "node:fs";
import { join } from "node:path";
import { type Language, languages } from "@football/domain/languages";
import type { RumorStage } from "@football/domain/rumor-stages";
import type { ArticleText, Category } from "@football/server/tagging/types";

/** A move as labelled and as printed: catalogue ids, and a fee of 0 for a free move. */
export interface PrintedMove {
  player: string | null;
  from: string | null;
  to: string | null;
  stage: RumorStage | null;
  fee: { amount: number; currency: string | null } | null;
}

export type Role = "player" | "from" | "to";

export interface Label {
  id: string;
  category: Category;
  move: PrintedMove | null;
  /** Also of those whom the catalogue lacks, where `move` has null. */
  names?: Partial<Record<Role, string>>;
}

export interface LabelledArticle extends Label, ArticleText {}

interface ArticleRow {
  id: string;
  lang: Language;
  title: string;
  text: string;
}

function readLines<Row>(file: string | URL): Row[] {
  return readFileSync(file, "utf8")
    .split("\n")
    .flatMap((line) => (line.trim() ? (JSON.parse(line) as Row) : []));
}

/** Our labels hold no text, so they are joined with a folder of `<language>.jsonl` articles. */
export function readLabelled(set: "working" | "held-out", folder: string): LabelledArticle[] {
  const rows = languages.flatMap((language) => readLines<ArticleRow>(join(folder, `${language}.jsonl`)));
  const articles = new Map(rows.map((row) => [row.id, row]));
  return readLines<Label>(new URL(`../labels/moves-${set}.jsonl`, import.meta.url)).map((label) => {
    const article = articles.get(label.id);
    if (!article) throw new Error(`${folder} lacks the labelled article ${label.id}.`);
    return { ...label, title: article.title, text: article.text, language: article.lang };
  });
}
