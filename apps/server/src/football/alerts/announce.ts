import { hasPassed, SECOND } from "@football/domain/time";
import type { TrackedEvent } from "../matches/events/identity";
import type { ReportedColumns } from "../matches/tables";
import type { RaisedAlert } from "./tables";

/** What is gone for less than this is the provider flickering. */
const CORRECTION_DELAY = 20 * SECOND;

export interface MatchMoment {
  match: ReportedColumns;
  /** The visible ones, in time order. */
  events: TrackedEvent[];
}

export function staysGone(since: number | null, now: number): boolean {
  return since !== null && hasPassed(CORRECTION_DELAY, since, now);
}

/** An alert about the match as it stands, unless `particulars` say otherwise. */
export function announce(
  type: RaisedAlert["type"],
  match: ReportedColumns,
  particulars: Partial<RaisedAlert> = {},
): RaisedAlert {
  return {
    eventId: type,
    type,
    detail: null,
    homeScore: match.homeScore ?? 0,
    awayScore: match.awayScore ?? 0,
    shootOut: null,
    minute: match.minute,
    addedMinute: match.addedMinute,
    teamId: null,
    playerName: null,
    correctedEventId: null,
    ...particulars,
  };
}

export function correct(
  alertId: string,
  match: ReportedColumns,
  particulars: Partial<RaisedAlert>,
): RaisedAlert {
  const ids = { eventId: `${alertId}-correction`, correctedEventId: alertId };
  return announce("correction", match, { ...particulars, ...ids });
}
