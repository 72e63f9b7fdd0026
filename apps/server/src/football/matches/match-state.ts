import type { MatchStatus, Score } from "@football/domain/api/matches";
import { isInPlay } from "@football/domain/match-polling";
import { HOUR, MINUTE } from "@football/domain/time";
import type { MatchReport, MatchState } from "../../provider/reports";
import { isGoal } from "./events/event-order";
import { beforePlay, inPlay, type Play } from "./start-of-play";
import type { ReportedColumns } from "./tables";

const LONGEST_SUSPENSION = 3 * HOUR;
const LONGEST_SILENCE = 20 * MINUTE;
const USUAL_DURATION = 2 * HOUR;

type Stored = ReportedColumns | undefined;
type Columns<Name extends keyof ReportedColumns> = Pick<ReportedColumns, Name>;

export const inPlayStatuses = ["live", "halftime"] as const satisfies MatchStatus[];

export function isInPlayOrOver(match: { status: MatchStatus }): boolean {
  return isInPlay(match) || match.status === "finished";
}

/** In play, and not gone silent for longer than a half-time break. */
export function isBeingReported(
  match: { status: MatchStatus; updatedAt: number },
  now: number,
): boolean {
  return isInPlay(match) && Math.abs(now - match.updatedAt) < LONGEST_SILENCE;
}

export function scoreOf(home: number | null, away: number | null): Score | null {
  return home === null || away === null ? null : { home, away };
}

/** A match that stays stopped for long is postponed. */
export function suspension(
  suspendedAt: number,
  now: number,
): Columns<"status" | "detail" | "suspendedAt"> {
  const lasts = now - suspendedAt >= LONGEST_SUSPENSION;
  return { status: lasts ? "postponed" : "live", detail: "suspended", suspendedAt };
}

function nextStatus(
  stored: Stored,
  report: MatchReport,
  now: number,
): Columns<"status" | "detail" | "suspendedAt"> {
  const { status, detail }: MatchState = report.state ??
    stored ?? { status: "scheduled", detail: null };
  if (detail !== "suspended") return { status, detail, suspendedAt: null };
  // If we did not see the match stop, it cannot have gone on for longer than a match lasts.
  const stoppedBy = stored && isInPlay(stored) ? now : report.kickoff + USUAL_DURATION;
  return suspension(stored?.suspendedAt ?? Math.min(now, stoppedBy), now);
}

function showsPlay({ state, score, minute, events }: MatchReport): boolean {
  if (state && isInPlayOrOver(state)) return true;
  // A walkover carries a score, and sometimes 90 minutes, that nobody played.
  if (state?.detail === "awarded") return false;
  const hasGoals = score !== null && score.home + score.away > 0;
  return hasGoals || (minute ?? 0) > 0 || (events ?? []).some(isGoal);
}

function nextPlay(stored: Stored, report: MatchReport, now: number): Play {
  const { playSeenAt = null, startedAt = null, plannedKickoffs = null } = stored ?? {};
  const next = showsPlay(report) ? inPlay : beforePlay;
  return next({ playSeenAt, startedAt, plannedKickoffs }, report, now);
}

function nextClock(
  stored: Stored,
  report: MatchReport,
  state: MatchState,
): Columns<"minute" | "addedMinute"> {
  const stopped = state.detail === "suspended" || state.detail === "abandoned" || !report.state;
  if (!stopped && !isInPlayOrOver(state)) return { minute: null, addedMinute: null };
  const { minute, addedMinute } = stopped && report.minute === null ? (stored ?? report) : report;
  return { minute, addedMinute };
}

/** A missing score keeps the stored one, unless the sides have changed. */
function nextScores(
  stored: Stored,
  report: MatchReport,
  state: MatchState,
): Columns<Extract<keyof ReportedColumns, `${string}Score`>> {
  const counts = isInPlayOrOver(state) || state.detail === "suspended";
  const running = counts || (state.detail === "abandoned" && showsPlay(report));
  const trusted = running && (report.state !== null || state.status !== "finished");
  const reported = trusted ? report : undefined;
  const kept = running && stored?.homeTeamId === report.homeTeam.id ? stored : undefined;
  // The 90-minute score is carried only within one phase, so a false full time leaves none behind.
  const samePhase = kept?.status === state.status && kept.detail === state.detail;
  const result = samePhase || (kept?.detail && state.detail) ? kept : undefined;
  const shootOut = state.detail === "shoot_out";
  return {
    homeScore: reported?.score?.home ?? kept?.homeScore ?? null,
    awayScore: reported?.score?.away ?? kept?.awayScore ?? null,
    halfTimeHomeScore: reported?.halfTimeScore?.home ?? kept?.halfTimeHomeScore ?? null,
    halfTimeAwayScore: reported?.halfTimeScore?.away ?? kept?.halfTimeAwayScore ?? null,
    regularHomeScore: reported?.regularScore?.home ?? result?.regularHomeScore ?? null,
    regularAwayScore: reported?.regularScore?.away ?? result?.regularAwayScore ?? null,
    shootOutHomeScore: shootOut ? (report.shootOut?.home ?? kept?.shootOutHomeScore ?? null) : null,
    shootOutAwayScore: shootOut ? (report.shootOut?.away ?? kept?.shootOutAwayScore ?? null) : null,
  };
}

/** The match after a report. Any change of status is accepted, and an unknown one keeps the last. */
export function nextMatchState(stored: Stored, report: MatchReport, now: number): ReportedColumns {
  const state = nextStatus(stored, report, now);
  return {
    id: report.id,
    competitionId: report.competitionId,
    season: report.season,
    round: report.round || (stored?.round ?? ""),
    homeTeamId: report.homeTeam.id,
    awayTeamId: report.awayTeam.id,
    kickoff: report.kickoff,
    venue: report.venue ?? stored?.venue ?? null,
    referee: report.referee ?? stored?.referee ?? null,
    ...state,
    ...nextClock(stored, report, state),
    ...nextScores(stored, report, state),
    ...nextPlay(stored, report, now),
  };
}
