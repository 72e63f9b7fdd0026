import { EmptyState } from "@football/ui/empty-state";
import { Column } from "@football/ui/stack";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../../components/query-view";
import { GameList } from "../game-list";
import { PickSummaryCard } from "../pick-summary-card";
import { RoundCard } from "./round-card";
import { SubmitBar } from "./submit-bar";
import type { RoundEntries, RoundEntry } from "./use-round-entries";

function renderEntry({ match, saved, open }: RoundEntry): ReactElement {
  return (
    <Column paddingTop="$md">
      {open ? (
        <RoundCard match={match} saved={saved} />
      ) : (
        <PickSummaryCard match={match} pick={saved} />
      )}
    </Column>
  );
}

interface RoundListProps {
  entries: RoundEntries;
  header: ReactNode;
  /** Between the header and the matches, if there are any. */
  heading: (entries: RoundEntry[]) => ReactNode;
  emptyHint: string;
}

/** Matches to pick, over the button that submits them. */
export function RoundList({ entries, header, heading, emptyHint }: RoundListProps): ReactNode {
  const { t } = useTranslation("predictions");
  const items = entries.data ?? [];
  return (
    <>
      <GameList
        items={items}
        renderItem={renderEntry}
        keyOf={({ match }) => match.id}
        rowHeight={180}
        kindOf={({ open }) => String(open)}
        header={
          <Column gap="$md" paddingTop="$sm">
            {header}
            {items.length > 0 && heading(items)}
          </Column>
        }
        empty={
          <QueryView query={entries}>
            {() => <EmptyState icon={CalendarOff} title={t("round.empty")} hint={emptyHint} />}
          </QueryView>
        }
      />
      <SubmitBar entries={items} />
    </>
  );
}
