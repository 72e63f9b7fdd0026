import { SECOND } from "@football/domain/time";
import { byMinute, isGoal } from "../matches/events/event-order";
import type { TrackedEvent } from "../matches/events/identity";
import type { ReportedColumns } from "../matches/tables";
import type { RaisedAlert } from "./tables";

/** A score that falls for less than this is the provider flickering. */
const CORRECTION_DELAY = 20 * SECOND;

const sides = ["home", "away"] as const;
type Side = (typeof sides)[number];

interface CountedGoal extends Pick<RaisedAlert, "minute" | "addedMinute" | "playerName"> {
  alertId: string;
  /** Null if the score rose before its event was reported. */
  eventId: string | null;
}

/** The score as fans were last told it. */
export interface GoalTally {
  goals: Record<Side, CountedGoal[]>;
  /** Since when a side's score has been below its tally. */
  fellAt: Record<Side, number | null>;
  /** Numbers the alerts, so a goal that is reinstated alerts again. */
  counted: number;
}

export interface MatchMoment {
  match: ReportedColumns;
  /** The visible ones, in time order. */
  events: TrackedEvent[];
}

function goalEvents({ match, events }: MatchMoment, side: Side): TrackedEvent[] {
  return events.filter((event) => isGoal(event) && event.teamId === match[`${side}TeamId`]);
}

function countNewGoals(tally: GoalTally, moment: MatchMoment): RaisedAlert[] {
  const { match } = moment;
  const score = { home: 0, away: 0 };
  const fresh = sides.flatMap((side) => {
    const counted = tally.goals[side];
    const current = match[`${side}Score`] ?? 0;
    score[side] = Math.min(counted.length, current);
    const events = goalEvents(moment, side);
    const unclaimed = events.filter(({ id }) => !counted.some(({ eventId }) => eventId === id));
    // The earliest of those belong to goals that were counted before they had an event.
    const latest = unclaimed.slice(counted.length - (events.length - unclaimed.length));
    return Array.from({ length: current - score[side] }, (_, index) => {
      const event = latest[index];
      const { minute, addedMinute } = event ?? match;
      return { side, minute, addedMinute, event };
    });
  });

  return fresh.sort(byMinute).map(({ side, minute, addedMinute, event }) => {
    const alertId = `goal-${++tally.counted}`;
    const goal = { minute, addedMinute, playerName: event?.playerName ?? null };
    tally.goals[side].push({ ...goal, alertId, eventId: event?.id ?? null });
    score[side] += 1;
    return {
      ...goal,
      eventId: alertId,
      type: "goal",
      homeScore: score.home,
      awayScore: score.away,
      teamId: match[`${side}TeamId`],
      correctedEventId: null,
    };
  });
}

function takeBackGoals(
  tally: GoalTally,
  moment: MatchMoment,
  side: Side,
  now: number,
): RaisedAlert[] {
  const { match } = moment;
  const counted = tally.goals[side];
  const surplus = counted.length - (match[`${side}Score`] ?? 0);
  const fellAt = surplus > 0 ? (tally.fellAt[side] ?? now) : null;
  const lasts = fellAt !== null && now - fellAt >= CORRECTION_DELAY;
  tally.fellAt[side] = lasts ? null : fellAt;
  if (!lasts) return [];

  const standing = new Set(goalEvents(moment, side).map(({ id }) => id));
  const isGone = ({ eventId }: CountedGoal): boolean => eventId !== null && !standing.has(eventId);
  const lost = counted.toSorted((a, b) => Number(isGone(a)) - Number(isGone(b))).slice(-surplus);
  tally.goals[side] = counted.filter((goal) => !lost.includes(goal));
  return lost.map(({ alertId, minute, addedMinute, playerName }) => ({
    eventId: `${alertId}-correction`,
    type: "correction",
    homeScore: match.homeScore ?? 0,
    awayScore: match.awayScore ?? 0,
    minute,
    addedMinute,
    teamId: match[`${side}TeamId`],
    playerName,
    correctedEventId: alertId,
  }));
}

/** A tally of the score as it stands, for a match whose earlier goals need no alert. */
export function startTally(moment: MatchMoment, counted = 0): GoalTally {
  const tally = { goals: { home: [], away: [] }, fellAt: { home: null, away: null }, counted };
  countNewGoals(tally, moment);
  return tally;
}

/** Goal alerts follow the score and never the events, which may run ahead of it or behind. */
export function followScore(
  before: GoalTally,
  moment: MatchMoment,
  now: number,
): { tally: GoalTally; alerts: RaisedAlert[] } {
  const tally = structuredClone(before);
  const corrections = sides.flatMap((side) => takeBackGoals(tally, moment, side, now));
  return { tally, alerts: [...corrections, ...countNewGoals(tally, moment)] };
}
