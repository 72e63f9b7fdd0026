import { useRelatedNews } from "@football/client/news";
import { Button } from "@football/ui/button";
import { Card } from "@football/ui/card";
import { SectionTitle } from "@football/ui/section-title";
import { Text } from "@football/ui/text";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../components/query-view";
import { useLanguage } from "../../i18n/use-locale";
import { HeadlineSkeleton } from "./feed-skeleton";
import { Headline } from "./headline";

const FIRST_SHOWN = 4;
const STEP = 8;

interface RelatedNewsProps {
  subject: "team" | "player";
  id: string;
  /** For under a tab that already says "News". */
  untitled?: boolean;
}

/** A section with a team's or a player's latest articles, for inside a `ScrollBody`. */
export function RelatedNews({ subject, id, untitled }: RelatedNewsProps): ReactNode {
  const { t } = useTranslation("feed");
  const news = useRelatedNews(subject, id, useLanguage());
  const [shown, setShown] = useState(FIRST_SHOWN);

  function showMore(loaded: number): void {
    setShown(Math.min(shown, loaded) + STEP);
    if (shown + STEP > loaded) news.loadMore();
  }

  return (
    <>
      {!untitled && <SectionTitle title={t("related.title")} />}
      <QueryView query={news} skeleton={<HeadlineSkeleton />}>
        {(articles) => (
          <Card flush>
            {articles.length === 0 && (
              <Text variant="small" muted padding="$lg">
                {t("related.empty")}
              </Text>
            )}
            {articles.slice(0, shown).map((article, index) => (
              <Headline key={article.id} article={article} divided={index > 0} />
            ))}
            {(articles.length > shown || news.more !== "none") && (
              <Button
                variant="ghost"
                label={t("related.more")}
                busy={news.more === "loading"}
                borderTopColor="$divider"
                borderRadius={0}
                onPress={() => showMore(articles.length)}
              />
            )}
          </Card>
        )}
      </QueryView>
    </>
  );
}
