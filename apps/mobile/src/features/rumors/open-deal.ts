import type { Deal } from "@football/domain/api/rumors";
import { openRumor, openSubject } from "../../navigation/links";

/** A deal opens its story if the press told one, or else its player if he is in the catalogue. */
export function dealOpener({ rumorId, player: { id } }: Deal): (() => void) | undefined {
  if (rumorId) return () => openRumor(rumorId);
  return id ? () => openSubject("player", id) : undefined;
}
