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

/** "Anuar" is part of "Anuar Tuhami", and "H. Guillamon Sanmartin" holds "Hugo Guillamón". */
function overlaps(listed: string[], wanted: string[]): boolean {
  const [first = "", ...rest] = wanted;
  if (rest.length === 0) return first.length > 2 && listed.includes(first);
  return listed.length > 1 && listed[0]!.startsWith(first) && rest.includes(listed.at(-1)!);
}

/** For a team's own events, which now and then give a player another id or only part of his name. */
export function findTeamMate<Player extends Person>(
  team: readonly Player[],
  coach: Person | null,
  wanted: Person,
): Player | undefined {
  const named = { id: null, name: wanted.name };
  const found = findPlayer(team, wanted) ?? findPlayer(team, named);
  if (found || wanted.name === null) return found;
  const words = foldedWords(wanted.name);
  const fits = ({ name }: Person): boolean => overlaps(foldedWords(name ?? ""), words);
  const fitting = team.filter(fits);
  return fitting.length === 1 && !(coach && fits(coach)) ? fitting[0] : undefined;
}
