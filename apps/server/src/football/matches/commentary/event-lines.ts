import type { Score } from "@football/domain/api/matches";
import { scoreText } from "@football/domain/score-text";
import type { CardReason, VarDecision } from "../../../provider/reports";
import { isGoal } from "../events/event-order";
import type { TrackedEvent } from "../events/identity";
import { isSamePerson, playerOf } from "../events/people";
import type { Voice } from "./voice";

/** An event with all that came before it. */
interface Moment {
  event: TrackedEvent;
  /** Includes the event itself. */
  soFar: TrackedEvent[];
}

/** Wordings alternate by the event's id, so a line reads the same at every poll. */
function wordingOf({ id }: TrackedEvent): "a" | "b" {
  return id.charCodeAt(id.length - 1) % 2 === 0 ? "a" : "b";
}

function tally({ match }: Voice, events: TrackedEvent[]): Score {
  const countFor = (id: string): number => events.filter(({ teamId }) => teamId === id).length;
  return { home: countFor(match.homeTeamId), away: countFor(match.awayTeamId) };
}

function effectOf(
  own: number,
  other: number,
): "opens" | "levels" | "leads" | "extends" | "replies" {
  if (own === other) return "levels";
  if (own < other) return "replies";
  if (own - other > 1) return "extends";
  return other === 0 ? "opens" : "leads";
}

function goalHeadline(voice: Voice, { event, soFar }: Moment, score: Score | null): string {
  const { t, match } = voice;
  const isHome = event.teamId === match.homeTeamId;
  const who = voice.who(event.playerName, event.teamId);
  if (event.kind === "own_goal") {
    const ownTeamId = event.teamId && (isHome ? match.awayTeamId : match.homeTeamId);
    if (!event.playerName) return t("goal.ownUnnamed");
    return t("goal.own", { who: voice.who(event.playerName, ownTeamId) });
  }
  if (!event.playerName) return t("goal.unnamed", { who });

  const scored = soFar.filter(
    (goal) =>
      isGoal(goal) && goal.kind !== "own_goal" && isSamePerson(playerOf(goal), playerOf(event)),
  ).length;
  if (scored === 3) return t("goal.hatTrick", { who });
  if (event.kind === "penalty_goal") return t(`goal.penalty.${wordingOf(event)}`, { who });
  if (!score) return t("goal.plain", { who });
  const effect = isHome ? effectOf(score.home, score.away) : effectOf(score.away, score.home);
  if (scored === 2 && effect === "extends") return t("goal.second", { who });
  return t(`goal.${effect}.${wordingOf(event)}`, { who });
}

function goalLine(voice: Voice, moment: Moment, scoreIsKnown: boolean): string {
  const { event, soFar } = moment;
  const score = scoreIsKnown ? tally(voice, soFar.filter(isGoal)) : null;
  const assister = event.kind === "goal" && event.otherPlayerName;
  return [
    goalHeadline(voice, moment, score),
    assister && voice.t(`goal.assist.${wordingOf(event)}`, { player: assister }),
    score && voice.scoreline(score),
  ]
    .filter(Boolean)
    .join(" ");
}

function cardLine({ t, who: name }: Voice, event: TrackedEvent, colour: "yellow" | "red"): string {
  const who = name(event.playerName, event.teamId);
  if (!event.playerName) return t(`${colour}.unnamed`, { who });
  if (event.note === "second_yellow") return t("red.secondYellow", { who });
  if (!event.note) return t(`${colour}.${wordingOf(event)}.plain`, { who });
  const reason = t(`reason.${event.note as CardReason}`);
  return t(`${colour}.${wordingOf(event)}.explained`, { who, reason });
}

function substitutionLine({ t, who }: Voice, event: TrackedEvent): string {
  const { playerName: off, otherPlayerName: on, teamId } = event;
  if (on && off) return t(`sub.${wordingOf(event)}`, { who: who(on, teamId), off });
  if (on) return t("sub.on", { who: who(on, teamId) });
  return t(off ? "sub.off" : "sub.unnamed", { who: who(off, teamId) });
}

/** `scoreIsKnown`: the goals listed add up to the score, so each can say where it left the match. */
export function eventLine(voice: Voice, moment: Moment, scoreIsKnown: boolean): string {
  const { event, soFar } = moment;
  const { t } = voice;
  const who = voice.who(event.playerName, event.teamId);
  switch (event.kind) {
    case "goal":
    case "own_goal":
    case "penalty_goal":
      return goalLine(voice, moment, scoreIsKnown);
    case "yellow":
    case "red":
      return cardLine(voice, event, event.kind);
    case "sub":
      return substitutionLine(voice, event);
    case "missed_penalty":
      return t("missedPenalty", { who });
    case "var":
      return t(`var.${(event.note ?? "review") as VarDecision}`, { who });
    case "shoot_out_goal":
    case "shoot_out_miss": {
      const scored = soFar.filter(({ kind }) => kind === "shoot_out_goal");
      const outcome = event.kind === "shoot_out_goal" ? "scored" : "missed";
      return t(`shootOut.${outcome}`, { who, score: scoreText(tally(voice, scored)) });
    }
  }
}

export function goalsAddUp(voice: Voice, events: TrackedEvent[]): boolean {
  const goals = events.filter(isGoal);
  // One of unknown time may have come before any of the others.
  if (goals.length > 1 && goals.some(({ minute }) => minute === null)) return false;
  const { home, away } = tally(voice, goals);
  return home === voice.match.homeScore && away === voice.match.awayScore;
}
