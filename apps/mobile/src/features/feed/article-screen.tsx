import { useArticle } from "@football/client/news";
import type { Article, ArticlePage } from "@football/domain/api/news";
import { Button } from "@football/ui/button";
import { Card } from "@football/ui/card";
import { IconButton } from "@football/ui/icon-button";
import { Screen, ScrollBody } from "@football/ui/screen";
import { SectionTitle } from "@football/ui/section-title";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { radius } from "@football/ui/theme";
import { showToast } from "@football/ui/toast";
import { useLocalSearchParams } from "expo-router";
import ExternalLink from "lucide-react-native/icons/external-link";
import Share2 from "lucide-react-native/icons/share-2";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../components/query-view";
import { useShareTitle } from "../../components/use-share-title";
import { openLink, shareLink } from "../../device/links";
import { useFormat } from "../../i18n/use-format";
import { useLanguage } from "../../i18n/use-locale";
import { useBack } from "../../navigation/use-back";
import { useAppDispatch } from "../../store/hooks";
import { articleRead } from "../../store/read-articles";
import { MoveStrip } from "../rumors/move-strip";
import { ArticleImage } from "./article-image";
import { ArticleSubjects } from "./article-subjects";
import { LanguageTag } from "./byline";
import { ClubPanel } from "./club-panel";
import { Coverage, otherArticles } from "./coverage";
import { FeedSkeleton } from "./feed-skeleton";
import { MuteButton } from "./mute-button";
import { ArticleMatch } from "./score-line";
import { keepPunctuationAttached } from "./typography";

function ShareButton({ article }: { article: Article }): ReactNode {
  const { t } = useTranslation("feed");
  const title = useShareTitle(article.title);
  const share = (): void =>
    void shareLink(title, article.url).then(
      (outcome) => outcome === "copied" && showToast(t("article.linkCopied")),
      () => showToast(t("article.shareFailed"), { tone: "danger" }),
    );
  return <IconButton icon={Share2} label={t("article.share")} onPress={share} />;
}

function MoreOnStory({ article }: { article: ArticlePage }): ReactNode {
  const { t } = useTranslation("feed");
  const others = otherArticles(article);
  if (others.length === 0) return null;
  const count = article.publisherCount > 1 && (
    <Text variant="small" muted tabular>
      {t("publishers", { count: article.publisherCount })}
    </Text>
  );
  return (
    <>
      <SectionTitle title={t("article.coverage")} action={count} />
      <Card flush>
        <Coverage articles={others} />
      </Card>
    </>
  );
}

function ArticleBody({ article }: { article: ArticlePage }): ReactNode {
  const { t } = useTranslation("feed");
  const format = useFormat();
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(articleRead(article.id)), [dispatch, article.id]);
  const readAtSource = (): void =>
    void openLink(article.url).catch(() => showToast(t("article.openFailed"), { tone: "danger" }));

  return (
    <ScrollBody>
      {article.imageUrl ? (
        <ArticleImage large article={article} borderRadius={radius.feature} />
      ) : (
        <ClubPanel teams={article.teams} height={80} borderRadius={radius.feature} />
      )}
      <Column gap="$sm">
        <Text role="heading" aria-level={2} variant="heading" fontSize={22} lineHeight={29}>
          {keepPunctuationAttached(article.title)}
        </Text>
        <Row gap="$sm" flexWrap="wrap">
          <LanguageTag article={article} />
          <Text variant="small" weight="semibold">
            {article.sourceName}
          </Text>
          <Text variant="small" muted>
            {format.dayAndTime(article.publishedAt)}
          </Text>
        </Row>
      </Column>
      {article.summary !== "" && (
        <Text fontSize={16} lineHeight={26}>
          {keepPunctuationAttached(article.summary)}
        </Text>
      )}
      <Button
        icon={ExternalLink}
        label={t("article.readAtSource")}
        minHeight={52}
        marginVertical="$xs"
        onPress={readAtSource}
      />
      {article.matchId && <ArticleMatch matchId={article.matchId} />}
      {article.move && <MoveStrip move={article.move} />}
      <ArticleSubjects article={article} />
      <MoreOnStory article={article} />
      <MuteButton article={article} />
    </ScrollBody>
  );
}

export function ArticleScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation("feed");
  const article = useArticle(id, useLanguage());
  return (
    <Screen
      title={t("article.title")}
      back={useBack()}
      action={article.data && <ShareButton article={article.data} />}
    >
      <QueryView query={article} skeleton={<FeedSkeleton />}>
        {(data) => <ArticleBody article={data} />}
      </QueryView>
    </Screen>
  );
}
