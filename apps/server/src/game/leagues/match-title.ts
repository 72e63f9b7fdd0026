import type { Match, Score } from "@football/domain/api/matches";
import type { Locale } from "@football/domain/languages";
import { scoreText } from "@football/domain/score-text";
import { teamNameIn } from "../../football/catalog/local-names";

/** "Arsenal – Chelsea", or with a score "Arsenal 2–1 Chelsea". */
export function matchTitle(match: Match, locale: Locale, score: Score | null = null): string {
  const between = score ? scoreText(score) : "–";
  return `${teamNameIn(locale, match.homeTeam)} ${between} ${teamNameIn(locale, match.awayTeam)}`;
}
