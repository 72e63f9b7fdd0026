import type { MatchEvent } from "@football/domain/api/matches";
import type { Locale } from "@football/domain/languages";
import { isShootOutKick } from "../events/event-order";
import type { TrackedEvent } from "../events/identity";
import { eventLine, goalsAddUp } from "./event-lines";
import { type Period, periods, type StatusLine, statusLines } from "./status-lines";
import { createVoice, type DescribedMatch } from "./voice";

function periodOf(event: TrackedEvent): Period {
  if (isShootOutKick(event)) return "shootOut";
  const minute = event.minute ?? 0;
  if (minute <= 45) return "firstHalf";
  return minute <= 90 ? "secondHalf" : "extraTime";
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
  return { id, matchId, type: typeOf(event), minute, addedMinute, ...people, text };
}

const untimed = { minute: null, addedMinute: null };

function fromStatus(matchId: string, { name, minute, text }: StatusLine): MatchEvent {
  return {
    id: `${matchId}-${name}`,
    matchId,
    type: "commentary",
    minute,
    addedMinute: null,
    teamId: null,
    playerId: null,
    playerName: null,
    otherPlayerId: null,
    otherPlayerName: null,
    text,
  };
}

/** The match as text, oldest line first. It says only what the provider's data says. */
export function writeCommentary(
  match: DescribedMatch,
  events: TrackedEvent[],
  locale: Locale,
): MatchEvent[] {
  const voice = createVoice(match, locale);
  const scoreIsKnown = goalsAddUp(voice, events);
  const played = events.map((event, index) => {
    const text = eventLine(voice, { event, soFar: events.slice(0, index + 1) }, scoreIsKnown);
    return { period: periodOf(event), line: fromEvent(match.id, event, text) };
  });
  const lastMinute = Math.max(0, ...played.map(({ line }) => line.minute ?? 0));
  const statuses = statusLines(voice, lastMinute);
  return [...periods, null].flatMap((period) => [
    ...statuses.filter(({ opens }) => opens === period).map((line) => fromStatus(match.id, line)),
    ...played.filter((entry) => entry.period === period).map(({ line }) => line),
  ]);
}
