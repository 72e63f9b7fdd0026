import type { MatchEvent, Score } from "@football/domain/api/matches";
import type { Side } from "@football/domain/match-result";
import { scoreText } from "@football/domain/score-text";
import { isGoal, isWithin } from "../events/event-order";
import type { TrackedEvent } from "../events/identity";
import { type Figures, figuresOf, type Reading, statsOf } from "../stat-readings";
import type { Voice } from "./voice";

/** A shot on target this near to its side's goal is taken to be that goal. */
const GOAL_MINUTES = 3;

const sides = ["home", "away"] as const;
const summarised = ["possession", "shots", "shotsOnTarget", "corners", "expectedGoals"] as const;

type Play = "saves" | "shotsOnTarget" | "shotsOffTarget" | "blockedShots" | "shots" | "corners";

export interface StatLine extends Pick<
  MatchEvent,
  "minute" | "addedMinute" | "teamId" | "subject" | "text"
> {
  name: string;
}

function summary(
  { t, locale }: Voice,
  span: "soFar" | "firstHalf" | "match",
  figures: Figures,
): string | undefined {
  const parts = summarised.flatMap((type) => {
    const figure = figures[type];
    if (!figure) return [];
    const digits = { minimumFractionDigits: type === "expectedGoals" ? 2 : 0 };
    const [home, away] = sides.map((side) => figure[side].toLocaleString(locale, digits));
    return t(`summary.${type}`, { home, away });
  });
  return parts.length > 0 ? t(`summary.${span}`, { figures: parts.join(" · ") }) : undefined;
}

/** The figures to go with a status line, if it is the break's or the end's and they are known. */
export function summaryFor(voice: Voice, name: string, readings: Reading[]): string | undefined {
  if (name === "fullTime") return summary(voice, "match", figuresOf(statsOf(voice.match)));
  if (name !== "halfTime") return undefined;
  const atBreak = readings.findLast(({ kind }) => kind === "break");
  return atBreak && summary(voice, "firstHalf", atBreak.figures);
}

/** The provider takes shots back, so no total is told that a later reading is below. */
function withoutWithdrawn(readings: Reading[], latest: Figures): Reading[] {
  const ceiling = { ...latest };
  return readings
    .toReversed()
    .map((reading) => {
      const figures: Figures = {};
      for (const type of Object.keys(reading.figures) as (keyof Figures)[]) {
        const [told, later] = [reading.figures[type], ceiling[type]];
        if (!told) continue;
        const least = (side: Side): number => Math.min(told[side], later?.[side] ?? Infinity);
        figures[type] = ceiling[type] = { home: least("home"), away: least("away") };
      }
      return { ...reading, figures };
    })
    .reverse();
}

/** What a side did between two readings, with each shot under its most telling kind. */
function playOf(side: Side, before: Figures, after: Figures, goals: number): Record<Play, number> {
  const rise = (type: Play, by: Side = side): number =>
    (after[type]?.[by] ?? 0) - (before[type]?.[by] ?? 0);
  const savesForced = rise("saves", side === "home" ? "away" : "home");
  const onTarget = Math.max(rise("shotsOnTarget"), savesForced + goals);
  return {
    shotsOnTarget: onTarget - savesForced - goals,
    shotsOffTarget: rise("shotsOffTarget"),
    blockedShots: rise("blockedShots"),
    shots: after.shotsOffTarget ? 0 : rise("shots") - onTarget - rise("blockedShots"),
    saves: rise("saves"),
    corners: rise("corners"),
  };
}

function stepLines(
  voice: Voice,
  before: Figures,
  reading: Reading,
  events: TrackedEvent[],
): StatLine[] {
  const { t, match } = voice;
  const { position, minute, addedMinute, figures } = reading;
  const count = (type: "shots" | "corners", score: Score | undefined): string =>
    score ? ` ${t(`count.${type}`, { score: scoreText(score) })}` : "";
  return sides.flatMap((side) => {
    const teamId = match[`${side}TeamId`];
    const goals = events.filter(
      (event) => isGoal(event) && event.teamId === teamId && isWithin(GOAL_MINUTES, event, reading),
    );
    const plays = Object.entries(playOf(side, before, figures, goals.length)) as [Play, number][];
    return plays
      .filter(([, times]) => times > 0)
      .map(([play, times]): StatLine => {
        const subject = play === "saves" ? "save" : play === "corners" ? "corner" : "shot";
        const tally = subject === "corner" ? "corners" : "shots";
        const text =
          t(`play.${play}`, { team: voice[side], count: times }) +
          (subject === "save" ? "" : count(tally, figures[tally]));
        return { name: `${position}-${side}-${play}`, minute, addedMinute, teamId, subject, text };
      });
  });
}

/** Shots, saves and corners, each at the minute at which the provider's totals rose. */
export function statLines(voice: Voice, stored: Reading[], events: TrackedEvent[]): StatLine[] {
  const readings = withoutWithdrawn(stored, figuresOf(statsOf(voice.match)));
  return readings.flatMap((reading, index): StatLine[] => {
    const { kind, position, minute, addedMinute, figures } = reading;
    if (kind === "step")
      return stepLines(voice, readings[index - 1]?.figures ?? {}, reading, events);
    const text = kind === "late" && summary(voice, "soFar", figures);
    if (!text) return [];
    return [
      { name: `${position}-soFar`, minute, addedMinute, teamId: null, subject: "summary", text },
    ];
  });
}
