import { Card } from "@football/ui/card";
import { Divider } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useNames } from "../../i18n/use-names";
import type { Layer } from "./layers";
import { Legend } from "./legend";
import { Pitch } from "./pitch";
import { PlayerList } from "./player-list";
import type { OpenPlayer, Side } from "./sides";
import { TeamStrip } from "./team-strip";

export const canDraw = (side: Side): boolean => side.eleven?.layout === "pitch";

interface ElevensProps {
  sides: Side[];
  asList: boolean;
  layer: Layer;
  /** Stands two drawn elevens side by side. */
  wide?: boolean;
  /** A button for each team's heading. */
  action?: (side: Side) => ReactNode;
  onOpen: OpenPlayer;
}

function ElevenList({ side, layer, action, onOpen }: ElevensProps & { side: Side }): ReactNode {
  const { t } = useTranslation("lineups");
  const team = useNames().team(side.team);
  const { lineup, probable, eleven } = side;
  return (
    <Card flush paddingBottom="$xs">
      <TeamStrip side={side} action={action?.(side)} />
      <Divider marginBottom="$xs" />
      <PlayerList
        label={t(probable ? "probableOf" : "elevenOf", { team })}
        players={eleven?.starters ?? []}
        side={side}
        layer={layer}
        onOpen={onOpen}
      />
      {lineup && lineup.layout !== "pitch" && (
        <Text variant="caption" muted paddingHorizontal="$md" paddingVertical="$sm">
          {lineup.layout === "incomplete"
            ? t("incompleteHint", { known: lineup.starters.length })
            : t("noPositionsHint")}
        </Text>
      )}
    </Card>
  );
}

/** Each team's eleven: on the pitch where its layout can be trusted, and otherwise as a list. */
export function Elevens(props: ElevensProps): ReactNode {
  const { sides, asList, layer, wide = false } = props;
  const shown = sides.filter(({ eleven }) => eleven);
  const drawn = asList ? [] : shown.filter(canDraw);
  return (
    <>
      {shown.map((side) => {
        if (!drawn.includes(side)) {
          return <ElevenList key={side.team.id} {...props} side={side} />;
        }
        return side === drawn[0] && <Pitch key="pitch" {...props} sides={drawn} sideways={wide} />;
      })}
      <Legend sides={shown} layer={layer} />
    </>
  );
}
