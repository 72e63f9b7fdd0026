import type { Match } from "@football/domain/api/matches";
import { bracketOf, type BracketRound } from "@football/domain/bracket";
import { useWideColumn } from "@football/ui/centred-column";
import { ScrollBody } from "@football/ui/screen";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { space } from "@football/ui/theme";
import { type ReactNode, useRef } from "react";
import { ScrollView } from "react-native";
import { useNames } from "../../i18n/use-names";
import { TieCard } from "./tie-card";

const ROUND_WIDTH = { least: 190, most: 320 };
const TIE_HEIGHT = 96;
const LINK_WIDTH = 8;

/** The line from a tie towards the next. Two that meet each draw half of the fork. */
function Link({ feeds, index }: { feeds: BracketRound["feeds"]; index: number }): ReactNode {
  const lower = feeds === 2 && index % 2 === 1;
  const fork = feeds === 2 ? 1 : 0;
  return (
    <Column width={LINK_WIDTH}>
      <Column
        flex={1}
        borderColor="$outline"
        borderRightWidth={lower ? fork : 0}
        borderBottomWidth={feeds ? 1 : 0}
      />
      <Column flex={1} borderColor="$outline" borderRightWidth={lower ? 0 : fork} />
    </Column>
  );
}

function RoundColumn({ round, ties, feeds, isFed }: BracketRound & { isFed: boolean }): ReactNode {
  return (
    <Column width={ROUND_WIDTH.least} maxWidth={ROUND_WIDTH.most} flexGrow={1}>
      <Text
        role="heading"
        aria-level={2}
        variant="label"
        centered
        marginHorizontal={LINK_WIDTH}
        numberOfLines={1}
      >
        {useNames().round(round.replace(/^.+ - /, ""))}
      </Text>
      {ties.map((legs, index) => (
        <Row
          key={legs[0].id}
          flexGrow={1}
          flexBasis={0}
          minHeight={TIE_HEIGHT}
          alignItems="stretch"
        >
          <Link feeds={isFed ? 1 : null} index={index} />
          <Column flex={1} flexBasis={0} justifyContent="center" paddingVertical="$xs">
            <TieCard legs={legs} />
          </Column>
          <Link feeds={feeds} index={index} />
        </Row>
      ))}
    </Column>
  );
}

/** The knockout rounds side by side. It opens on the latest that has been drawn. */
export function Bracket({ matches }: { matches: Match[] }): ReactNode {
  const rounds = bracketOf(matches);
  useWideColumn(rounds.length > 2);
  const scroller = useRef<ScrollView>(null);
  const placed = useRef(false);
  function showLatest(width: number): void {
    if (placed.current || width === 0) return;
    placed.current = true;
    scroller.current?.scrollToEnd({ animated: false });
  }
  return (
    <ScrollBody>
      <ScrollView
        ref={scroller}
        horizontal
        style={{ flexGrow: 0, marginHorizontal: -space.lg }}
        contentContainerStyle={{
          flexGrow: 1,
          justifyContent: "center",
          paddingHorizontal: space.xs,
        }}
        onContentSizeChange={showLatest}
      >
        {rounds.map((round, index) => (
          <RoundColumn key={round.round} {...round} isFed={Boolean(rounds[index - 1]?.feeds)} />
        ))}
      </ScrollView>
    </ScrollBody>
  );
}
