import { useStandings } from "@football/client/catalog";
import type { Standing } from "@football/domain/api/catalog";
import { SectionTitle } from "@football/ui/section-title";
import { Column } from "@football/ui/stack";
import { space } from "@football/ui/theme";
import { LongList } from "@football/ui/long-list";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../components/query-view";
import { useNames } from "../../i18n/use-names";
import { NoMatchData } from "../matches/no-match-data";
import { StandingsTable } from "./standings-table";

function Tables({ standings }: { standings: Standing[] }): ReactNode {
  const { t } = useTranslation("competitions");
  const names = useNames();
  const groups = [...new Set(standings.map(({ group }) => group))];
  return (
    <LongList
      items={groups}
      keyOf={(group) => group ?? ""}
      renderItem={(group) => (
        <Column gap="$sm" paddingTop="$sm" paddingBottom="$xs">
          {group !== null && groups.length > 1 && <SectionTitle title={names.group(group)} />}
          <StandingsTable rows={standings.filter((row) => row.group === group)} />
        </Column>
      )}
      rowHeight={260}
      empty={
        <NoMatchData
          icon={CalendarClock}
          title={t("notStarted.title")}
          hint={t("notStarted.hint")}
        />
      }
      inset={{ paddingHorizontal: space.md, paddingBottom: space.lg }}
    />
  );
}

export function Standings({ competitionId }: { competitionId: string }): ReactNode {
  return (
    <QueryView query={useStandings(competitionId)}>
      {({ items }) => <Tables standings={items} />}
    </QueryView>
  );
}
