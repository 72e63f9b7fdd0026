import { useCompetitionTeams } from "@football/client/catalog";
import { competitionsFor, homeLeagues } from "@football/domain/competitions";
import { Chips } from "@football/ui/chips";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../components/query-view";
import { useLocale } from "../../i18n/use-locale";
import { useNames } from "../../i18n/use-names";
import { FollowGrid } from "./follow-grid";
import { teamTarget } from "./use-follows";

export function TeamsByCompetition({ onOpen }: { onOpen?: (teamId: string) => void }): ReactNode {
  const { t } = useTranslation(["onboarding", "common"]);
  const names = useNames();
  const locale = useLocale();
  const [competitionId, setCompetitionId] = useState<string>(homeLeagues[locale]);
  const teams = useCompetitionTeams(competitionId);

  const options = competitionsFor(locale).map(({ id }) => ({
    value: id,
    label: names.distinctCompetition(id),
  }));

  return (
    <>
      <Chips
        label={t("common:tabs.competitions")}
        options={options}
        value={competitionId}
        onChange={setCompetitionId}
      />
      <QueryView key={competitionId} query={teams}>
        {({ items }) => (
          <FollowGrid
            candidates={items.map((team) => ({
              target: teamTarget(team),
              onOpen: onOpen && (() => onOpen(team.id)),
            }))}
            empty={{ icon: CalendarClock, title: t("teams.none"), hint: t("teams.noneHint") }}
          />
        )}
      </QueryView>
    </>
  );
}
