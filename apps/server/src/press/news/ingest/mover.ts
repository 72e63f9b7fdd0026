import { subjectOf } from "../../rumors/names";
import { readMove } from "../../rumors/reading/read-move";
import type { ArticleText, Tags } from "../../tagging/types";

/** The player whose move an article leads with, as the rumors know him in every language. */
export function moverOf(article: ArticleText, tags: Tags): string | null {
  const player = readMove(article, tags)?.player;
  return player ? subjectOf(player) : null;
}
