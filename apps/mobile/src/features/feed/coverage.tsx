import type { Article, ArticlePage } from "@football/domain/api/news";
import { Button } from "@football/ui/button";
import { Text } from "@football/ui/text";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { isMuted } from "../../store/news-choices";
import { Headline } from "./headline";
import { useMuted, useNewsLanguages } from "./use-news-choices";

const FIRST_SHOWN = 10;

/** A big match has over a hundred articles: the first few, and one of every further publisher. */
function selection(articles: Article[]): Article[] {
  return articles.filter(
    (article, index) =>
      index < FIRST_SHOWN ||
      articles.findIndex(({ publisher }) => publisher === article.publisher) === index,
  );
}

export function otherArticles({ coverage, coverageElsewhere }: ArticlePage): Article[] {
  return [...coverage, ...coverageElsewhere];
}

export function CardNote({ children }: { children: string }): ReactNode {
  return (
    <Text
      variant="caption"
      weight="semibold"
      muted
      paddingHorizontal="$md"
      paddingVertical="$sm"
      backgroundColor="$track"
    >
      {children}
    </Text>
  );
}

interface CoverageProps {
  articles: Article[];
  /** It follows other rows of its card. */
  divided?: boolean;
}

/** A story's further articles as rows of a card. Every source that its count includes is accounted for. */
export function Coverage({ articles, divided }: CoverageProps): ReactNode {
  const { t } = useTranslation("feed");
  const { language, also } = useNewsLanguages();
  const muted = useMuted();
  const [showsAll, setShowsAll] = useState(false);
  const wanted = articles.filter((article) => !isMuted(muted, article));
  const shown = showsAll ? wanted : selection(wanted);
  const isOwn = (article: Article): boolean => [language, ...also].includes(article.language);
  const foreign = shown.filter((article) => !isOwn(article));
  const leftOut = muted.filter((publisher) => isMuted(articles, publisher)).length;
  return (
    <>
      {shown.filter(isOwn).map((article, index) => (
        <Headline key={article.id} article={article} brief divided={divided || index > 0} />
      ))}
      {foreign.length > 0 && <CardNote>{t("coverage.elsewhere")}</CardNote>}
      {foreign.map((article, index) => (
        <Headline key={article.id} article={article} brief divided={index > 0} />
      ))}
      {shown.length < wanted.length && (
        <Button
          variant="ghost"
          label={t("coverage.more", { count: wanted.length - shown.length })}
          borderTopColor="$divider"
          borderRadius={0}
          onPress={() => setShowsAll(true)}
        />
      )}
      {leftOut > 0 && <CardNote>{t("coverage.muted", { count: leftOut })}</CardNote>}
    </>
  );
}
