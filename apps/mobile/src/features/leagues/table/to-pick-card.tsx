import { useLeagueMatches } from "@football/client/leagues";
import { Card } from "@football/ui/card";
import { Icon } from "@football/ui/icon";
import { ListRow } from "@football/ui/list-row";
import Target from "lucide-react-native/icons/target";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDeadline } from "../../predictions/round/use-deadline";
import { isUnpicked, useRoundEntries } from "../../predictions/round/use-round-entries";
import { showInLeague } from "../league-view";

export function ToPickCard({ leagueId }: { leagueId: string }): ReactNode {
  const { t } = useTranslation("leagues");
  const entries = useRoundEntries(useLeagueMatches({ leagueId })).data ?? [];
  const deadline = useDeadline(entries);
  const count = entries.filter(isUnpicked).length;
  if (count === 0) return null;
  return (
    <Card flush>
      <ListRow
        title={t("toPick.count", { count })}
        subtitle={deadline}
        leading={<Icon icon={Target} color="warning" />}
        onPress={() => showInLeague({ tab: "picks" })}
      />
    </Card>
  );
}
