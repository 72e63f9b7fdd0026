import { foldedWords } from "@football/domain/fold-text";
import { isSamePerson, type Person } from "../matches/events/people";

/** "M. Moore" is like "Mikey Moore", and "Blesa Alex" like "Alex Blesa". */
function areAlike(a: string[], b: string[]): boolean {
  if (a.length < 2 || b.length < 2) return false;
  const abbreviated = a[0]!.startsWith(b[0]!) || b[0]!.startsWith(a[0]!);
  return (abbreviated && a.at(-1) === b.at(-1)) || a.toReversed().join() === b.join();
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
  const words = foldedWords(wanted.name);
  const alike = players.filter(
    ({ id, name }) =>
      (id === null || wanted.id === null) && areAlike(foldedWords(name ?? ""), words),
  );
  return alike.length === 1 ? alike[0] : undefined;
}
