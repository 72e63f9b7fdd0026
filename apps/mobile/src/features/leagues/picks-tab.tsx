import { useLeagueMatches } from "@football/client/leagues";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RoundHeading } from "../predictions/round/round-heading";
import { RoundList } from "../predictions/round/round-list";
import { useRoundEntries } from "../predictions/round/use-round-entries";
import type { LeagueTabProps } from "./league-view";

export function PicksTab({ league, header }: LeagueTabProps): ReactNode {
  const { t } = useTranslation("leagues");
  const entries = useRoundEntries(useLeagueMatches({ leagueId: league.id }));
  return (
    <RoundList
      entries={entries}
      header={header}
      heading={(items) => <RoundHeading title={t("toPick.title")} entries={items} />}
      emptyHint={t("toPick.emptyHint")}
    />
  );
}
