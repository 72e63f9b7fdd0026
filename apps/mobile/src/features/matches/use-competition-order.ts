import { useTeams } from "@football/client/catalog";
import { competitionsFor, type SupportedCompetition } from "@football/domain/competitions";
import { useDeviceLocales } from "../../device/region";
import { useLocale } from "../../i18n/use-locale";
import { useFollowedIds } from "../follows/use-follows";

/** All competitions, the fan's own first. */
export function useCompetitionOrder(): SupportedCompetition[] {
  const followed = useTeams(useFollowedIds("team")).data?.items ?? [];
  const region = useDeviceLocales()[0]?.regionCode ?? null;
  return competitionsFor(useLocale(), { followed, region });
}
