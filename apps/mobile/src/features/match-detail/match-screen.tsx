import { errorStatus } from "@football/client/api-error";
import { useListedMatch, useMatch } from "@football/client/matches";
import type { MatchDetail } from "@football/domain/api/matches";
import { useRefresh } from "@football/ui/refresh";
import { Screen } from "@football/ui/screen";
import { SegmentedTabs } from "@football/ui/segmented-tabs";
import { Column } from "@football/ui/stack";
import { useLocalSearchParams } from "expo-router";
import { type ComponentType, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl, ScrollView, View } from "react-native";
import { QueryView } from "../../components/query-view";
import { useLocale } from "../../i18n/use-locale";
import { useNames } from "../../i18n/use-names";
import { useBack } from "../../navigation/use-back";
import { useTabParam } from "../../navigation/use-tab-param";
import { MatchStakes } from "../leagues/stakes-card";
import { LineupsTab } from "../lineups/lineups-tab";
import { PredictTab } from "../predictions/match/predict-tab";
import { CommentaryTab } from "./commentary-tab";
import { FactsTab } from "./facts-tab";
import { MatchActions } from "./match-actions";
import { MatchHeader } from "./match-header";
import { MatchNews } from "./match-news";
import { StatsTab } from "./stats-tab";
import { useTabScroll } from "./use-tab-scroll";

const tabs = ["commentary", "lineups", "stats", "facts", "predict"] as const;
type Tab = (typeof tabs)[number];

const tabBodies: Record<Tab, ComponentType<{ match: MatchDetail }>> = {
  commentary: CommentaryTab,
  lineups: LineupsTab,
  stats: StatsTab,
  facts: FactsTab,
  predict: PredictTab,
};

function likeliestTab(match: MatchDetail): Tab {
  if (match.playSeen) return "commentary";
  return match.lineupsOut ? "lineups" : "facts";
}

function MatchPage({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation("matches");
  // Chosen once, so that kickoff does not change the tab under the reader.
  const [firstTab] = useState(() => likeliestTab(match));
  const [tab, setTab] = useTabParam(tabs, firstTab);
  const Body = tabBodies[tab];
  const { page, header } = useTabScroll(tab);
  return (
    <ScrollView
      {...page}
      stickyHeaderIndices={[1]}
      tabIndex={0}
      style={{ flex: 1 }}
      refreshControl={<RefreshControl {...useRefresh()} />}
    >
      <View {...header}>
        <MatchHeader match={match} />
      </View>
      <Column padding="$sm" backgroundColor="$background">
        <SegmentedTabs
          label={t("tabs.label")}
          options={tabs.map((value) => ({ value, label: t(`tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </Column>
      <Column gap="$md" paddingHorizontal="$lg" paddingTop="$sm" paddingBottom="$xl">
        <MatchStakes match={match} />
        {tab === "commentary" && match.status === "finished" && <MatchNews matchId={match.id} />}
        <Body match={match} />
      </Column>
    </ScrollView>
  );
}

export function MatchScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation("matches");
  const names = useNames();
  const query = useMatch(id, useLocale());
  const listed = useListedMatch(id, !query.data && errorStatus(query.error) !== 404);
  const match = query.data ?? listed;
  return (
    <Screen
      navy
      title={match ? names.distinctCompetition(match.competitionId) : t("match")}
      back={useBack()}
      action={query.data && <MatchActions match={query.data} />}
    >
      {listed && <MatchHeader match={listed} />}
      <QueryView query={query}>{(data) => <MatchPage key={id} match={data} />}</QueryView>
    </Screen>
  );
}
