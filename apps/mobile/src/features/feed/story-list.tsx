import type { Feed } from "@football/client/feed";
import { Button } from "@football/ui/button";
import { Column } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { LongList, type LongListHandle } from "@football/ui/long-list";
import { useScrollToTop } from "expo-router";
import { type ReactElement, type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { HeadlineSkeleton } from "./feed-skeleton";
import { LanguageOffer } from "./language-offer";
import type { Story } from "./stories";
import { StoryCard } from "./story-card";
import { useOpenStories } from "./story-fold";
import { OnLeaveList } from "./use-reading";

interface StoryListProps {
  feed: Feed;
  stories: Story[];
  header: ReactElement;
  empty: ReactElement;
  showsMoves: boolean;
}

function ListEnd({ feed: { more, loadMore, moreIn } }: { feed: Feed }): ReactNode {
  const { t } = useTranslation(["feed", "common"]);
  return (
    <Column gap="$md" paddingHorizontal="$lg" paddingBottom="$xl">
      <LanguageOffer languages={moreIn} />
      {more === "none" || more === "failed" ? (
        <Text variant="small" muted centered paddingTop="$sm">
          {more === "none" ? t("caughtUp") : t("moreFailed")}
        </Text>
      ) : (
        <HeadlineSkeleton />
      )}
      {more === "failed" && (
        <Button variant="outline" label={t("common:retry")} onPress={loadMore} />
      )}
    </Column>
  );
}

const storyKey = ({ head }: Story): string => head.id;
const storyShape = ({ beneath }: Story, index: number): string =>
  index === 0 ? "lead" : beneath.length > 0 ? "group" : "single";

export function StoryList({ feed, stories, header, empty, showsMoves }: StoryListProps): ReactNode {
  const { more, moreIn, loadMore, hold } = feed;
  const list = useRef<LongListHandle>(null);
  const [open, toggle] = useOpenStories();
  useScrollToTop(list);
  const isEmpty = stories.length === 0 && more === "none";
  const nothing = (
    <>
      <Column paddingHorizontal="$lg">
        <LanguageOffer languages={moreIn} />
      </Column>
      {empty}
    </>
  );
  return (
    <OnLeaveList value={hold}>
      <LongList
        ref={list}
        testID="feed-list"
        items={stories}
        keyOf={storyKey}
        kindOf={storyShape}
        renderItem={(story, index) => (
          <StoryCard
            story={story}
            lead={index === 0}
            showsMove={showsMoves}
            open={open.includes(story.head.storyId)}
            onToggle={toggle}
          />
        )}
        rowHeight={200}
        header={header}
        empty={isEmpty ? nothing : undefined}
        footer={!isEmpty && <ListEnd feed={feed} />}
        onEndReached={more === "failed" ? undefined : loadMore}
        onScroll={hold}
      />
    </OnLeaveList>
  );
}
