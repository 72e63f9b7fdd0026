import { isInPlay } from "@football/domain/match-polling";
import { scoreText } from "@football/domain/score-text";
import { aggregateAt } from "@football/domain/ties";
import { scoreOf } from "../match-state";
import type { Voice } from "./voice";

/** The parts of a match, in order. Events fall between these lines. */
export const periods = ["before", "firstHalf", "secondHalf", "extraTime", "shootOut"] as const;
export type Period = (typeof periods)[number];

export interface StatusLine {
  name: string;
  /** The line opens this period; the last one of a match has none. */
  opens: Period | null;
  minute: number | null;
  text: string;
}

function withScore(
  voice: Voice,
  sentence: string,
  home: number | null,
  away: number | null,
): string {
  const score = scoreOf(home, away);
  return score ? `${sentence} ${voice.scoreline(score)}` : sentence;
}

function resultText(voice: Voice): string {
  const { t, match } = voice;
  const ending = match.detail === null ? t("status.fullTime") : t("status.finalWhistle");
  const result = withScore(voice, ending, match.homeScore, match.awayScore);
  const kicks = scoreOf(match.shootOutHomeScore, match.shootOutAwayScore);
  if (!kicks) {
    if (!match.tieWinnerId) return result;
    return `${result} ${t("tie.won", { winner: voice.who(null, match.tieWinnerId) })}`;
  }
  const winner = kicks.home > kicks.away ? voice.home : voice.away;
  const score = `${Math.max(kicks.home, kicks.away)}–${Math.min(kicks.home, kicks.away)}`;
  return `${result} ${t("status.wonOnPenalties", { winner, score })}`;
}

function firstLegText({ t, match, home, away }: Voice): string {
  const carried = aggregateAt(match, { home: 0, away: 0 });
  if (!carried) return "";
  const result = `${away} ${scoreText({ home: carried.away, away: carried.home })} ${home}`;
  return ` ${t("tie.firstLeg", { result })}`;
}

function closingLine(voice: Voice): StatusLine | null {
  const { t, match } = voice;
  const { status, detail } = match;
  if (status === "finished") {
    return { name: "fullTime", opens: null, minute: null, text: resultText(voice) };
  }
  const name =
    status === "postponed"
      ? status
      : detail === "suspended" || detail === "abandoned" || detail === "awarded"
        ? detail
        : status === "cancelled" && status;
  return name ? { name, opens: null, minute: null, text: t(`status.${name}`) } : null;
}

/** The lines for the changes of status that a match in this state must have been through. */
export function statusLines(voice: Voice, lastEventMinute: number): StatusLine[] {
  const { t, match, home, away } = voice;
  const { status, detail } = match;
  const minute = Math.max(match.minute ?? 0, isInPlay(match) ? 0 : lastEventMinute);
  const started = match.playSeenAt !== null && status !== "scheduled";
  const overrun = detail === "extra_time" || detail === "shoot_out";
  const resumed = overrun || status === "finished" || (status !== "halftime" && minute > 45);
  // Some competitions go straight to the shoot-out.
  const extraTime = overrun && (minute > 90 || (detail === "extra_time" && status !== "halftime"));

  const lines: StatusLine[] = [];
  const add = (name: string, opens: Period, at: number | null, text: string): void =>
    void lines.push({ name, opens, minute: at, text });
  if (match.lineupsOut === 1) add("lineups", "before", null, t("status.lineups"));
  if (started) {
    const text = t(match.venue ? "status.kickoffAt" : "status.kickoff", {
      home,
      away,
      venue: match.venue,
    });
    add("kickoff", "firstHalf", null, text + firstLegText(voice));
  }
  if (started && (resumed || status === "halftime")) {
    const text = resumed
      ? withScore(voice, t("status.halfTime"), match.halfTimeHomeScore, match.halfTimeAwayScore)
      : withScore(voice, t("status.halfTime"), match.homeScore, match.awayScore);
    add("halfTime", "secondHalf", 45, text);
  }
  if (started && resumed) add("secondHalf", "secondHalf", 46, t("status.secondHalf"));
  if (overrun) {
    const text = withScore(
      voice,
      t("status.ninety"),
      match.regularHomeScore,
      match.regularAwayScore,
    );
    add("ninety", "extraTime", 90, text);
  }
  if (extraTime) add("extraTime", "extraTime", 91, t("status.extraTime"));
  if (detail === "shoot_out") add("shootOut", "shootOut", null, t("status.shootOut"));
  const closing = closingLine(voice);
  return closing ? [...lines, closing] : lines;
}
