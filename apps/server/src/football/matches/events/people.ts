import { foldText } from "@football/domain/fold-text";
import type { EventReport } from "../../../provider/reports";

export interface Person {
  id: string | null;
  name: string | null;
}

export function playerOf(event: EventReport): Person {
  return { id: event.playerId, name: event.playerName };
}

export function otherPlayerOf(event: EventReport): Person {
  return { id: event.otherPlayerId, name: event.otherPlayerName };
}

export function isKnown({ id, name }: Person): boolean {
  return id !== null || name !== null;
}

/** One id has several spellings, so names count only where an id is missing. */
export function isSamePerson(a: Person, b: Person): boolean {
  if (a.id !== null && b.id !== null) return a.id === b.id;
  return a.name !== null && b.name !== null && foldText(a.name) === foldText(b.name);
}
