import { isInPlay } from "@football/domain/match-polling";
import { HOUR } from "@football/domain/time";
import { byMinute } from "../matches/events/event-order";
import type { TrackedEvent } from "../matches/events/identity";
import { isInPlayOrOver } from "../matches/match-state";
import type { ReportedColumns } from "../matches/tables";
import { followScore, type GoalTally, type MatchMoment, startTally } from "./goal-alerts";
import type { RaisedAlert } from "./tables";

/** What has been said about a match. It is stored with the match, so it survives a restart. */
export interface AlertMemory {
  tally: GoalTally;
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

function announce(type: RaisedAlert["type"], match: ReportedColumns): RaisedAlert {
  return {
    eventId: type,
    type,
    homeScore: match.homeScore ?? 0,
    awayScore: match.awayScore ?? 0,
    minute: match.minute,
    addedMinute: match.addedMinute,
    teamId: null,
    playerName: null,
    correctedEventId: null,
  };
}

function newRedCards({ before, after, memory }: MatchChange): RaisedAlert[] {
  if (!memory && before.match.playSeenAt !== null) return [];
  return after.events
    .filter(({ id, kind }) => kind === "red" && !before.events.some((known) => known.id === id))
    .map(({ id, minute, addedMinute, teamId, playerName }) => ({
      ...announce("red_card", after.match),
      eventId: id,
      minute,
      addedMinute,
      teamId,
      playerName,
    }));
}

function openingAlerts({ before, after: { match }, memory }: MatchChange): RaisedAlert[] {
  if (before.match.playSeenAt !== null) return [];
  if (isInPlay(match)) {
    const start = { ...match, homeScore: 0, awayScore: 0, minute: null, addedMinute: null };
    return [announce("kickoff", start)];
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

/** The alerts that one report on a known match raises, in the order that things happened. */
export function detectAlerts(
  change: MatchChange,
  now: number,
): { alerts: RaisedAlert[]; memory: AlertMemory } {
  const { before, after } = change;
  const { match } = after;
  const known = change.memory ?? {
    tally: startTally(momentOf(before)),
    fullTime: before.match.status === "finished",
  };
  if (!isInPlayOrOver(match) || match.homeScore === null) {
    return { alerts: openingAlerts(change), memory: known };
  }

  const ended = match.status === "finished";
  const fullTime = known.fullTime || ended;
  const afresh = (): GoalTally => startTally(momentOf(after), known.tally.counted);
  if (isHistory(change, now)) return { alerts: [], memory: { tally: afresh(), fullTime } };

  const soFar = restarted(change) ? afresh() : known.tally;
  const { tally, alerts: goals } = followScore(soFar, momentOf(after), now);
  const reds = newRedCards(change);
  return {
    alerts: [
      ...openingAlerts(change),
      ...(reds.length > 0 ? [...goals, ...reds].sort(byMinute) : goals),
      ...(ended && !known.fullTime ? [announce("full_time", match)] : []),
    ],
    memory: { tally, fullTime },
  };
}
