import type { Match, Score } from "@football/domain/api/matches";
import type { Locale } from "@football/domain/languages";
import { scoreText } from "@football/domain/score-text";
import { aggregateAt } from "@football/domain/ties";
import type { TFunction } from "i18next";
import { translator } from "../../../platform/translate";
import { teamNameIn } from "../../catalog/local-names";
import type { MatchRow } from "../tables";

export type DescribedMatch = MatchRow &
  Pick<Match, "homeTeam" | "awayTeam" | "aggregate" | "tieWinnerId">;

/** The words for one match in one locale. */
export interface Voice {
  match: DescribedMatch;
  t: TFunction<"commentary">;
  locale: Locale;
  home: string;
  away: string;
  /** "Saka (Arsenal)", or whichever of the two is known. */
  who: (player: string | null, teamId: string | null) => string;
  /** "Arsenal 2–1 Chelsea.", and in a second leg the aggregate after it. */
  scoreline: (score: Score) => string;
}

export function createVoice(match: DescribedMatch, locale: Locale): Voice {
  const t = translator(locale, "commentary");
  const [home, away] = [teamNameIn(locale, match.homeTeam), teamNameIn(locale, match.awayTeam)];
  return {
    match,
    t,
    locale,
    home,
    away,
    who(player, teamId) {
      const team = teamId === null ? null : teamId === match.homeTeamId ? home : away;
      // In brackets, a club needs no article, which differs from club to club in most languages.
      return player && team ? `${player} (${team})` : (player ?? team ?? `${home}–${away}`);
    },
    scoreline(score) {
      const aggregate = aggregateAt(match, score);
      const ofTie = aggregate ? ` ${t("tie.aggregate", { score: scoreText(aggregate) })}` : "";
      return `${home} ${scoreText(score)} ${away}.${ofTie}`;
    },
  };
}
