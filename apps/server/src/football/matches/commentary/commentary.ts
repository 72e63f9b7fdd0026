import type { MatchEvent } from "@football/domain/api/matches";
import type { Locale } from "@football/domain/languages";
import { byMinute, isShootOutKick } from "../events/event-order";
import type { TrackedEvent } from "../events/identity";
import type { Reading } from "../stat-readings";
import { eventLine, goalsAddUp } from "./event-lines";
import { statLines, summaryFor } from "./stat-lines";
import { type Period, periods, type StatusLine, statusLines } from "./status-lines";
import { createVoice, type DescribedMatch, type Voice } from "./voice";

/** Lines that a reader who wants the match in brief can do without. */
const minorEvents = new Set<TrackedEvent["kind"]>(["yellow", "sub"]);
const minorStatuses = new Set(["lineups", "secondHalf", "extraTime"]);

function periodAt(minute: number): Period {
  if (minute <= 45) return "firstHalf";
  return minute <= 90 ? "secondHalf" : "extraTime";
}

function periodOf(event: TrackedEvent): Period {
  // No period follows the shoot-out, so an event of unknown time comes after all the others.
  return isShootOutKick(event) || event.minute === null ? "shootOut" : periodAt(event.minute);
}

function typeOf({ kind }: TrackedEvent): MatchEvent["type"] {
  switch (kind) {
    case "missed_penalty":
    case "shoot_out_goal":
    case "shoot_out_miss":
    case "var":
      return "commentary";
    default:
      return kind;
  }
}

function fromEvent(matchId: string, event: TrackedEvent, text: string): MatchEvent {
  const { id, teamId, playerId, playerName, otherPlayerId, otherPlayerName } = event;
  // The provider files a shoot-out's kicks under minute 120, numbered as if in stoppage time.
  const { minute, addedMinute } = isShootOutKick(event) ? untimed : event;
  const people = { teamId, playerId, playerName, otherPlayerId, otherPlayerName };
  const keyMoment = !minorEvents.has(event.kind);
  return { id, matchId, type: typeOf(event), minute, addedMinute, ...people, text, keyMoment };
}

const untimed = { minute: null, addedMinute: null };

type Remark = Partial<MatchEvent> & { name: string; text: string };

function fromRemark(matchId: string, { name, ...remark }: Remark): MatchEvent {
  return {
    id: `${matchId}-${name}`,
    matchId,
    type: "commentary",
    ...untimed,
    teamId: null,
    playerId: null,
    playerName: null,
    otherPlayerId: null,
    otherPlayerName: null,
    ...remark,
  };
}

/** A status line, with the figures before it if it closes a half: newest first, they read under it. */
function fromStatus(
  voice: Voice,
  { name, minute, text }: StatusLine,
  readings: Reading[],
): MatchEvent[] {
  const summary = summaryFor(voice, name, readings);
  const figures: Remark[] = summary
    ? [
        {
          name: `${name}-summary`,
          text: summary,
          subject: "summary",
          keyMoment: name === "fullTime",
        },
      ]
    : [];
  const status = { name, minute, text, keyMoment: !minorStatuses.has(name) };
  return [...figures, status].map((remark) => fromRemark(voice.match.id, remark));
}

/** The events keep their order, and each other line goes before the first that is not earlier. */
function interleave(events: MatchEvent[], others: MatchEvent[]): MatchEvent[] {
  const waiting = [...others];
  const told = events.flatMap((event) => {
    const later = waiting.findIndex((line) => byMinute(line, event) > 0);
    return [...waiting.splice(0, later === -1 ? waiting.length : later), event];
  });
  return [...told, ...waiting];
}

/** The match as text, oldest line first. It says only what the provider's data says. */
export function writeCommentary(
  match: DescribedMatch,
  { events, readings }: { events: TrackedEvent[]; readings: Reading[] },
  locale: Locale,
): MatchEvent[] {
  const voice = createVoice(match, locale);
  const scoreIsKnown = goalsAddUp(voice, events);
  const played = events.map((event, index) => {
    const told = eventLine(voice, { event, soFar: events.slice(0, index + 1) }, scoreIsKnown);
    const timed = event.minute !== null || isShootOutKick(event);
    const text = timed ? told : `${told} ${voice.t("minuteUnknown")}`;
    return { period: periodOf(event), line: fromEvent(match.id, event, text) };
  });
  const lastMinute = Math.max(0, ...played.map(({ line }) => line.minute ?? 0));
  const statuses = statusLines(voice, lastMinute);
  const plays = statLines(voice, readings, events).map((line) => fromRemark(match.id, line));
  return [...periods, null].flatMap((period) => [
    ...statuses
      .filter(({ opens }) => opens === period)
      .flatMap((line) => fromStatus(voice, line, readings)),
    ...interleave(
      played.filter((entry) => entry.period === period).map(({ line }) => line),
      plays.filter(({ minute }) => periodAt(minute ?? 0) === period),
    ),
  ]);
}
