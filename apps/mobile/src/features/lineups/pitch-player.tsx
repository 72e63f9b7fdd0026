import { type Box, MARKS_HEIGHT } from "@football/domain/pitch-geometry";
import { fitName } from "@football/domain/pitch-names";
import type { DrawnShirt } from "@football/domain/shirt-colours";
import { Pressable } from "@football/ui/pressable";
import { spokenAs } from "@football/ui/spoken";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";
import { markColors } from "./glyphs";
import { CaptainMark, CardMark, ScoringMarks, StandingMark, SwapMark } from "./marks";
import { PlayerDisc } from "./player-disc";
import type { ShownPlayer } from "./sides";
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
  const tight = cell.width < ROOM_FOR_TWO_MARKS && (offMinute ?? onMinute) != null;
  const beside = (cell.width - disc) / 2;
  const middle = MARKS_HEIGHT + (disc - MARK_ROW) / 2;
  return (
    <Column role="listitem" position="absolute" left={cell.x} top={cell.y}>
      <Pressable
        {...spokenAs(words.spoken(player))}
        width={cell.width}
        height={cell.height}
        alignItems="center"
        justifyContent="flex-start"
        borderRadius="$box"
        pressStyle={{ opacity: 0.8, scale: 0.94 }}
        onPress={onPress}
      >
        <Column paddingTop={MARKS_HEIGHT} paddingBottom={4}>
          <PlayerDisc player={player} shirt={shirt} size={disc} edge={markColors.onNavy} />
        </Column>
        <MarkPlace side="left" top={1} room={beside + 13}>
          <SwapMark player={player} tight={tight} />
        </MarkPlace>
        <MarkPlace side="right" top={player.rating == null ? 4 : 1} room={beside + 12}>
          <StandingMark player={player} tight={tight} />
        </MarkPlace>
        <MarkPlace side="left" top={middle - 1} room={beside + 7}>
          <CardMark player={player} />
        </MarkPlace>
        <MarkPlace side="right" top={middle - 1} room={beside + 5}>
          {player.captain && <CaptainMark />}
          <ScoringMarks assists={assists} />
        </MarkPlace>
        <MarkPlace side="right" top={MARKS_HEIGHT + disc - 13} room={beside + 10}>
          <ScoringMarks goals={goals} ownGoals={ownGoals} />
        </MarkPlace>
        {lines.map((line) => (
          <Text
            key={line}
            weight="semibold"
            color="$onNavy"
            fontSize={fontSize}
            lineHeight={15}
            marginTop={-2.5}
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
