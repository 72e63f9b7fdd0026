import { type Feed, useFeed } from "@football/client/feed";
import { type FeedFilter, feedFilters } from "@football/domain/feed-ranking";
import { Chips } from "@football/ui/chips";
import { IconButton } from "@football/ui/icon-button";
import { RefreshContext } from "@football/ui/refresh";
import { Screen } from "@football/ui/screen";
import { Column, Row } from "@football/ui/stack";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { type ReactNode, use, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { QueryView } from "../../components/query-view";
import { openSearch } from "../../navigation/links";
import { useAppSelector } from "../../store/hooks";
import { TransferCentreButton, TransferCentreCard } from "../rumors/transfer-centre-entry";
import { SearchButton } from "../search/search-button";
import { EmptyFeed } from "./empty-feed";
import { chooseFeed } from "./feed-choice";
import { FeedSkeleton } from "./feed-skeleton";
import { MatchDayStrip } from "./match-day-strip";
import { NewStories } from "./new-stories";
import { PickTeams } from "./pick-teams";
import { StoryList } from "./story-list";
import { useNewsLanguages } from "./use-news-choices";
import { useStories } from "./use-stories";

/** Drawn from the follows that ranked the list, so that a new follow does not push the list down. */
function Opener({ chip, feed }: { chip: FeedFilter; feed: Feed }): ReactNode {
  const { teams, players } = feed.choice;

  function pickTeams(): void {
    feed.release();
    openSearch();
  }

  const invites = chip === "all" && teams.length + players.length === 0;
  const card =
    chip === "transfers" ? <TransferCentreCard /> : invites && <PickTeams onPress={pickTeams} />;
  const showsMatches = teams.length > 0 && (chip === "all" || chip === "following");
  return (
    <Column paddingTop="$xs">
      {showsMatches && <MatchDayStrip teams={teams} />}
      {card && (
        <Column paddingHorizontal="$lg" paddingBottom="$md">
          {card}
        </Column>
      )}
    </Column>
  );
}

/** A browser has no pull to refresh. */
function RefreshButton({ onDone }: { onDone: () => void }): ReactNode {
  const { t } = useTranslation("feed");
  const reload = use(RefreshContext);
  const [busy, setBusy] = useState(false);

  function refresh(): void {
    setBusy(true);
    void reload().then(() => {
      setBusy(false);
      onDone();
    });
  }

  return <IconButton icon={RotateCw} label={t("refresh")} disabled={busy} onPress={refresh} />;
}

export function FeedScreen(): ReactNode {
  const { t } = useTranslation(["feed", "common"]);
  const [chip, setChip] = useState<FeedFilter>("all");
  const [restarts, setRestarts] = useState(0);
  const languages = useNewsLanguages();
  const follows = useAppSelector((state) => state.follows);
  // Another list starts at its top, with the latest news.
  const list = [chip, languages.language, languages.also, follows.accountId, restarts].join(" ");
  const feed = useFeed(list, chooseFeed(chip, languages, follows));
  const data = useStories(feed);
  const reload = use(RefreshContext);
  const restart = (): void => setRestarts((count) => count + 1);

  const actions = (
    <Row>
      {Platform.OS === "web" && <RefreshButton onDone={restart} />}
      <TransferCentreButton />
      <SearchButton />
    </Row>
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
      <QueryView query={{ ...feed, data }} skeleton={<FeedSkeleton />}>
        {(stories) => (
          <Column flex={1} position="relative">
            <RefreshContext value={() => reload().then(feed.release)}>
              <StoryList
                key={list}
                feed={feed}
                stories={stories}
                header={<Opener chip={chip} feed={feed} />}
                empty={<EmptyFeed chip={chip} followsNothing={follows.items.length === 0} />}
                showsMoves={chip === "transfers"}
              />
            </RefreshContext>
            <NewStories feed={feed} onPress={restart} />
          </Column>
        )}
      </QueryView>
    </Screen>
  );
}
