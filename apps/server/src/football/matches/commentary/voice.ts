import type { TeamSummary } from "@football/domain/api/catalog";
import type { Score } from "@football/domain/api/matches";
import type { Locale } from "@football/domain/languages";
import { scoreText } from "@football/domain/score-text";
import type { TFunction } from "i18next";
import { translator } from "../../../platform/translate";
import { teamNameIn } from "../../catalog/local-names";
import type { MatchRow } from "../tables";

export type DescribedMatch = MatchRow & { homeTeam: TeamSummary; awayTeam: TeamSummary };

/** The words for one match in one locale. */
export interface Voice {
  match: DescribedMatch;
  t: TFunction<"commentary">;
  home: string;
  away: string;
  /** "Saka (Arsenal)", or whichever of the two is known. */
  who: (player: string | null, teamId: string | null) => string;
  /** "Arsenal 2–1 Chelsea" */
  scoreline: (score: Score) => string;
}

export function createVoice(match: DescribedMatch, locale: Locale): Voice {
  const t = translator(locale, "commentary");
  const [home, away] = [teamNameIn(locale, match.homeTeam), teamNameIn(locale, match.awayTeam)];
  return {
    match,
    t,
    home,
    away,
    who(player, teamId) {
      const team = teamId === null ? null : teamId === match.homeTeamId ? home : away;
      // In brackets, a club needs no article, which differs from club to club in most languages.
      return player && team ? `${player} (${team})` : (player ?? team ?? `${home}–${away}`);
    },
    scoreline: (score) => `${home} ${scoreText(score)} ${away}`,
  };
}
