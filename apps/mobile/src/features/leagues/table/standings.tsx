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
import { liveRows } from "./live-rows";
import { StandingRow } from "./standing-row";

/** The podium and every member's row, which opens their record. */
export function Standings({ items, shown }: { items: LeagueRow[]; shown: SeasonKey }): ReactNode {
  const { t } = useTranslation("leagues");
  const ownId = useProfile()?.id;
  const [member, setMember] = useState<Member>();
  const rows = liveRows(items);
  const ranked = rows.filter(({ rank }) => rank !== null);
  return (
    <>
      <Column>
        {ranked.length > 0 ? (
          <Podium places={ranked} ownIndex={ranked.findIndex(({ userId }) => userId === ownId)} />
        ) : (
          <Text variant="small" muted centered paddingVertical="$md">
            {t("table.empty")}
          </Text>
        )}
        {rows.map((row) => (
          <StandingRow
            key={row.userId}
            row={row}
            ranked={ranked}
            own={row.userId === ownId}
            onPress={() => setMember(row)}
          />
        ))}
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
