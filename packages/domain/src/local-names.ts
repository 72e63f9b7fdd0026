import { countryKey, nameKey } from "./country-key";

/** Gives the text under a key of `names`, or the fallback. */
export type LookUpName = (key: string, fallback: string) => string;

/** A longer name is shortened for narrow rows. */
export const LONGEST_UNSHORTENED_NAME = 12;

/** The provider has spelled Bayern both ways. */
const clubKey = (name: string): string => nameKey(name).replace("munchen", "munich");

/** A team as the reader's language calls it: Séville, Nápoles, Alemanha. */
export function localTeamName(
  { name, national }: { name: string; national?: boolean },
  lookUp: LookUpName,
): string {
  if (national) return lookUp(`country.${countryKey(name)}`, name);
  const [, club = name, ageGroup = ""] = /^(.+)( U\d\d)$/.exec(name) ?? [];
  return lookUp(`club.${clubKey(club)}`, club) + ageGroup;
}

export function localShortName(
  team: { name: string; shortName: string; national?: boolean },
  lookUp: LookUpName,
): string {
  const name = localTeamName(team, lookUp);
  const fits = name.length <= Math.max(LONGEST_UNSHORTENED_NAME, team.shortName.length);
  if (team.national || (name !== team.name && fits)) return name;
  return localTeamName({ name: team.shortName }, lookUp);
}
