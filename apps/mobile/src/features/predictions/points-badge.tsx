import type { Match } from "@football/domain/api/matches";
import type { Prediction } from "@football/domain/api/predictions";
import { countingScore, pointsFor, scoreOfPick } from "@football/domain/points";
import { Badge } from "@football/ui/badge";
import type { Tone } from "@football/ui/theme";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

type AnyPick = Pick<Prediction, "homeGoals" | "awayGoals" | "points"> &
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

/** Nothing, until there is a score to hold the pick against. */
export function PointsBadge({ pick, match }: { pick: AnyPick; match: Match }): ReactNode {
  const { t } = useTranslation("predictions");
  const standing = standingOf(pick, match);
  if (standing.kind === "void") return <Badge label={t("state.void")} />;
  if (!("points" in standing)) return null;
  const count = standing.points;
  const label = standing.kind === "final" ? t("pts", { count }) : t("ptsNow", { count });
  return <Badge label={label} tone={toneOf(standing)} />;
}
