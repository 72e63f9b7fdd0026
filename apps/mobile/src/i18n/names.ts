// The provider names everything in English. A name that is not known here is shown as it came.
import type { Position } from "@football/domain/api/catalog";
import { supportedCompetitions } from "@football/domain/competitions";
import { countryKey, nameKey } from "@football/domain/country-key";
import { localShortName, localTeamName } from "@football/domain/local-names";
import type { TFunction } from "i18next";

export interface Names {
  competition: (competitionId: string) => string;
  competitionCountry: (competitionId: string) => string;
  /** For where the country has no place of its own: three countries have a Premier League. */
  distinctCompetition: (competitionId: string) => string;
  country: (name: string) => string;
  /** As the reader's language calls it. Every team on screen is named through these two. */
  team: (team: { name: string; national?: boolean }) => string;
  shortTeam: (team: { name: string; shortName: string; national: boolean }) => string;
  round: (round: string) => string;
  group: (group: string) => string;
  position: (position: Position) => string;
}

/** Stages that hold a number or a letter. */
const numberedStages = [
  [/^group (\w{1,2})$/i, "numbered.group"],
  [/^league ([a-d])$/i, "numbered.league"],
  [/^(\d)\w\w qualifying round$/i, "numbered.qualifyingRound"],
  [/^(\d)\w\w round$/i, "numbered.round"],
  [/^(\d)\w\w phase$/i, "numbered.phase"],
  [/^(\d+)$/, "numbered.matchday"],
] as const;

export function createNames(t: TFunction<"names">): Names {
  const lookUp = (key: string, fallback: string): string => t(key, { defaultValue: fallback });
  const supported = (id: string): { name: string; country: string } | undefined =>
    supportedCompetitions.find((each) => each.id === id);

  const country: Names["country"] = (name) => lookUp(`country.${countryKey(name)}`, name);

  const competition = (id: string): string =>
    lookUp(`competition.${id}`, supported(id)?.name ?? "");
  const competitionCountry = (id: string): string => country(supported(id)?.country ?? "World");
  const hasNamesake = (id: string): boolean =>
    supportedCompetitions.some((other) => other.id !== id && other.name === supported(id)?.name);

  function stage(name: string): string {
    for (const [pattern, key] of numberedStages) {
      const value = pattern.exec(name)?.[1];
      if (value) return t(key, { value });
    }
    return lookUp(`stage.${nameKey(name)}`, name);
  }

  return {
    country,
    competition,
    competitionCountry,
    distinctCompetition: (id) =>
      hasNamesake(id) ? `${competition(id)} · ${competitionCountry(id)}` : competition(id),
    team: (team) => localTeamName(team, lookUp),
    shortTeam: (team) => localShortName(team, lookUp),
    round: (round) =>
      round
        .replace(/^Regular Season - /i, "")
        .split(" - ")
        .map(stage)
        .join(" · "),
    // The competition's own name and the year, which often come first, add nothing.
    group: (group) =>
      group
        .split(/[,:] /)
        .filter((part, index, parts) => index === parts.length - 1 || !/\d{4}|^UEFA/.test(part))
        .map((part) => stage(part.replace(/ \d{4}$/, "")))
        .join(" · "),
    position: (position) => t(`position.${position}`),
  };
}
