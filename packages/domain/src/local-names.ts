import { countryKey, nameKey } from "./country-key";

/** Gives the text under a key of `names`, or the fallback. */
export type LookUpName = (key: string, fallback: string) => string;

/** Keys leave out the letters before a club's name, which the provider does not always send. */
function clubKey(name: string): string {
  return nameKey(name)
    .replace(/^(?:(?:1|fc|as|ac|sc|fk|vfb|fsv|red-bull)-)+/, "")
    .replace("munchen", "munich");
}

/** A team as the reader's language calls it: Séville, Nápoles, Alemanha. */
export function localTeamName(
  { name, national }: { name: string; national?: boolean },
  lookUp: LookUpName,
): string {
  if (national) return lookUp(`country.${countryKey(name)}`, name);
  const [, club = name, ageGroup = ""] = /^(.+)( U\d\d)$/.exec(name) ?? [];
  return lookUp(`club.${clubKey(club)}`, club) + ageGroup;
}
