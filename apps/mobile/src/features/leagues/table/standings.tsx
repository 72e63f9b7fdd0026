import type { SeasonKey } from "@football/client/league-tables";
import type { LeagueRow, Member } from "@football/domain/api/league-tables";
import { Icon } from "@football/ui/icon";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import Trophy from "lucide-react-native/icons/trophy";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useProfile } from "../../accounts/use-profile";
import { Podium } from "../../leaderboard/podium";
import { MemberSheet } from "../member-sheet";
import { type LiveRow, liveRows } from "./live-rows";
import { StandingRow } from "./standing-row";

/** Further down than this, the user's row is also shown under the podium. */
const ROWS_IN_REACH = 10;

/** The podium and every member's row, which opens their record. */
export function Standings({ items, shown }: { items: LeagueRow[]; shown: SeasonKey }): ReactNode {
  const { t } = useTranslation("leagues");
  const ownId = useProfile()?.id;
  const [member, setMember] = useState<Member>();
  const rows = liveRows(items);
  const ranked = rows.filter(({ rank }) => rank !== null);
  const ownIndex = ranked.findIndex(({ userId }) => userId === ownId);
  const own = ranked[ownIndex];
  const rowOf = (row: LiveRow): ReactNode => (
    <StandingRow
      key={row.userId}
      row={row}
      ranked={ranked}
      own={row.userId === ownId}
      onPress={() => setMember(row)}
    />
  );
  return (
    <>
      <Column>
        {ranked.length > 0 ? (
          <Podium places={ranked} ownIndex={ownIndex} />
        ) : (
          <Text variant="small" muted centered paddingVertical="$md">
            {t("table.empty")}
          </Text>
        )}
        {own && ownIndex >= ROWS_IN_REACH && <Column paddingVertical="$sm">{rowOf(own)}</Column>}
        {rows.map(rowOf)}
      </Column>
      {rows.some(({ roundWins }) => roundWins > 0) && (
        <Row gap="$xs">
          <Icon icon={Trophy} size={13} color="warning" />
          <Text variant="caption" muted flex={1}>
            {t("table.legend")}
          </Text>
        </Row>
      )}
      {member && <MemberSheet member={member} shown={shown} onClose={() => setMember(undefined)} />}
    </>
  );
}
