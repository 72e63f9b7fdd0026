import { type Box, CAPTION_HEIGHT, MARKS_HEIGHT } from "@football/domain/pitch-geometry";
import { fitCaption, fitName, shortName, SMALLEST_SIZE } from "@football/domain/pitch-names";
import { Pressable } from "@football/ui/pressable";
import { spokenAs } from "@football/ui/spoken";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { markColors } from "./glyphs";
import { type Layer, LayerMark } from "./layers";
import { CaptainMark, CardMark, lastSwapOf, ScoringMarks, StandingMark, SwapMark } from "./marks";
import { PlayerDisc } from "./player-disc";
import { shirtOf, type ShownPlayer, type Side } from "./sides";
import { usePlayerWords } from "./use-player-words";

const ROOM_FOR_TWO_MARKS = 66;
const MARK_ROW = 16;

interface MarkPlaceProps {
  side: "left" | "right";
  top: number;
  /** From the cell's edge to where the marks would start. More marks than fit there grow inwards. */
  room: number;
  children: ReactNode;
}

function MarkPlace({ side, top, room, children }: MarkPlaceProps): ReactNode {
  return (
    <Row
      aria-hidden
      position="absolute"
      top={top}
      {...(side === "left" ? { left: 0, justifyContent: "flex-end" } : { right: 0 })}
      minWidth={room}
      height={MARK_ROW}
      gap={1}
    >
      {children}
    </Row>
  );
}

interface MarksProps {
  player: ShownPlayer;
  width: number;
  disc: number;
}

function MatchMarks({ player, width, disc }: MarksProps): ReactNode {
  const { goals, ownGoals, assists, yellowCards, redCard } = player;
  const swap = lastSwapOf(player);
  const tight = swap !== undefined && width < ROOM_FOR_TWO_MARKS + (swap.addedMinute ? 20 : 0);
  // A change in added time leaves no room beside it in a narrow place, so the rating moves down.
  const crowded = swap?.addedMinute != null && width < ROOM_FOR_TWO_MARKS;
  const beside = (width - disc) / 2;
  const middle = MARKS_HEIGHT + (disc - MARK_ROW) / 2;
  const standing = <StandingMark player={player} tight={tight} />;
  return (
    <>
      <MarkPlace side="left" top={1} room={beside + 13}>
        <SwapMark player={player} tight={tight} />
      </MarkPlace>
      <MarkPlace side="right" top={player.rating == null ? 4 : 1} room={beside + 12}>
        {!crowded && standing}
      </MarkPlace>
      <MarkPlace side="left" top={middle - 1} room={beside + 7}>
        <CardMark yellowCards={yellowCards} redCard={redCard} />
      </MarkPlace>
      <MarkPlace side="right" top={middle - 1} room={beside + 5}>
        {player.captain && !crowded && <CaptainMark />}
        <ScoringMarks assists={assists} />
        {crowded && standing}
      </MarkPlace>
      <MarkPlace side="right" top={MARKS_HEIGHT + disc - 13} room={beside + 10}>
        <ScoringMarks goals={goals} ownGoals={ownGoals} />
      </MarkPlace>
    </>
  );
}

function RivalCaption({ name, width }: { name: string; width: number }): ReactNode {
  const { t } = useTranslation("lineups");
  return (
    <Text
      color="$onNavyMuted"
      fontSize={SMALLEST_SIZE}
      lineHeight={CAPTION_HEIGHT}
      marginTop={-1}
      maxWidth={width}
      numberOfLines={1}
      allowFontScaling={false}
    >
      {fitCaption((short) => t("player.or", { name: short }), name, width)}
    </Text>
  );
}

interface PitchPlayerProps {
  player: ShownPlayer;
  side: Side;
  layer: Layer;
  cell: Box;
  disc: number;
  onPress: () => void;
}

export function PitchPlayer({
  player,
  side,
  layer,
  cell,
  disc,
  onPress,
}: PitchPlayerProps): ReactNode {
  const words = usePlayerWords();
  const teamMates = [
    ...(side.eleven?.starters ?? []),
    ...(side.probable?.reserves ?? side.lineup?.subs ?? []),
  ];
  const { lines, fontSize } = fitName(shortName(player.name, teamMates), cell.width);
  return (
    <Column role="listitem" position="absolute" left={cell.x} top={cell.y}>
      <Pressable
        {...spokenAs(words.spoken(player, side, layer))}
        width={cell.width}
        height={cell.height}
        alignItems="center"
        justifyContent="flex-start"
        borderRadius="$box"
        pressStyle={{ opacity: 0.8, scale: 0.94 }}
        onPress={onPress}
      >
        <Column paddingTop={MARKS_HEIGHT} paddingBottom={4}>
          <PlayerDisc
            player={player}
            shirt={shirtOf(player, side)}
            size={disc}
            edge={markColors.onNavy}
          />
        </Column>
        {layer === "match" ? (
          <MatchMarks player={player} width={cell.width} disc={disc} />
        ) : (
          <MarkPlace side="right" top={1} room={(cell.width - disc) / 2 + 14}>
            <LayerMark player={player} side={side} layer={layer} />
          </MarkPlace>
        )}
        {lines.map((line) => (
          <Text
            key={line}
            weight="semibold"
            color="$onNavy"
            fontSize={fontSize}
            lineHeight={16.5}
            marginTop={-4}
            maxWidth={cell.width}
            numberOfLines={1}
            allowFontScaling={false}
            textShadowColor="rgba(0,0,0,0.45)"
            textShadowOffset={{ width: 0, height: 1 }}
            textShadowRadius={2}
          >
            {line}
          </Text>
        ))}
        {layer === "chance" && player.rival && (
          <RivalCaption name={shortName(player.rival.name, teamMates)} width={cell.width} />
        )}
      </Pressable>
    </Column>
  );
}
