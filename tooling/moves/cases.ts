import type { Scorer } from "@football/server/press/rumors/reading/choices";
import { readMove } from "@football/server/press/rumors/reading/read-move";
import { createTagger } from "@football/server/press/tagging/tagger";
import type { Tags } from "@football/server/press/tagging/types";
import { textOf } from "../tagging/material";
import type { LabelledArticle, Material } from "./labelled";
import { type MovePair, printedMove } from "./score";

export interface Case {
  article: LabelledArticle;
  tags: Tags;
}

export function casesOf({ catalog, articles }: Material): Case[] {
  const tagger = createTagger(catalog);
  return articles.map((article) => ({ article, tags: tagger.tag(textOf(article)) }));
}

export function readCase({ article, tags }: Case, scoreOf?: Scorer): MovePair {
  return { expected: article.move, printed: printedMove(readMove(textOf(article), tags, scoreOf)) };
}
