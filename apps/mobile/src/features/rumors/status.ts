import type { Rumor } from "@football/domain/api/rumors";
import type { RumorStage } from "@football/domain/rumor-stages";

export type MoveState = Pick<Rumor, "stage" | "confirmed"> &
  Partial<Pick<Rumor, "closed" | "stale" | "corroborated" | "claimedBy">>;
export type Status = RumorStage | "confirmed" | "closed" | "stale";

/** The one word for where a move stands. */
export function statusOf({ stage, confirmed, closed, stale }: MoveState): Status {
  if (confirmed) return "confirmed";
  if (closed) return "closed";
  return stale ? "stale" : stage;
}

/** A deal that rests on one publisher's word. */
export function isLoneClaim(move: MoveState): boolean {
  const status = statusOf(move);
  return !move.corroborated && (status === "agreed" || status === "official");
}
