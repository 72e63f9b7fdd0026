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
      case "owner_only":
        return t("error.ownerOnly");
      case "season_unplayed":
        return t("error.seasonUnplayed");
      case "already_nudged":
        return t("chase.used");
      default:
        return errorMessage(error);
    }
  };
}

/** "Ana, Ben and Cleo", or past the limit "Ana, Ben and 4 more". Hermes has no `Intl.ListFormat`. */
export function useNameList(): (names: string[], limit?: number) => string {
  const { t } = useTranslation("leagues");
  return (names, limit = 3) => {
    const shown = names.length > limit ? names.slice(0, limit - 1) : names.slice(0, -1);
    const rest = names.length - shown.length;
    const last = rest > 1 ? t("list.more", { count: rest }) : (names.at(-1) ?? "");
    return shown.length === 0 ? last : t("list.and", { first: shown.join(", "), last });
  };
}

export function useCompetitionsLine(): (ids: string[] | null, limit?: number) => string {
  const { t } = useTranslation("leagues");
  const names = useNames();
  const list = useNameList();
  // In a list, a country after a dot would read as one more item.
  const nameOf = (id: string): string => names.distinctCompetition(id).replace(/ · (.+)/, " ($1)");
  return (ids, limit) => (ids ? list(ids.map(nameOf), limit) : t("allMatches"));
}

/** "Premier League · 8 members" */
export function useLeagueLine(): (
  league: Pick<League, "competitionIds" | "memberCount">,
) => string {
  const { t } = useTranslation("leagues");
  const competitions = useCompetitionsLine();
  return ({ competitionIds, memberCount }) =>
    `${competitions(competitionIds)} · ${t("members", { count: memberCount })}`;
}
