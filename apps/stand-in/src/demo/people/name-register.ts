import type { Genesis } from "../dice";
import { cyclic, found, memoize } from "../lookup";
import { NAME_PARTS, type NameParts } from "./name-parts";

export interface Name {
  firstname: string;
  lastname: string;
  /** As the provider abbreviates it. */
  name: string;
}

const words = (text: string): string[] => text.split(/\s+/);

const partsOf = memoize((country: string) =>
  found(NAME_PARTS.find(({ countries }) => countries.split(/,\s+/).includes(country))),
);

/** Coaches and referees keep every tenth surname, so that a headline never confuses one with a player. */
type Trade = "player" | "official";
const tradeOf = (index: number): Trade => (index % 10 === 0 ? "official" : "player");

function* namesFrom(parts: NameParts, genesis: Genesis, trade: Trade): Generator<Name, never> {
  const { first, stems, endings } = parts;
  const dice = genesis.dice("names", stems);
  const firstnames = dice.shuffled(words(first));
  const surnames = dice
    .shuffled(words(stems).flatMap((stem) => words(endings).map((ending) => stem + ending)))
    .filter((_, index) => tradeOf(index) === trade);
  for (let lap = 0; ; lap += 1) {
    for (const [index, lastname] of surnames.entries()) {
      const firstname = cyclic(firstnames, index + lap);
      yield { firstname, lastname, name: `${firstname.charAt(0)}. ${lastname}` };
    }
  }
}

/** Hands out names that suit a country. No full name comes twice, and surnames as late as can be. */
export function openNameRegister(genesis: Genesis, trade: Trade): (country: string) => Name {
  const register = memoize((parts: NameParts) => namesFrom(parts, genesis, trade));
  return (country) => register(partsOf(country)).next().value;
}
