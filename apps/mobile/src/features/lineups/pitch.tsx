import { formationRows } from "@football/domain/lineup-layout";
import { cellOf, type HalfPitch, halfPitchFor } from "@football/domain/pitch-geometry";
import { shortName } from "@football/domain/pitch-names";
import { Card } from "@football/ui/card";
import { Column } from "@football/ui/stack";
import { COLUMN_WIDTH, space } from "@football/ui/theme";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { useNames } from "../../i18n/use-names";
import { PitchPlayer } from "./pitch-player";
import { keyOf, type OpenPlayer, shirtOf, type Side } from "./sides";
import { TeamStrip } from "./team-strip";
import { Turf } from "./turf";

/** On a narrower screen the pitch takes some of the page's padding for its names. */
const NARROW_SCREEN = 360;
const CARD_BORDERS = 2;

const rowsOf = (side: Side): number[] => formationRows(side.eleven?.formation ?? null) ?? [];

function Half(props: { side: Side; half: HalfPitch; onOpen: OpenPlayer }): ReactNode {
  const { side, half, onOpen } = props;
  const { t } = useTranslation("lineups");
  const team = useNames().team(side.team);
  const players = side.eleven?.starters ?? [];
  const rows = rowsOf(side);
  return (
    <Column position="relative" height={half.height}>
      <Turf half={half} end={side.end} board={side.probable !== undefined} />
      {/* A screen reader meets the pitch as the team sheet, goalkeeper first. */}
      <Column
        role="list"
        aria-label={t(side.probable ? "probableOf" : "elevenOf", { team })}
        position="absolute"
        inset={0}
      >
        {players.map(
          (player) =>
            player.slot && (
              <PitchPlayer
                key={keyOf(player)}
                player={player}
                name={shortName(player.name, players)}
                shirt={shirtOf(player, side)}
                cell={cellOf(player.slot, rows, half, side.end)}
                disc={half.disc}
                onPress={() => onOpen(player, side)}
              />
            ),
        )}
      </Column>
    </Column>
  );
}

/** One team's half, or both teams facing each other. It spans a padded page. */
export function Pitch({ sides, onOpen }: { sides: Side[]; onOpen: OpenPlayer }): ReactNode {
  const screen = Math.min(useWindowDimensions().width, COLUMN_WIDTH);
  const width = screen - 2 * (screen < NARROW_SCREEN ? space.sm : space.lg);
  const half = halfPitchFor(width - CARD_BORDERS, sides.map(rowsOf));
  return (
    <Card flush testID="lineups-pitch" width={width} alignSelf="center" borderRadius="$feature">
      {sides.map((side, index) => (
        <Column key={side.team.id} flexDirection={index === 0 ? "column" : "column-reverse"}>
          <TeamStrip side={side} />
          <Half side={side} half={half} onOpen={onOpen} />
        </Column>
      ))}
    </Card>
  );
}
