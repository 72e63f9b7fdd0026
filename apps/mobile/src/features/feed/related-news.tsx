import { useRelatedNews } from "@football/client/news";
import { Button } from "@football/ui/button";
import { Card } from "@football/ui/card";
import { SectionTitle } from "@football/ui/section-title";
import { Text } from "@football/ui/text";
import { Fragment, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../components/query-view";
import { HeadlineSkeleton } from "./feed-skeleton";
import { Headline } from "./headline";
import { LanguageOffer } from "./language-offer";
import { StoryFold, useOpenStories } from "./story-fold";
import { useNewsLanguages } from "./use-news-choices";
import { useStories } from "./use-stories";

const FIRST_SHOWN = 4;
const STEP = 8;

interface RelatedNewsProps {
  subject: "team" | "player";
  id: string;
  /** For under a tab that already says "News". */
  untitled?: boolean;
}

/** A section with a team's or a player's latest stories, for inside a `ScrollBody`. */
export function RelatedNews({ subject, id, untitled }: RelatedNewsProps): ReactNode {
  const { t } = useTranslation("feed");
  const news = useRelatedNews(subject, id, useNewsLanguages());
  const data = useStories(news);
  const [open, toggle] = useOpenStories();
  const [shown, setShown] = useState(FIRST_SHOWN);

  function showMore(loaded: number): void {
    setShown(Math.min(shown, loaded) + STEP);
    if (shown + STEP > loaded) news.loadMore();
  }

  return (
    <>
      {!untitled && <SectionTitle title={t("related.title")} />}
      <QueryView query={{ ...news, data }} skeleton={<HeadlineSkeleton />}>
        {(stories) => (
          <Card flush>
            {stories.length === 0 && (
              <Text variant="small" muted padding="$lg">
                {t("related.empty")}
              </Text>
            )}
            {stories.slice(0, shown).map((story, index) => (
              <Fragment key={story.head.id}>
                <Headline article={story.head} divided={index > 0} />
                <StoryFold
                  story={story}
                  open={open.includes(story.head.storyId)}
                  onToggle={toggle}
                />
              </Fragment>
            ))}
            {(stories.length > shown || news.more !== "none") && (
              <Button
                variant="ghost"
                label={t("related.more")}
                busy={news.more === "loading"}
                borderTopColor="$divider"
                borderRadius={0}
                onPress={() => showMore(stories.length)}
              />
            )}
          </Card>
        )}
      </QueryView>
      <LanguageOffer languages={news.moreIn} />
    </>
  );
}
