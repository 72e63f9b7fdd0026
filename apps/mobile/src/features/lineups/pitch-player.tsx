import { type Box, MARKS_HEIGHT } from "@football/domain/pitch-geometry";
import { fitName } from "@football/domain/pitch-names";
import type { DrawnShirt } from "@football/domain/shirt-colours";
import { Pressable } from "@football/ui/pressable";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";
import { markColors } from "./glyphs";
import { CaptainMark, CardMark, ScoringMarks, StandingMark, SwapMark } from "./marks";
import { PlayerDisc } from "./player-disc";
import type { ShownPlayer } from "./sides";
import { usePlayerWords } from "./use-player-words";

/** How far marks may stand out from each side of the disc. */
const MARKS_REACH = 16;
const ROOM_FOR_TWO_MARKS = 66;

interface PitchPlayerProps {
  player: ShownPlayer;
  name: string;
  shirt: DrawnShirt;
  cell: Box;
  disc: number;
  onPress: () => void;
}

export function PitchPlayer(props: PitchPlayerProps): ReactNode {
  const { player, shirt, cell, disc, onPress } = props;
  const { onMinute, offMinute, goals, ownGoals, assists } = player;
  const words = usePlayerWords();
  const { lines, fontSize } = fitName(props.name, cell.width);
  const width = Math.min(cell.width, disc + 2 * MARKS_REACH);
  const tight = width < ROOM_FOR_TWO_MARKS;
  const side = Math.max(0, (width - disc) / 2 - 9);
  const middle = MARKS_HEIGHT + disc / 2 - 10;
  return (
    <Column role="listitem" position="absolute" left={cell.x} top={cell.y}>
      <Pressable
        aria-label={words.spoken(player)}
        width={cell.width}
        height={cell.height}
        alignItems="center"
        justifyContent="flex-start"
        borderRadius="$box"
        pressStyle={{ opacity: 0.8, scale: 0.94 }}
        onPress={onPress}
      >
        <Column width={width} paddingTop={MARKS_HEIGHT} paddingBottom={3} alignItems="center">
          <PlayerDisc player={player} shirt={shirt} size={disc} edge={markColors.onNavy} />
          <Row position="absolute" top={0} left={0}>
            <SwapMark player={player} tight={tight} />
          </Row>
          <Row
            position="absolute"
            top={player.rating == null ? 4 : 0}
            right={player.rating == null ? side + 3 : 0}
          >
            <StandingMark player={player} tight={tight && (offMinute ?? onMinute) != null} />
          </Row>
          <Row position="absolute" top={middle} left={side}>
            <CardMark player={player} />
          </Row>
          <Row position="absolute" top={middle} right={side}>
            {player.captain && <CaptainMark />}
            <ScoringMarks assists={assists} />
          </Row>
          <Row position="absolute" bottom={1} right={Math.max(0, side - 2)}>
            <ScoringMarks goals={goals} ownGoals={ownGoals} />
          </Row>
        </Column>
        {lines.map((line) => (
          <Text
            key={line}
            weight="semibold"
            color="$onNavy"
            fontSize={fontSize}
            lineHeight={12.5}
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
      </Pressable>
    </Column>
  );
}
