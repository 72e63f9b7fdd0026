// The game's lock rests on these columns. Play is never forgotten, and its start only moves earlier.
import type { MatchReport } from "../../provider/reports";
import type { ReportedColumns } from "./tables";

const MOST_KICKOFFS_KEPT = 20;

export type Play = Pick<ReportedColumns, "playSeenAt" | "startedAt" | "plannedKickoffs">;

function plannedTimes({ plannedKickoffs }: Play): number[] {
  return plannedKickoffs?.split(",").map(Number) ?? [];
}

/** A firm time that has already passed when we first hear of it is no plan: it may be the real start. */
export function beforePlay(stored: Play, { kickoff, state }: MatchReport, now: number): Play {
  const planned = plannedTimes(stored);
  const isFirm = state?.status === "scheduled" && state.detail === null;
  if (planned.includes(kickoff) || (isFirm && kickoff <= now)) return stored;
  return { ...stored, plannedKickoffs: [...planned, kickoff].slice(-MOST_KICKOFFS_KEPT).join() };
}

/**
 * The provider nearly always gives the planned time as the start, even a stale one, and our own
 * clock may be wrong. So only a time that comes as news can take back a pick that we accepted.
 */
export function inPlay(stored: Play, report: MatchReport, now: number): Play {
  const planned = plannedTimes(stored);
  const news = [report.startedAt, report.kickoff].find(
    (time) => time !== null && !planned.includes(time),
  );
  return {
    ...stored,
    playSeenAt: stored.playSeenAt ?? now,
    startedAt: news ? Math.min(news, stored.startedAt ?? news) : stored.startedAt,
  };
}
