import type { TeamSummary } from "@football/domain/api/catalog";
import type { LastLineup } from "@football/domain/api/lineups";
import { distinctKits } from "@football/domain/shirt-colours";
import { Button } from "@football/ui/button";
import { SectionTitle } from "@football/ui/section-title";
import { Column } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../i18n/use-format";
import { useNames } from "../../i18n/use-names";
import { openMatch } from "../../navigation/links";
import { Elevens } from "./elevens";
import { ClubRecord } from "./own-xi/club-record";
import { usePlayerSheet } from "./player-sheet";
import type { Side } from "./sides";
import { usePrefersList } from "./use-prefers-list";

export function LastEleven({ team, last }: { team: TeamSummary; last: LastLineup }): ReactNode {
  const { t } = useTranslation("lineups");
  const { lineup } = last;
  const opponent = useNames().team(last.opponent);
  const day = useFormat().day(last.kickoff);
  const kit = distinctKits(lineup.kit).home;
  const sides: Side[] = [{ team, home: false, kit, lineup, eleven: lineup }];
  const { open, sheet } = usePlayerSheet(sides);
  return (
    <Column gap="$md">
      <Column>
        <SectionTitle title={t("last.title")} />
        <Text variant="caption" muted>
          {t("last.against", { opponent, day })}
        </Text>
      </Column>
      <Elevens sides={sides} layer="match" asList={usePrefersList()} onOpen={open} />
      <ClubRecord teamId={team.id} />
      <Button
        variant="outline"
        role="link"
        label={t("last.open")}
        onPress={() => openMatch(lineup.matchId, "lineups")}
      />
      {sheet}
    </Column>
  );
}
