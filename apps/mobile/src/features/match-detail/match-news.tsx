import { useRelatedNews } from "@football/client/news";
import type { Article } from "@football/domain/api/news";
import { Button } from "@football/ui/button";
import { Card } from "@football/ui/card";
import { SectionTitle } from "@football/ui/section-title";
import { Text } from "@football/ui/text";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { isMuted } from "../../store/news-choices";
import { Headline } from "../feed/headline";
import { useMuted, useNewsLanguages } from "../feed/use-news-choices";

const FIRST_SHOWN = 3;

function Role({ article: { matchRole } }: { article: Article }): ReactNode {
  const { t } = useTranslation("feed");
  if (!matchRole) return null;
  return (
    <Text variant="caption" weight="semibold" color="$link">
      {t(`matchRole.${matchRole}`)}
    </Text>
  );
}

/** A match's reports, team news and previews, newest first. Most matches have none, and show nothing. */
export function MatchNews({ matchId }: { matchId: string }): ReactNode {
  const { t } = useTranslation("feed");
  const { data = [], more, loadMore } = useRelatedNews("match", matchId, useNewsLanguages());
  const muted = useMuted();
  const [showsAll, setShowsAll] = useState(false);
  const articles = data.flat().filter((article) => !isMuted(muted, article));
  if (articles.length === 0) return null;
  const shown = showsAll ? articles : articles.slice(0, FIRST_SHOWN);
  return (
    <>
      <SectionTitle title={t("related.title")} />
      <Card flush>
        {shown.map((article, index) => (
          <Headline
            key={article.id}
            article={article}
            kicker={<Role article={article} />}
            brief
            divided={index > 0}
          />
        ))}
        {(shown.length < articles.length || more !== "none") && (
          <Button
            variant="ghost"
            label={t("related.more")}
            busy={more === "loading"}
            borderTopColor="$divider"
            borderRadius={0}
            onPress={() => (showsAll ? loadMore() : setShowsAll(true))}
          />
        )}
      </Card>
    </>
  );
}
