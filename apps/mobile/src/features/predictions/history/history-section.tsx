import { useHistory } from "@football/client/predictions";
import type { HistoryEntry } from "@football/domain/api/predictions";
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
import { PickSummaryCard } from "../pick-summary-card";
import { StatsCard } from "./stats-card";

// More open picks than this would bury the results.
const OPEN_PREVIEW = 3;

type Group = "live" | "open" | "scored";
type Item = HistoryEntry | Group | "more";

function group(name: Group, entries: HistoryEntry[]): Item[] {
  return entries.length > 0 ? [name, ...entries] : [];
}

export function HistorySection({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation("predictions");
  const pending = useHistory("pending");
  const settled = useHistory("settled");
  const [expanded, setExpanded] = useState(false);

  const settledIds = new Set(settled.data?.map(({ match }) => match.id));
  const unsettled = pending.data?.filter(({ match }) => !settledIds.has(match.id)) ?? [];
  const live = unsettled.filter(({ prediction }) => prediction.state !== "open");
  const open = unsettled.filter(({ prediction }) => prediction.state === "open");
  const shownOpen = expanded ? open : open.slice(0, OPEN_PREVIEW);
  const hasMore = shownOpen.length < open.length || pending.hasNextPage;
  const items = pending.data &&
    settled.data && [
      ...group("live", live),
      ...group("open", shownOpen),
      ...(hasMore ? (["more"] as const) : []),
      ...group("scored", settled.data),
    ];
  const query = {
    data: items,
    error: pending.error ?? settled.error,
    refetch: () => Promise.all([pending.refetch(), settled.refetch()]),
  };

  function showMore(): void {
    if (shownOpen.length === open.length) void pending.fetchNextPage();
    setExpanded(true);
  }

  function renderItem(item: Item): ReactElement {
    if (item === "more")
      return <Button label={t("history.more")} variant="ghost" onPress={showMore} />;
    if (typeof item === "string")
      return <SectionTitle title={t(`history.${item}`)} paddingTop="$lg" />;
    return (
      <Column paddingTop="$sm">
        <PickSummaryCard match={item.match} pick={item.prediction} />
      </Column>
    );
  }

  return (
    <GameList
      items={items ?? []}
      renderItem={renderItem}
      keyOf={(item) => (typeof item === "string" ? item : item.prediction.id)}
      rowHeight={100}
      kindOf={(item) => (typeof item === "string" ? item : "pick")}
      onEndReached={() => {
        if (settled.hasNextPage && !settled.isFetching) void settled.fetchNextPage();
      }}
      header={
        <Column gap="$md">
          {header}
          <StatsCard />
        </Column>
      }
      empty={
        <QueryView query={query}>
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
