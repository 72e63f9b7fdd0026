import { type Pairing, pairingOf, pickFor } from "@football/domain/pairing";
import { type LockFacts, type PickWindow, pickWindow } from "@football/domain/pick-lock";
import { isSamePick } from "@football/domain/points";
import { ApiError } from "../../platform/http/api-error";
import type { PickRow } from "./tables";

const MAX_REVISIONS = 1000;

export interface PickSave {
  matchId: string;
  userId: string;
  homeGoals: number;
  awayGoals: number;
  baseRevision?: number | null;
  teams?: Pairing;
}

const closedWindows: Record<Exclude<PickWindow, "open">, [code: string, message: string]> = {
  locked: ["locked", "Picks for this match are locked."],
  awaiting_date: ["awaiting_date", "The match is postponed. Picks open with its new date."],
  cancelled: ["match_cancelled", "The match is cancelled."],
};

/** What a save leads to: a new revision, the latest one again for a retry, or a refusal. */
export function nextRevision(
  { baseRevision, teams, ...save }: PickSave,
  latest: PickRow | undefined,
  match: LockFacts & Pairing,
  now: number,
): PickRow | ApiError {
  const window = pickWindow(match, now, latest !== undefined);
  if (window !== "open") return new ApiError(409, ...closedWindows[window]);
  const pick = pickFor(match, { ...save, ...pairingOf(teams ?? match) });
  if (!pick) return new ApiError(409, "teams_changed", "Other teams play this match now.");

  const revision = latest?.revision ?? 0;
  if (baseRevision !== undefined && (baseRevision ?? 0) !== revision) {
    if (latest && isSamePick(pick, pickFor(match, latest))) return latest;
    return new ApiError(409, "stale_revision", `The pick is at revision ${revision} now.`);
  }
  if (revision >= MAX_REVISIONS) {
    return new ApiError(429, "too_many_edits", `A pick can be saved ${MAX_REVISIONS} times.`);
  }
  // Revisions stay in time order even when two servers' clocks disagree.
  const submittedAt = Math.max(now, latest?.submittedAt ?? 0);
  return { ...pick, revision: revision + 1, submittedAt, replacedAt: null };
}
