import { foldText } from "@football/domain/fold-text";
import { isSamePerson, type Person } from "../matches/events/people";

/** "Mikey Moore" and "M. Moore" both give "m moore". */
function initialAndSurname(name: string): string {
  const words = foldText(name).match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.length > 1 ? `${words[0]![0]} ${words.at(-1)}` : words.join("");
}

/**
 * The parts of one reply may spell a player differently or lack his id. Failing an id, a name
 * counts only if it fits a single player.
 */
export function findPlayer<Player extends Person>(
  players: readonly Player[],
  wanted: Person,
): Player | undefined {
  const same = players.filter((player) => isSamePerson(player, wanted));
  if (same.length > 0 || wanted.name === null) return same.length === 1 ? same[0] : undefined;
  const short = initialAndSurname(wanted.name);
  const alike = players.filter(({ name }) => name !== null && initialAndSurname(name) === short);
  return alike.length === 1 ? alike[0] : undefined;
}
