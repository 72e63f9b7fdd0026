import { foldText } from "@football/domain/fold-text";
import { LONGEST_UNSHORTENED_NAME } from "@football/domain/local-names";
import type { PlayerProfileReport } from "../../provider/reports";

/** Where dropping an affix would not give what fans call the club. */
const shortNames = new Map([
  ["Manchester United", "Man United"],
  ["Manchester City", "Man City"],
  ["Nottingham Forest", "Nott'm Forest"],
  ["Paris Saint Germain", "PSG"],
  ["Stade Brestois 29", "Brest"],
  ["Bayern München", "Bayern"],
  ["Bayern Munich", "Bayern"],
  ["Bayer Leverkusen", "Leverkusen"],
  ["Borussia Dortmund", "Dortmund"],
  ["Borussia Mönchengladbach", "Gladbach"],
  ["Borussia Monchengladbach", "Gladbach"],
  ["Eintracht Frankfurt", "Frankfurt"],
  ["Atletico Madrid", "Atlético"],
  ["Rayo Vallecano", "Rayo"],
  ["PSV Eindhoven", "PSV"],
  ["Union St. Gilloise", "Union SG"],
  ["Olympiakos Piraeus", "Olympiakos"],
  ["Shakhtar Donetsk", "Shakhtar"],
  ["Zenit Saint Petersburg", "Zenit"],
  ["Vasco DA Gama", "Vasco"],
]);

const prefixes = /^(?:(?:1\.|1899|A?FC|AC|AS|CA|CD|CF|FK|FSV|KV|RB|RC|SC|SV|TSG|Vf[BL]) )+/;
const suffix = / (?:A?FC|CF|FK|JK|KV|SK|\d+)$/;

/** A form of a club's name for narrow rows. The provider's code is no use: clubs share codes. */
export function shortTeamName(name: string): string {
  if (name.length <= LONGEST_UNSHORTENED_NAME) return name;
  return shortNames.get(name) ?? name.replace(prefixes, "").replace(suffix, "");
}

/** "M. Neuer" becomes "Manuel Neuer", while a name such as "Ederson" stays as he is known. */
export function displayName({ name, firstName }: PlayerProfileReport): string {
  const [, initial, surname] = /^(\p{L})\. (?:\p{L}\. )*(.+)$/u.exec(name) ?? [];
  if (!initial || !surname) return name;
  const given = firstName?.split(" ").find((word) => foldText(word).startsWith(foldText(initial)));
  return given ? `${given} ${surname}` : name;
}

export function fullName({ firstName, lastName }: PlayerProfileReport): string | null {
  return firstName && lastName ? `${firstName} ${lastName}` : null;
}
