import type { Deal, Rumor } from "@football/domain/api/rumors";
import { Avatar, TeamBadge } from "@football/ui/avatar";
import { Button } from "@football/ui/button";
import { Card } from "@football/ui/card";
import { Pressable } from "@football/ui/pressable";
import { spokenAs } from "@football/ui/spoken";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../i18n/use-format";
import { openRumor } from "../../navigation/links";
import { dealOpener } from "./open-deal";
import { StageBadge } from "./stage-badge";
import type { MoveState } from "./status";
import { joinFacts, type Parties, useMoveWords } from "./use-move-words";

const FIRST_SHOWN = 4;

/** What the rows tell apart, since the screen around them already says the rest. */
type View = "suitors" | "ins" | "outs";

interface MoveRow {
  testID: string;
  move: Parties & MoveState;
  /** Beside the name. */
  aside: ReactNode;
  /** Lines below the name. */
  details: string[];
  onPress: (() => void) | undefined;
}

function RowView({
  row,
  view,
  divided,
}: {
  row: MoveRow;
  view: View;
  divided: boolean;
}): ReactNode {
  const { t } = useTranslation("rumors");
  const words = useMoveWords();
  const { testID, move, aside, details, onPress } = row;
  const { player, from, to } = move;
  const [Picture, lead] =
    view === "suitors" ? [TeamBadge, { ...to, name: words.club(to) }] : [Avatar, player];
  const otherClub = {
    suitors: null,
    ins: from && t("row.from", { club: words.club(from) }),
    outs: t("row.to", { club: words.club(to) }),
  }[view];
  const [first, ...rest] = details;
  const Frame = onPress ? Pressable : Row;
  return (
    <Frame
      testID={testID}
      {...spokenAs(joinFacts(words.sentence({ ...move, claimedBy: null }), ...details))}
      flexDirection="row"
      alignItems="center"
      gap="$md"
      padding="$md"
      borderTopWidth={divided ? 1 : 0}
      borderColor="$divider"
      {...(onPress && { onPress })}
    >
      <Picture name={lead.name} imageUrl={lead.imageUrl} size={36} />
      <Column flex={1} gap="$xxs">
        <Row columnGap="$sm" rowGap="$xxs" flexWrap="wrap" justifyContent="space-between">
          <Text variant="label" flexShrink={1}>
            {lead.name}
          </Text>
          {aside}
        </Row>
        {[joinFacts(otherClub, first), ...rest].filter(Boolean).map((line) => (
          <Text key={line} variant="caption" muted>
            {line}
          </Text>
        ))}
      </Column>
    </Frame>
  );
}

function MoveRows({ rows, view }: { rows: MoveRow[]; view: View }): ReactNode {
  const { t } = useTranslation("rumors");
  const [expanded, setExpanded] = useState(false);
  const shown = expanded ? rows : rows.slice(0, FIRST_SHOWN);
  return (
    <Card flush>
      {shown.map((row, index) => (
        <RowView key={row.testID} row={row} view={view} divided={index > 0} />
      ))}
      {shown.length < rows.length && (
        <Button
          variant="ghost"
          label={t("showAll", { total: rows.length })}
          onPress={() => setExpanded(true)}
        />
      )}
    </Card>
  );
}

export function RumorRows({ rumors, view }: { rumors: Rumor[]; view: View }): ReactNode {
  const format = useFormat();
  const words = useMoveWords();
  const rows = rumors.map((rumor) => ({
    testID: `rumor-row-${rumor.id}`,
    move: rumor,
    aside: <StageBadge move={rumor} />,
    details: [
      joinFacts(words.kind(rumor.kind), words.fees(rumor.fees)),
      joinFacts(words.sources(rumor), format.timeAgo(rumor.updatedAt)),
    ],
    onPress: () => openRumor(rumor.id),
  }));
  return <MoveRows rows={rows} view={view} />;
}

export function DealRows({ deals, view }: { deals: Deal[]; view: View }): ReactNode {
  const words = useMoveWords();
  const rows = deals.map((deal) => ({
    testID: `deal-row-${deal.id}`,
    move: { ...deal, stage: "official" as const, confirmed: true },
    aside: null,
    details: [words.terms(deal), words.day(deal.date)],
    onPress: dealOpener(deal),
  }));
  return <MoveRows rows={rows} view={view} />;
}
