import type { ArticleList } from "@football/client/news";
import type { Article } from "@football/domain/api/news";
import { Button } from "@football/ui/button";
import { Column } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { LongList, type LongListHandle } from "@football/ui/long-list";
import { useScrollToTop } from "expo-router";
import { type ReactElement, type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { HeadlineSkeleton } from "./feed-skeleton";
import { groupStories, type Story } from "./stories";
import { StoryCard } from "./story-card";

interface StoryListProps extends Pick<ArticleList, "more" | "loadMore"> {
  articles: Article[];
  header: ReactElement;
  empty: ReactElement;
  showsMoves: boolean;
}

function ListEnd({ more, loadMore }: Pick<ArticleList, "more" | "loadMore">): ReactNode {
  const { t } = useTranslation(["feed", "common"]);
  return (
    <Column gap="$md" paddingHorizontal="$lg" paddingBottom="$xl">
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
const storyShape = ({ others }: Story, index: number): string =>
  index === 0 ? "lead" : others.length > 0 ? "group" : "single";

export function StoryList(props: StoryListProps): ReactNode {
  const { articles, header, empty, showsMoves, more, loadMore } = props;
  const list = useRef<LongListHandle>(null);
  useScrollToTop(list);
  return (
    <LongList
      ref={list}
      testID="feed-list"
      items={groupStories(articles)}
      keyOf={storyKey}
      kindOf={storyShape}
      renderItem={(story, index) => (
        <StoryCard {...story} lead={index === 0} showsMove={showsMoves} />
      )}
      rowHeight={200}
      header={header}
      empty={empty}
      footer={articles.length > 0 && <ListEnd more={more} loadMore={loadMore} />}
      onEndReached={more === "failed" ? undefined : loadMore}
    />
  );
}
