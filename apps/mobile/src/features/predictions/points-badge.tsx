import type { Match } from "@football/domain/api/matches";
import { Badge } from "@football/ui/badge";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type AnyPick, standingLabel, standingOf, toneOf } from "../picks/pick-standing";

export function PointsBadge({ pick, match }: { pick: AnyPick; match: Match }): ReactNode {
  const { t } = useTranslation("predictions");
  const standing = standingOf(pick, match);
  const label = standingLabel(t, standing);
  return label === null ? null : <Badge label={label} tone={toneOf(standing)} />;
}
