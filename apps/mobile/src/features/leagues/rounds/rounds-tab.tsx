import { useLeagueRounds, useRoundGrid } from "@football/client/league-tables";
import { EmptyState } from "@football/ui/empty-state";
import { ScrollBody } from "@football/ui/screen";
import { useLocalSearchParams } from "expo-router";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../../components/query-view";
import type { LeagueTabProps } from "../league-view";
import { LiveCard } from "../stakes-card";
import { ChaseCard } from "./chase-card";
import { PickGrid } from "./pick-grid";
import { RecapCard } from "./recap-card";
import { RoundSwitcher } from "./round-switcher";
import { TieNotes } from "./tie-notes";

type RoundProps = Omit<LeagueTabProps, "header"> & { roundId: string };

function Round({ league, shown, roundId }: RoundProps): ReactNode {
  const query = useRoundGrid(shown, roundId);
  return (
    <QueryView query={query}>
      {(grid) => (
        <>
          {grid.live && <LiveCard stakes={grid.stakes} />}
          {grid.recap && <RecapCard league={league} recap={grid.recap} />}
          {!grid.live && <ChaseCard league={league} grid={grid} />}
          {grid.recap && <TieNotes rows={grid.items} />}
          <PickGrid grid={grid} shown={shown} />
          {!grid.recap && <TieNotes rows={grid.items} />}
          {grid.live && <ChaseCard league={league} grid={grid} />}
        </>
      )}
    </QueryView>
  );
}

export function RoundsTab({ header, ...view }: LeagueTabProps): ReactNode {
  const { t } = useTranslation("leagues");
  const asked = useLocalSearchParams<{ round?: string }>().round;
  const query = useLeagueRounds(view.shown);
  return (
    <ScrollBody>
      {header}
      <QueryView query={query}>
        {({ items, currentId }) => {
          const round =
            items.find(({ id }) => id === asked) ??
            items.find(({ id }) => id === currentId) ??
            items.at(-1);
          return round ? (
            <>
              <RoundSwitcher rounds={items} round={round} shown={view.shown} />
              <Round key={round.id} {...view} roundId={round.id} />
            </>
          ) : (
            <EmptyState icon={CalendarOff} title={t("round.none")} hint={t("toPick.emptyHint")} />
          );
        }}
      </QueryView>
    </ScrollBody>
  );
}
