import type { Standing } from "@football/domain/api/catalog";
import { groupBy } from "@football/domain/groups";
import { Chips } from "@football/ui/chips";
import { LongList } from "@football/ui/long-list";
import { SectionTitle } from "@football/ui/section-title";
import { Column } from "@football/ui/stack";
import { space } from "@football/ui/theme";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useNames } from "../../i18n/use-names";
import { useFollowedIds } from "../follows/use-follows";
import { NoMatchData } from "../matches/no-match-data";
import { StandingsTable } from "./standings-table";
import { hasView, type TableView, tableViews } from "./table-columns";

interface StandingsProps {
  standings: Standing[];
  hasResults: boolean | undefined;
  onShowResults: () => void;
}

export function Standings({ standings, hasResults, onShowResults }: StandingsProps): ReactNode {
  const { t } = useTranslation("competitions");
  const names = useNames();
  const followedIds = useFollowedIds("team");
  const [view, setView] = useState<TableView>("overall");
  const views = tableViews.filter((each) => hasView(standings, each));
  const tables = [...groupBy(standings, ({ group }) => group)].map(([group, rows]) => ({
    group,
    rows,
  }));
  const reason = hasResults ? "noTable" : "notStarted";
  return (
    <>
      {views.length > 1 && (
        <Chips
          label={t("view.label")}
          options={views.map((value) => ({ value, label: t(`view.${value}`) }))}
          value={view}
          onChange={setView}
        />
      )}
      <LongList
        items={tables}
        keyOf={({ group }) => group ?? ""}
        renderItem={({ group, rows }) => (
          <Column gap="$sm" paddingTop="$xs" paddingBottom="$sm">
            {group !== null && tables.length > 1 && <SectionTitle title={names.group(group)} />}
            <StandingsTable rows={rows} view={view} highlightedIds={followedIds} />
          </Column>
        )}
        rowHeight={260}
        empty={
          <NoMatchData
            icon={CalendarClock}
            title={t(`${reason}.title`)}
            hint={t(`${reason}.hint`)}
            action={hasResults ? { label: t("noTable.action"), onPress: onShowResults } : undefined}
          />
        }
        inset={{ paddingHorizontal: space.md, paddingBottom: space.lg }}
      />
    </>
  );
}
