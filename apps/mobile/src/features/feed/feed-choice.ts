import type { FeedChoice } from "@football/client/feed";
import type { NewsLanguages } from "@football/client/news";
import type { FeedFilter } from "@football/domain/feed-ranking";
import type { Language } from "@football/domain/languages";
import { selectFollowedIds } from "../../store/follows";
import type { AppState } from "../../store/store";

export function chooseLanguages(language: Language, added: Language[]): NewsLanguages {
  return { language, also: added.filter((other) => other !== language) };
}

/** The feed behind a chip. For a reader who follows nothing, All is what is trending. */
export function chooseFeed(
  chip: FeedFilter,
  languages: NewsLanguages,
  follows: AppState["follows"],
): FeedChoice {
  const teams = selectFollowedIds(follows, "team");
  const players = selectFollowedIds(follows, "player");
  const filter = chip === "all" && follows.items.length === 0 ? "trending" : chip;
  return { ...languages, filter, teams, players };
}
