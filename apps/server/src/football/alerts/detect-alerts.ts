import { isInPlay } from "@football/domain/match-polling";
import { pairingChange } from "@football/domain/pairing";
import { HOUR } from "@football/domain/time";
import { byMinute } from "../matches/events/event-order";
import type { TrackedEvent } from "../matches/events/identity";
import { isInPlayOrOver, scoreOf } from "../matches/match-state";
import type { ReportedColumns } from "../matches/tables";
import { announce, type MatchMoment } from "./announce";
import { followCards, type SendingsOff } from "./card-alerts";
import { followScore, type GoalTally, startTally, swapSides } from "./goal-alerts";
import type { RaisedAlert } from "./tables";

/** What has been said about a match. It is stored with the match, so it survives a restart. */
export interface AlertMemory {
  tally: GoalTally;
  sendingsOff?: SendingsOff;
  fullTime: boolean;
}

export interface MatchSnapshot {
  match: ReportedColumns & { lineupsOut: number; updatedAt: number };
  /** Hidden ones too. */
  events: TrackedEvent[];
}

interface MatchChange {
  before: MatchSnapshot;
  after: MatchSnapshot;
  /** Null until the first look at the match's details, which finds only what is old news. */
  memory: AlertMemory | null;
}

function momentOf({ match, events }: MatchSnapshot): MatchMoment {
  return { match, events: events.filter(({ hidden }) => !hidden) };
}

/** Those that are new, and those that were announced and may have been withdrawn since. */
function watchedCards({ before, after, memory }: MatchChange): TrackedEvent[] {
  if (!memory && before.match.playSeenAt !== null) return [];
  return after.events.filter(
    ({ id, kind }) =>
      kind === "red" &&
      (memory?.sendingsOff?.[id] !== undefined || !before.events.some((known) => known.id === id)),
  );
}

function finalWhistle(match: ReportedColumns): RaisedAlert {
  const { detail, shootOutHomeScore, shootOutAwayScore } = match;
  return announce("full_time", match, {
    detail: detail === "extra_time" || detail === "shoot_out" ? detail : null,
    shootOut: scoreOf(shootOutHomeScore, shootOutAwayScore),
  });
}

function openingAlerts({ before, after: { match }, memory }: MatchChange): RaisedAlert[] {
  if (before.match.playSeenAt !== null) return [];
  if (isInPlay(match)) {
    const start = { homeScore: 0, awayScore: 0, minute: null, addedMinute: null };
    return [announce("kickoff", match, start)];
  }
  const cameOut = memory && match.lineupsOut > before.match.lineupsOut;
  return cameOut && match.status === "scheduled" ? [announce("lineups", match)] : [];
}

/** A match that ended long ago: found after an outage, or corrected days later. */
function isHistory({ before, after: { match } }: MatchChange, now: number): boolean {
  const wasQuiet = now - before.match.updatedAt > HOUR;
  return match.status === "finished" && wasQuiet && now - match.kickoff > 6 * HOUR;
}

/** A match that is replayed from the start has lost no goal. */
function restarted({ before, after }: MatchChange): boolean {
  return before.match.homeScore === null && after.match.homeScore === 0 && !after.match.awayScore;
}

/** Goals stay with their teams when home and away are swapped. */
function recall({ before, after, memory }: MatchChange): AlertMemory {
  const known = memory ?? {
    tally: startTally(momentOf(before)),
    fullTime: before.match.status === "finished",
  };
  const isSwap = pairingChange(before.match, after.match) === "swapped";
  return isSwap ? { ...known, tally: swapSides(known.tally) } : known;
}

/** The alerts that one report on a known match raises, in the order that things happened. */
export function detectAlerts(
  change: MatchChange,
  now: number,
): { alerts: RaisedAlert[]; memory: AlertMemory } {
  const moment = momentOf(change.after);
  const { match } = moment;
  const known = recall(change);
  if (!isInPlayOrOver(match) || match.homeScore === null) {
    return { alerts: openingAlerts(change), memory: known };
  }

  const ended = match.status === "finished";
  const fullTime = known.fullTime || ended;
  const afresh = (): GoalTally => startTally(moment, known.tally.counted);
  if (isHistory(change, now)) return { alerts: [], memory: { tally: afresh(), fullTime } };

  const soFar = restarted(change) ? afresh() : known.tally;
  const goals = followScore(soFar, moment, now);
  const cards = followCards(known.sendingsOff ?? {}, watchedCards(change), moment, now);
  const incidents = [...goals.alerts, ...cards.alerts];
  const corrections = incidents.filter(({ type }) => type === "correction");
  const news = incidents.filter(({ type }) => type !== "correction");
  return {
    alerts: [
      ...openingAlerts(change),
      ...corrections,
      ...news.sort(byMinute),
      ...(ended && !known.fullTime ? [finalWhistle(match)] : []),
    ],
    memory: { tally: goals.tally, sendingsOff: cards.sendingsOff, fullTime },
  };
}
