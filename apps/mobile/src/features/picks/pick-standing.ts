import type { Match } from "@football/domain/api/matches";
import type { Prediction } from "@football/domain/api/predictions";
import { countingScore, pointsFor, scoreOfPick } from "@football/domain/points";
import type { Tone } from "@football/ui/theme";
import type { TFunction } from "i18next";

export type AnyPick = Pick<Prediction, "homeGoals" | "awayGoals" | "points"> &
  Partial<Pick<Prediction, "state">>;

export type PickStanding =
  | { kind: "void" | "waiting" }
  | { kind: "provisional" | "final"; points: number };

/** What a pick is worth now: the server's points, or what the running score would give. */
export function standingOf(pick: AnyPick, match: Match): PickStanding {
  if (pick.state === "void" || match.status === "cancelled") return { kind: "void" };
  if (pick.points !== null) return { kind: "final", points: pick.points };
  const score = countingScore(match);
  if (!score) return { kind: "waiting" };
  return { kind: "provisional", points: pointsFor(scoreOfPick(pick), score) };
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
