import type { Match } from "@football/domain/api/matches";
import type { Prediction } from "@football/domain/api/predictions";
import { countingScore, pointsFor, scoreOfPick } from "@football/domain/points";
import type { Tone } from "@football/ui/theme";
import type { TFunction } from "i18next";

export type AnyPick = Pick<Prediction, "homeGoals" | "awayGoals"> &
  Partial<Pick<Prediction, "state" | "points">>;

export type PickStanding =
  | { kind: "void" | "waiting" }
  | { kind: "provisional" | "final"; points: number };

/** What a pick is worth now: the points on the fan's own receipt, or what the match's score gives. */
export function standingOf(pick: AnyPick, match: Match): PickStanding {
  if (pick.state === "void" || match.status === "cancelled") return { kind: "void" };
  if (pick.state === "scored") return { kind: "final", points: pick.points ?? 0 };
  const score = countingScore(match);
  if (!score) return { kind: "waiting" };
  const kind = match.status === "finished" ? "final" : "provisional";
  return { kind, points: pointsFor(scoreOfPick(pick), score) };
}

export function toneOf(standing: PickStanding): Tone {
  if (!("points" in standing) || standing.points === 0) return "neutral";
  return standing.kind === "final" ? "success" : "info";
}

/** A few characters for a badge, or null until there is a score to hold the pick against. */
export function standingLabel(t: TFunction<"predictions">, standing: PickStanding): string | null {
  if (!("points" in standing)) return standing.kind === "void" ? t("state.void") : null;
  const count = standing.points;
  return standing.kind === "final" ? t("pts", { count }) : t("ptsNow", { count });
}
