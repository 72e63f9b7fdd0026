import type { SeasonKey } from "@football/client/league-tables";
import type { Member, RoundGrid } from "@football/domain/api/league-tables";
import type { Match } from "@football/domain/api/matches";
import { groupBy } from "@football/domain/groups";
import { isInPlay } from "@football/domain/match-polling";
import { useWideColumn } from "@football/ui/centred-column";
import { Chips } from "@football/ui/chips";
import { Column, Row, type StackProps } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { space } from "@football/ui/theme";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions } from "react-native";
import { useNames } from "../../../i18n/use-names";
import { useProfile } from "../../accounts/use-profile";
import { MemberSheet } from "../member-sheet";
import { type LiveRow, liveRows } from "../table/live-rows";
import { MatchHead, MemberHead } from "./grid-heads";
import { CELL_WIDTH, cellWords, PickCell } from "./pick-cell";

const ROW_HEIGHT = 46;
const HEAD_HEIGHT = 66;
/** The matches are named again this often, so that a phone always has them in view. */
const ROWS_PER_HEAD = 10;
/** A longer round is shown a competition at a time. */
const MOST_COLUMNS = 20;
const WIDE_WINDOW = 768;

interface GridProps {
  grid: RoundGrid;
  matches: Match[];
  onMember: (member: Member) => void;
}

/** The members stand still at the left while the matches scroll, so both halves fix their heights. */
function Grid({ grid, matches, onMember }: GridProps): ReactNode {
  const { t } = useTranslation(["leagues", "predictions"]);
  const names = useNames();
  const ownId = useProfile()?.id;
  const { width: window, fontScale } = useWindowDimensions();
  const width = useWideColumn(window >= WIDE_WINDOW);
  const columns = useRef<ScrollView>(null);
  const rows = liveRows(grid.items);
  const line = {
    borderBottomWidth: 1,
    borderColor: "$divider",
    justifyContent: "space-around",
  } satisfies StackProps;

  const lines = (head: ReactNode, body: (row: LiveRow) => ReactNode): ReactNode =>
    rows.map((row, index) => (
      <Column key={row.userId}>
        {index % ROWS_PER_HEAD === 0 && (
          <Row {...line} height={HEAD_HEIGHT * fontScale} backgroundColor="$card">
            {head}
          </Row>
        )}
        <Row
          {...line}
          height={ROW_HEIGHT * fontScale}
          backgroundColor={row.userId === ownId ? "$highlight" : undefined}
        >
          {body(row)}
        </Row>
      </Column>
    ));
  const cellsOf = ({ userId, displayName }: LiveRow): ReactNode =>
    matches.map((match) => {
      const cell = grid.picks[userId]?.[match.id];
      const teams = `${names.team(match.homeTeam)} – ${names.team(match.awayTeam)}`;
      const label = `${displayName}, ${teams}: ${cellWords(t, cell, match)}`;
      return <PickCell key={match.id} cell={cell} match={match} label={label} />;
    });
  function showLiveMatch(): void {
    const x = Math.max(0, matches.findIndex(isInPlay) - 1) * CELL_WIDTH;
    columns.current?.scrollTo({ x, animated: false });
  }

  return (
    <Row testID="pick-grid" alignItems="flex-start" marginHorizontal={-space.lg}>
      <Column width={Math.min(width * 0.43, 240)} borderRightWidth={1} borderColor="$divider">
        {lines(
          <Text variant="micro" muted flex={1} paddingRight="$sm" textAlign="right">
            {t("grid.points")}
          </Text>,
          (row) => (
            <MemberHead row={row} onPress={() => onMember(row)} />
          ),
        )}
      </Column>
      <ScrollView
        ref={columns}
        horizontal
        snapToInterval={CELL_WIDTH}
        contentContainerStyle={{ flexGrow: 1 }}
        onLayout={showLiveMatch}
      >
        <Column flexGrow={1}>
          {lines(
            matches.map((match) => <MatchHead key={match.id} match={match} />),
            cellsOf,
          )}
        </Column>
      </ScrollView>
    </Row>
  );
}

/** A round's table, with each member's pick and points for each match. */
export function PickGrid({ grid, shown }: { grid: RoundGrid; shown: SeasonKey }): ReactNode {
  const { t } = useTranslation("leagues");
  const names = useNames();
  const [member, setMember] = useState<Member>();
  const [chosen, choose] = useState(grid.matches.find(isInPlay)?.competitionId);
  const parts = groupBy(grid.matches, ({ competitionId }) => competitionId);
  const isSplit = parts.size > 1 && grid.matches.length > MOST_COLUMNS;
  const partId = chosen && parts.has(chosen) ? chosen : (grid.matches[0]?.competitionId ?? "");
  const matches = (isSplit && parts.get(partId)) || grid.matches;
  return (
    <>
      {isSplit && (
        <Column marginHorizontal={-space.lg}>
          <Chips
            label={t("create.competitions")}
            options={[...parts.keys()].map((value) => ({
              value,
              label: names.distinctCompetition(value),
            }))}
            value={partId}
            onChange={choose}
          />
        </Column>
      )}
      <Grid key={isSplit ? partId : ""} grid={grid} matches={matches} onMember={setMember} />
      {matches.some(({ playSeen }) => !playSeen) && (
        <Text variant="caption" muted>
          {t("grid.legend")}
        </Text>
      )}
      {member && <MemberSheet member={member} shown={shown} onClose={() => setMember(undefined)} />}
    </>
  );
}
