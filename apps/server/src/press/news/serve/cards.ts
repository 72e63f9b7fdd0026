import type { Article } from "@football/domain/api/news";
import type { ArticleMove } from "@football/domain/api/rumors";
import type { Catalog } from "../../../football/catalog/catalog";
import { summaryOf } from "../../../football/catalog/teams";
import type { ArticleIndex } from "../ranking/article-index";
import type { IndexedArticle } from "./indexed-articles";
import { fieldsPiece, type Piece, pieceOf } from "./pieces";

/** A team or player as cards show it, if the catalogue has that id. */
type TagLookup = (id: string) => Piece | undefined;

export interface CardTags {
  teamTag: TagLookup;
  playerTag: TagLookup;
}

/** Everything that a card is drawn from. */
export interface CardSources extends CardTags {
  index: ArticleIndex<IndexedArticle>;
  moveOf: (articleId: string) => ArticleMove | null;
}

function createTagLookup<Entry>(
  entries: Map<string, Entry>,
  toTag: (entry: Entry) => Article["teams" | "players"][number],
): TagLookup {
  const tags = new Map<string, Piece>();
  return (id) => {
    const entry = tags.has(id) ? undefined : entries.get(id);
    if (entry) tags.set(id, pieceOf(toTag(entry)));
    return tags.get(id);
  };
}

export function createCardTags({ teams, players }: Catalog): CardTags {
  return {
    teamTag: createTagLookup(teams, summaryOf),
    playerTag: createTagLookup(players, ({ id, name, photoUrl }) => ({ id, name, photoUrl })),
  };
}

/** An `Article` without its braces. Its text and tags, which are most of it, are ready-made. */
export function cardFields(
  article: IndexedArticle,
  trendScore: number,
  { index, moveOf, teamTag, playerTag }: CardSources,
): Piece {
  const { id, language, category, storyId, text } = article;
  const teamIds = article.teamIds.filter(teamTag);
  const playerIds = article.playerIds.filter(playerTag);
  const publishers = new Set([article.publisher]);
  for (const { publisher } of index.story(storyId)) publishers.add(publisher);
  const facts = fieldsPiece({
    id,
    language,
    category,
    teamIds,
    playerIds,
    storyId,
    publisherCount: publishers.size,
    trendScore,
    move: moveOf(id),
    hidden: false,
  });
  const [teams, players] = [teamIds.map(teamTag).join(), playerIds.map(playerTag).join()];
  return `${facts},${text},"teams":[${teams}],"players":[${players}]`;
}
