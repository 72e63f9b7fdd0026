import { useFeed } from "@football/client/news";
import { type FeedFilter, feedFilters } from "@football/domain/feed-ranking";
import { Chips } from "@football/ui/chips";
import { EmptyState } from "@football/ui/empty-state";
import { IconButton } from "@football/ui/icon-button";
import { useRefresh } from "@football/ui/refresh";
import { Screen } from "@football/ui/screen";
import { Column, Row } from "@football/ui/stack";
import Newspaper from "lucide-react-native/icons/newspaper";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Star from "lucide-react-native/icons/star";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { QueryView } from "../../components/query-view";
import { useLanguage } from "../../i18n/use-locale";
import { openSearch } from "../../navigation/links";
import { useAppSelector } from "../../store/hooks";
import { TransferCentreButton, TransferCentreCard } from "../rumors/transfer-centre-entry";
import { SearchButton } from "../search/search-button";
import { chooseFeed } from "./feed-choice";
import { FeedSkeleton } from "./feed-skeleton";
import { PickTeams } from "./pick-teams";
import { StoryList } from "./story-list";

function EmptyFeed({
  chip,
  followsNothing,
}: {
  chip: FeedFilter;
  followsNothing: boolean;
}): ReactNode {
  const { t } = useTranslation("feed");
  if (chip !== "following") {
    const title = chip === "transfers" ? t("empty.transfers") : t("empty.news");
    return <EmptyState icon={Newspaper} title={title} hint={t("empty.hint")} />;
  }
  return (
    <EmptyState
      icon={Star}
      title={followsNothing ? t("pickTeams.title") : t("empty.following")}
      hint={followsNothing ? t("pickTeams.hint") : t("empty.followingHint")}
      action={{ label: t("pickTeams.action"), onPress: openSearch }}
    />
  );
}

export function FeedScreen(): ReactNode {
  const { t } = useTranslation(["feed", "common"]);
  const [chip, setChip] = useState<FeedFilter>("all");
  const [refreshes, setRefreshes] = useState(0);
  const language = useLanguage();
  const follows = useAppSelector((state) => state.follows);
  const followsNothing = follows.items.length === 0;
  const invites = followsNothing && chip === "all";
  const feed = useFeed(chooseFeed(chip, language, follows));
  const { refreshing, onRefresh } = useRefresh();

  const actions = (
    <Row>
      {/* A browser has no pull to refresh. */}
      {Platform.OS === "web" && (
        <IconButton
          icon={RotateCw}
          label={t("refresh")}
          disabled={refreshing}
          onPress={() => {
            onRefresh();
            setRefreshes((count) => count + 1);
          }}
        />
      )}
      <TransferCentreButton />
      <SearchButton />
    </Row>
  );
  const opener = chip === "transfers" ? <TransferCentreCard /> : invites && <PickTeams />;
  const header = (
    <Column paddingHorizontal="$lg" paddingTop="$xs" paddingBottom={opener ? "$md" : 0}>
      {opener}
    </Column>
  );

  return (
    <Screen title={t("common:tabs.forYou")} action={actions}>
      <Column paddingBottom="$xs">
        <Chips
          label={t("filter.label")}
          options={feedFilters.map((value) => ({ value, label: t(`filter.${value}`) }))}
          value={chip}
          onChange={setChip}
        />
      </Column>
      <QueryView query={feed} skeleton={<FeedSkeleton />}>
        {(articles) => (
          <StoryList
            // Another list starts at its top.
            key={`${chip} ${language} ${refreshes}`}
            articles={articles}
            header={header}
            empty={<EmptyFeed chip={chip} followsNothing={followsNothing} />}
            showsMoves={chip === "transfers"}
            more={feed.more}
            loadMore={feed.loadMore}
          />
        )}
      </QueryView>
    </Screen>
  );
}
