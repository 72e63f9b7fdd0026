import { errorCode } from "@football/client/api-error";
import type { League } from "@football/domain/api/leagues";
import { MAX_LEAGUE_MEMBERS, MAX_LEAGUES_PER_USER } from "@football/domain/league-rules";
import { useTranslation } from "react-i18next";
import { useErrorMessage } from "../../components/use-error-message";
import { useNames } from "../../i18n/use-names";

/** Words for a refused change to a league; undefined without an error. */
export function useLeagueError(): (error: unknown) => string | undefined {
  const { t } = useTranslation("leagues");
  const errorMessage = useErrorMessage();
  return (error) => {
    if (!error) return undefined;
    switch (errorCode(error)) {
      case "unknown_invite":
        return t("error.unknownInvite");
      case "league_full":
        return t("error.full", { limit: MAX_LEAGUE_MEMBERS });
      case "too_many_leagues":
        return t("error.tooMany", { limit: MAX_LEAGUES_PER_USER });
      default:
        return errorMessage(error);
    }
  };
}

/** "Premier League · 8 members" */
export function useLeagueLine(): (league: Pick<League, "competitionId" | "memberCount">) => string {
  const { t } = useTranslation("leagues");
  const names = useNames();
  return ({ competitionId, memberCount }) => {
    const scope = competitionId ? names.distinctCompetition(competitionId) : t("allMatches");
    return `${scope} · ${t("members", { count: memberCount })}`;
  };
}
