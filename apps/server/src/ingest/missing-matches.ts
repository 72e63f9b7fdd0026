// What becomes of a match that the provider stops reporting, while it is otherwise healthy.
import { isInPlay } from "@football/domain/match-polling";
import { HOUR } from "@football/domain/time";
import type { Updateable } from "kysely";
import { isBeingReported, suspension } from "../football/matches/match-state";
import { readMatches } from "../football/matches/queries";
import type { MatchRow } from "../football/matches/tables";
import { differs } from "../platform/database/rows";
import type { Database, Tables } from "../platform/database/schema";
import type { MatchReport, Season } from "../provider/reports";
import { ProviderError } from "../provider/wire/envelope";

const LISTS_BEFORE_WITHDRAWAL = 3;
const LONGEST_MATCH = 3 * HOUR;

const withdrawn = {
  status: "cancelled",
  detail: null,
  suspendedAt: null,
  homeScore: null,
  awayScore: null,
} as const;

async function changeMatch(
  trx: Database,
  id: string,
  change: Updateable<Tables["matches"]>,
  now: number,
): Promise<void> {
  await trx
    .updateTable("matches")
    .set((eb) => ({ ...change, updatedAt: now, revision: eb("revision", "+", 1) }))
    .where("id", "=", id)
    .execute();
}

/** Any report of a match, in a list or not, shows that it still exists. */
export async function noteReported(trx: Database, matchIds: string[]): Promise<void> {
  await trx
    .updateTable("matches")
    .set({ missedLists: 0 })
    .where("id", "in", matchIds)
    .where("missedLists", ">", 0)
    .execute();
}

/**
 * Cancels the fixtures that several lists in a row have left out, and says whether there were any.
 * A result stands. A list that has lost most of its matches is a failure.
 */
export async function withdrawUnlisted(
  trx: Database,
  { competitionId, season }: Season,
  listedIds: ReadonlySet<string>,
  now: number,
): Promise<boolean> {
  const expected = await trx
    .selectFrom("matches")
    .select(["id", "providerId", "status", "updatedAt", "missedLists"])
    .where("competitionId", "=", competitionId)
    .where("season", "=", season)
    .where("missedLists", "<", LISTS_BEFORE_WITHDRAWAL)
    .orderBy("id")
    .execute();
  const missing = expected.filter(({ id, providerId }) => !listedIds.has(providerId ?? id));
  if (missing.length > expected.length / 2) {
    throw new ProviderError(
      "request",
      `The list has lost ${missing.length} of ${expected.length} matches.`,
    );
  }

  let changed = false;
  for (const match of missing) {
    if (match.status === "finished" || isBeingReported(match, now)) continue;
    const missedLists = match.missedLists + 1;
    await trx.updateTable("matches").set({ missedLists }).where("id", "=", match.id).execute();
    if (missedLists < LISTS_BEFORE_WITHDRAWAL || match.status === "cancelled") continue;
    await changeMatch(trx, match.id, withdrawn, now);
    changed = true;
  }
  return changed;
}

function isOverdue({ kickoff, playSeenAt }: MatchRow, now: number): boolean {
  return now - Math.max(kickoff, playSeenAt ?? 0) > LONGEST_MATCH;
}

/** The provider can repeat a match's last minute for ever, which does not end its suspension. */
export function isFrozen(stored: MatchRow, report: MatchReport, now: number): boolean {
  const { state, minute, score, kickoff } = report;
  const isStill =
    (minute ?? stored.minute) === stored.minute &&
    score?.home === stored.homeScore &&
    score.away === stored.awayScore;
  const claimsPlay = state !== null && isInPlay(state) && state.detail !== "suspended";
  const isSuspended = stored.detail === "suspended";
  return isSuspended && claimsPlay && isStill && isOverdue({ ...stored, kickoff }, now);
}

/**
 * Of matches that were just asked for, suspends those in play that have stood still for long and
 * went unanswered, or should be long over. Says whether there were any.
 */
export async function suspendSilent(
  trx: Database,
  { askedIds, answeredIds }: { askedIds: string[]; answeredIds: ReadonlySet<string> },
  now: number,
): Promise<boolean> {
  let changed = false;
  for (const match of await readMatches(trx, askedIds.toSorted())) {
    const isStill = isInPlay(match) && !isBeingReported(match, now);
    if (!isStill || (answeredIds.has(match.id) && !isOverdue(match, now))) continue;
    const state = suspension(match.suspendedAt ?? Math.min(match.updatedAt, now), now);
    if (!differs(state, match)) continue;
    await changeMatch(trx, match.id, state, now);
    changed = true;
  }
  return changed;
}
