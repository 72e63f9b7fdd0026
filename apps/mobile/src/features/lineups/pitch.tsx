import { formationRows } from "@football/domain/lineup-layout";
import {
  cellOf,
  type End,
  type HalfPitch,
  halfPitchFor,
  sidewaysHalfFor,
} from "@football/domain/pitch-geometry";
import { Card } from "@football/ui/card";
import { Column } from "@football/ui/stack";
import { COLUMN_WIDTH, space, WIDE_COLUMN_WIDTH } from "@football/ui/theme";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { useNames } from "../../i18n/use-names";
import { type Layer, layerFor } from "./layers";
import { PitchPlayer } from "./pitch-player";
import { keyOf, type OpenPlayer, type Side } from "./sides";
import { TeamStrip } from "./team-strip";
import { Turf } from "./turf";

/** On a narrower screen the pitch takes some of the page's padding for its names. */
const NARROW_SCREEN = 360;
const CARD_BORDERS = 2;

export const rowsOf = (side: Side): number[] => formationRows(side.eleven?.formation ?? null) ?? [];

interface HalfProps {
  side: Side;
  half: HalfPitch;
  end: End;
  layer: Layer;
  /** Names the eleven for a screen reader, if it is not the team's own or probable one. */
  label?: string;
  onOpen?: OpenPlayer;
}

export function Half({ side, half, end, layer, label, onOpen }: HalfProps): ReactNode {
  const { t } = useTranslation("lineups");
  const team = useNames().team(side.team);
  const rows = rowsOf(side);
  return (
    <Column position="relative" width={half.width} height={half.height}>
      <Turf half={half} end={end} board={!side.lineup} />
      {/* A screen reader meets the pitch as the team sheet, goalkeeper first. */}
      <Column
        role="list"
        aria-label={label ?? t(side.probable ? "probableOf" : "elevenOf", { team })}
        position="absolute"
        inset={0}
      >
        {side.eleven?.starters.map(
          (player) =>
            player.slot && (
              <PitchPlayer
                key={keyOf(player)}
                player={player}
                side={side}
                layer={layerFor(side, layer)}
                cell={cellOf(player.slot, rows, half, end)}
                disc={half.disc}
                onPress={() => onOpen?.(player, side)}
              />
            ),
        )}
      </Column>
    </Column>
  );
}

/** The width of a pitch that spans a padded page. */
export function usePitchWidth(column: number): number {
  const screen = Math.min(useWindowDimensions().width, column);
  return screen - 2 * (screen < NARROW_SCREEN ? space.sm : space.lg);
}

interface PitchProps {
  sides: Side[];
  layer: Layer;
  /** Lays the pitch on its side, in a column that the caller has widened. */
  sideways: boolean;
  action?: (side: Side) => ReactNode;
  onOpen: OpenPlayer;
}

/** One team's half, or both teams facing each other. */
export function Pitch({ sides, layer, sideways, action, onOpen }: PitchProps): ReactNode {
  const width = usePitchWidth(sideways ? WIDE_COLUMN_WIDTH : COLUMN_WIDTH);
  // Whatever the layer, so that the players hold still when it changes.
  const captioned = sides.some(({ probable }) => probable);
  const halfFor = sideways ? sidewaysHalfFor : halfPitchFor;
  const half = halfFor(width - CARD_BORDERS, sides.map(rowsOf), captioned);
  const [homeEnd, awayEnd] = sideways ? (["left", "right"] as const) : (["top", "bottom"] as const);
  return (
    <Card
      flush
      testID="lineups-pitch"
      flexDirection={sideways ? "row" : "column"}
      width={width}
      alignSelf="center"
      borderRadius="$feature"
    >
      {sides.map((side, index) => (
        <Column
          key={side.team.id}
          width={half.width}
          flexDirection={index === 0 || sideways ? "column" : "column-reverse"}
          justifyContent="space-between"
        >
          <TeamStrip side={side} action={action?.(side)} />
          <Half
            side={side}
            half={half}
            end={side.home ? homeEnd : awayEnd}
            layer={layer}
            onOpen={onOpen}
          />
        </Column>
      ))}
    </Card>
  );
}
