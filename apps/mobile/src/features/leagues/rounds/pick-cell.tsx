import type { RoundGrid } from "@football/domain/api/league-tables";
import type { Match } from "@football/domain/api/matches";
import { tierPoints } from "@football/domain/points";
import { Icon } from "@football/ui/icon";
import { Column } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { type Tone, tones } from "@football/ui/theme";
import Check from "lucide-react-native/icons/check";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { pickText } from "../../picks/pick-text";

export type Cell = RoundGrid["picks"][string][string] | undefined;

export const CELL_WIDTH = 54;

/** For a screen reader: "2–1, 3 points", "Picked, hidden until kickoff". */
export function cellWords(
  t: TFunction<["leagues", "predictions"]>,
  cell: Cell,
  match: Match,
): string {
  if (!cell) return t("predictions:state.none");
  if (cell === "hidden") return t("grid.hidden");
  if (match.status === "cancelled") return `${pickText(cell)}, ${t("predictions:state.void")}`;
  if (cell.points === null) return pickText(cell);
  const key = match.status === "finished" ? "predictions:points" : "predictions:asItStands";
  return `${pickText(cell)}, ${t(key, { count: cell.points })}`;
}

function toneOf(points: number | null): Tone {
  if (!points) return "neutral";
  return points === tierPoints.exact ? "success" : "info";
}

interface PickCellProps {
  cell: Cell;
  match: Match;
  label: string;
}

/** A pick over its points. Final points fill the cell, and provisional ones only outline it. */
export function PickCell({ cell, match, label }: PickCellProps): ReactNode {
  const pick = cell === "hidden" ? undefined : cell;
  const points = pick?.points ?? null;
  const { fill, text } = tones[toneOf(points)];
  const isFinal = match.status === "finished";
  return (
    <Column
      accessible
      role="img"
      aria-label={label}
      width={CELL_WIDTH - 6}
      minHeight={38}
      marginHorizontal={3}
      alignItems="center"
      justifyContent="center"
      borderRadius="$segment"
      borderWidth={1}
      borderColor={points && !isFinal ? "$live" : "transparent"}
      backgroundColor={points && isFinal ? `$${fill}` : undefined}
    >
      {cell === "hidden" && <Icon icon={Check} size={16} color="success" />}
      {!cell && <Text muted>·</Text>}
      {pick && (
        <Text
          variant="small"
          weight={points === 0 ? "regular" : "semibold"}
          muted={points === 0}
          textDecorationLine={match.status === "cancelled" ? "line-through" : "none"}
          numberOfLines={1}
          tabular
        >
          {pickText(pick)}
        </Text>
      )}
      {points ? (
        <Text variant="micro" weight="semibold" color={isFinal ? `$${text}` : "$live"} tabular>
          {`+${points}`}
        </Text>
      ) : null}
    </Column>
  );
}
