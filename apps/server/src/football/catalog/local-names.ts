import { supportedCompetitions } from "@football/domain/competitions";
import type { Locale } from "@football/domain/languages";
import { localTeamName, type LookUpName } from "@football/domain/local-names";
import { translator } from "../../platform/translate";

function lookUpIn(locale: Locale): LookUpName {
  const t = translator(locale, "names");
  return (key, fallback) => t(key, { defaultValue: fallback });
}

export function teamNameIn(locale: Locale, team: { name: string; national?: boolean }): string {
  return localTeamName(team, lookUpIn(locale));
}

export function competitionNameIn(locale: Locale, competitionId: string): string {
  const name = supportedCompetitions.find(({ id }) => id === competitionId)?.name ?? "";
  return lookUpIn(locale)(`competition.${competitionId}`, name);
}
