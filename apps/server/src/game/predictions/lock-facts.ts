import type { LockFacts } from "@football/domain/pick-lock";

export interface StoredLockFacts extends Omit<LockFacts, "playSeen"> {
  playSeenAt: number | null;
}

export const lockColumns = [
  "matches.status",
  "matches.detail",
  "matches.kickoff",
  "matches.playSeenAt",
] as const;

export function lockFactsOf({ status, detail, kickoff, playSeenAt }: StoredLockFacts): LockFacts {
  return { status, detail, kickoff, playSeen: playSeenAt !== null };
}
