import { type History, useHistory } from "@football/client/pick-history";
import { serverNow } from "@football/client/server-clock";
import type { HistoryEntry } from "@football/domain/api/predictions";
import { isInPlay } from "@football/domain/match-polling";
import { Button } from "@football/ui/button";
import { EmptyState } from "@football/ui/empty-state";
import { SectionTitle } from "@football/ui/section-title";
import { Column } from "@football/ui/stack";
import { router } from "expo-router";
import Target from "lucide-react-native/icons/target";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../../components/query-view";
import { GameList } from "../game-list";
import { windowOf } from "../match-window";
import { PickSummaryCard } from "../pick-summary-card";
import { useRefreshGameOnScoring } from "../use-refresh-game";
import { StatsCard } from "./stats-card";

// More open picks than this would bury the results.
const OPEN_PREVIEW = 3;
// Within the first page, so that loading another is not taken for new points.
const RECENTLY_SCORED = 30;

type Group = "live" | "open" | "waiting" | "scored";
type Item = HistoryEntry | Group | "more";

function isOpen({ prediction: { state, teamsChanged }, match }: HistoryEntry): boolean {
  if (teamsChanged !== "replaced") return state === "open";
  return windowOf(match, serverNow(), true) === "open";
}

function group(name: Group, entries: HistoryEntry[]): Item[] {
  return entries.length > 0 ? [name, ...entries] : [];
}

function itemsOf({ pending, settled, hasMorePending }: History, expanded: boolean): Item[] {
  const open = pending.filter(isOpen);
  const locked = pending.filter((entry) => !isOpen(entry));
  const shownOpen = expanded ? open : open.slice(0, OPEN_PREVIEW);
  return [
    ...group(
      "live",
      locked.filter(({ match }) => isInPlay(match)),
    ),
    ...group("open", shownOpen),
    ...(shownOpen.length < open.length || hasMorePending ? (["more"] as const) : []),
    ...group(
      "waiting",
      locked.filter(({ match }) => !isInPlay(match)),
    ),
    ...group("scored", settled),
  ];
}

export function HistorySection({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation("predictions");
  const history = useHistory();
  const [expanded, setExpanded] = useState(false);
  useRefreshGameOnScoring(
    history.data?.settled.slice(0, RECENTLY_SCORED).map(({ prediction }) => prediction),
  );

  function loadMore(): void {
    if (history.hasNextPage && !history.isFetchingNextPage) void history.fetchNextPage();
  }

  function showMore(): void {
    if (history.data?.hasMorePending) loadMore();
    setExpanded(true);
  }

  function renderItem(item: Item): ReactElement {
    if (item === "more")
      return <Button label={t("history.more")} variant="ghost" onPress={showMore} />;
    if (typeof item === "string")
      return <SectionTitle title={t(`history.${item}`)} paddingTop="$lg" />;
    return (
      <Column paddingTop="$sm">
        <PickSummaryCard match={item.match} pick={item.prediction} open={isOpen(item)} />
      </Column>
    );
  }

  return (
    <GameList
      items={history.data ? itemsOf(history.data, expanded) : []}
      renderItem={renderItem}
      keyOf={(item) => (typeof item === "string" ? item : item.prediction.id)}
      rowHeight={100}
      kindOf={(item) => (typeof item === "string" ? item : "pick")}
      onEndReached={loadMore}
      header={
        <Column gap="$md">
          {header}
          <StatsCard />
        </Column>
      }
      empty={
        <QueryView query={history}>
          {() => (
            <EmptyState
              icon={Target}
              title={t("history.empty")}
              hint={t("history.emptyHint")}
              action={{
                label: t("history.start"),
                onPress: () => router.setParams({ section: "round" }),
              }}
            />
          )}
        </QueryView>
      }
    />
  );
}
