import type { Side } from "@football/domain/match-result";
import { byMinute, isGoal } from "../matches/events/event-order";
import type { TrackedEvent } from "../matches/events/identity";
import { announce, correct, type MatchMoment, staysGone } from "./announce";
import { type CountedGoal, findReplaced, unclaimedOf } from "./counted-goals";
import type { RaisedAlert } from "./tables";

const sides = ["home", "away"] as const;

/** The score as fans were last told it. */
export interface GoalTally {
  goals: Record<Side, CountedGoal[]>;
  /** Since when a side's score has been below its tally. */
  fellAt: Record<Side, number | null>;
  /** Numbers the alerts, so a goal that is reinstated alerts again. */
  counted: number;
}

function goalEvents({ match, events }: MatchMoment, side: Side): TrackedEvent[] {
  return events.filter((event) => isGoal(event) && event.teamId === match[`${side}TeamId`]);
}

/** The goals that fans were told of and that still stand. */
function toldScore(
  { goals }: GoalTally,
  { match }: MatchMoment,
): Pick<RaisedAlert, "homeScore" | "awayScore"> {
  return {
    homeScore: Math.min(goals.home.length, match.homeScore ?? 0),
    awayScore: Math.min(goals.away.length, match.awayScore ?? 0),
  };
}

function countNewGoals(tally: GoalTally, moment: MatchMoment): RaisedAlert[] {
  const { match } = moment;
  const fresh = sides.flatMap((side) => {
    const counted = tally.goals[side];
    const unclaimed = unclaimedOf(goalEvents(moment, side), counted);
    return Array.from({ length: (match[`${side}Score`] ?? 0) - counted.length }, (_, index) => {
      const event = unclaimed[index];
      const { minute, addedMinute } = event ?? match;
      return { side, minute, addedMinute, event };
    });
  });

  return fresh.sort(byMinute).map(({ side, minute, addedMinute, event }) => {
    const alertId = `goal-${++tally.counted}`;
    const goal = { minute, addedMinute, playerName: event?.playerName ?? null };
    tally.goals[side].push({ ...goal, alertId, eventId: event?.id ?? null });
    return announce("goal", match, {
      ...goal,
      ...toldScore(tally, moment),
      eventId: alertId,
      detail: event?.kind === "own_goal" ? "own_goal" : null,
      teamId: match[`${side}TeamId`],
    });
  });
}

/** The goals that a side's score has been without for long enough. Doubted ones go first. */
function findFallen(tally: GoalTally, side: Side, score: number, now: number): CountedGoal[] {
  const counted = tally.goals[side];
  const surplus = counted.length - score;
  const fellAt = surplus > 0 ? (tally.fellAt[side] ?? now) : null;
  const lasts = staysGone(fellAt, now);
  tally.fellAt[side] = lasts ? null : fellAt;
  const doubt = ({ isDoubted, eventId }: CountedGoal): number =>
    isDoubted ? 1 + Number(eventId !== null) : 0;
  return lasts ? counted.toSorted((a, b) => doubt(a) - doubt(b)).slice(-surplus) : [];
}

function takeBackGoals(tally: GoalTally, moment: MatchMoment, now: number): RaisedAlert[] {
  const { match } = moment;
  const lost = sides.flatMap((side) => {
    const score = match[`${side}Score`] ?? 0;
    const gone = [
      ...findReplaced(tally.goals[side], goalEvents(moment, side), score),
      ...findFallen(tally, side, score, now),
    ];
    tally.goals[side] = tally.goals[side].filter((goal) => !gone.includes(goal));
    return [...new Set(gone)].map((goal) => ({ ...goal, teamId: match[`${side}TeamId`] }));
  });
  return lost.map(({ alertId, minute, addedMinute, teamId, playerName }) =>
    correct(alertId, match, {
      ...toldScore(tally, moment),
      minute,
      addedMinute,
      teamId,
      playerName,
    }),
  );
}

/** A tally of the score as it stands, for a match whose earlier goals need no alert. */
export function startTally(moment: MatchMoment, counted = 0): GoalTally {
  const tally = { goals: { home: [], away: [] }, fellAt: { home: null, away: null }, counted };
  countNewGoals(tally, moment);
  return tally;
}

export function swapSides({ goals, fellAt, counted }: GoalTally): GoalTally {
  return {
    goals: { home: goals.away, away: goals.home },
    fellAt: { home: fellAt.away, away: fellAt.home },
    counted,
  };
}

/** Goal alerts follow the score, since the events may run ahead of it or behind. */
export function followScore(
  before: GoalTally,
  moment: MatchMoment,
  now: number,
): { tally: GoalTally; alerts: RaisedAlert[] } {
  const tally = structuredClone(before);
  const corrections = takeBackGoals(tally, moment, now);
  return { tally, alerts: [...corrections, ...countNewGoals(tally, moment)] };
}
