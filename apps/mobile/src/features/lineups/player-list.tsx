import { Pressable } from "@football/ui/pressable";
import { spokenAs } from "@football/ui/spoken";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { useColors } from "@football/ui/theme-provider";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { useNames } from "../../i18n/use-names";
import { type Layer, layerFor, LayerMark } from "./layers";
import { CaptainMark, CardMark, ScoringMarks, StandingMark } from "./marks";
import { PlayerDisc } from "./player-disc";
import { keyOf, type OpenPlayer, shirtOf, type ShownPlayer, type Side } from "./sides";
import { usePlayerWords } from "./use-player-words";

const ROOM_FOR_TWO_NAMES = 360;

interface PlayerListProps {
  label: string;
  players: ShownPlayer[];
  side: Side;
  layer: Layer;
  /** Smaller, and two to a line where they fit, for those of whom there is little to say. */
  compact?: boolean;
  onOpen: OpenPlayer;
}

export function PlayerList(props: PlayerListProps): ReactNode {
  const { label, players, side, compact, onOpen } = props;
  const layer = layerFor(side, props.layer);
  const words = usePlayerWords();
  const names = useNames();
  const { divider } = useColors();
  const { width, fontScale } = useWindowDimensions();
  const paired = compact && width / fontScale >= ROOM_FOR_TWO_NAMES;
  return (
    <Row role="list" aria-label={label} flexWrap="wrap" alignItems="stretch">
      {players.map((player) => {
        const { goals, ownGoals, assists, yellowCards, redCard, position } = player;
        const movements = words.movements(player);
        const roles = movements.length > 0 || !position ? movements : [names.position(position)];
        const captions = [...roles, ...(layer === "chance" ? words.rivalry(player) : [])];
        return (
          <Column key={keyOf(player)} role="listitem" width={paired ? "50%" : "100%"}>
            <Pressable
              {...spokenAs(words.spoken(player, side, layer))}
              flexGrow={1}
              flexDirection="row"
              alignItems="center"
              gap={compact ? "$sm" : 10}
              paddingLeft="$md"
              paddingRight={paired ? "$xs" : "$md"}
              paddingVertical="$sm"
              onPress={() => onOpen(player, side)}
            >
              <PlayerDisc
                player={player}
                shirt={shirtOf(player, side)}
                size={compact ? 30 : 36}
                edge={divider}
              />
              <Column flex={1}>
                <Text variant={compact ? "caption" : "label"} weight="semibold">
                  {player.name}
                </Text>
                {captions.map((caption) => (
                  <Text key={caption} variant={compact ? "micro" : "caption"} muted>
                    {caption}
                  </Text>
                ))}
              </Column>
              <Row aria-hidden gap="$xs">
                {layer === "match" ? (
                  <>
                    {player.captain && <CaptainMark />}
                    <ScoringMarks goals={goals} ownGoals={ownGoals} assists={assists} />
                    <CardMark yellowCards={yellowCards} redCard={redCard} />
                    <StandingMark player={player} />
                  </>
                ) : (
                  <LayerMark player={player} side={side} layer={layer} />
                )}
              </Row>
            </Pressable>
          </Column>
        );
      })}
    </Row>
  );
}
