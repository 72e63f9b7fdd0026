import type { Article } from "@football/domain/api/news";
import { Pressable } from "@football/ui/pressable";
import { Column } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { useColors } from "@football/ui/theme-provider";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { ArticleImage } from "./article-image";
import { Byline } from "./byline";
import { ClubPanel, useClubLook } from "./club-panel";
import { keepPunctuationAttached } from "./typography";
import { useReading } from "./use-reading";

const FADE_HEIGHT = 72;
const PANEL_HEIGHT = 110;

interface LeadHeadlineProps {
  article: Article;
  kicker: ReactNode;
}

/** The top of the feed: a picture that fades into navy or, without one, a poster in the club's colours. */
export function LeadHeadline({ article, kicker }: LeadHeadlineProps): ReactNode {
  const { read, open } = useReading(article);
  const { navyDeep } = useColors();
  const isPoster = article.imageUrl === null;
  const { ground } = useClubLook(isPoster ? article.teams : []);
  return (
    <Pressable
      role="link"
      testID={`feed-article-${article.id}`}
      backgroundColor={ground}
      pressStyle={{ opacity: 0.85 }}
      onPress={open}
    >
      {isPoster ? (
        <ClubPanel teams={article.teams} height={PANEL_HEIGHT} />
      ) : (
        <>
          <ArticleImage large article={article} faded={read} />
          {/* The words start where the fade is solid, so that no picture can make them hard to read. */}
          <LinearGradient
            colors={[`${navyDeep}00`, `${navyDeep}b3`, navyDeep]}
            locations={[0, 0.6, 1]}
            style={{ height: FADE_HEIGHT, marginTop: 1 - FADE_HEIGHT }}
          />
        </>
      )}
      <Column
        position="relative"
        gap="$sm"
        padding="$md"
        paddingTop={0}
        marginTop={isPoster ? 0 : -10}
      >
        {kicker}
        <Text
          variant="heading"
          fontSize={isPoster ? 22 : 19}
          lineHeight={isPoster ? 28 : 25}
          color={read ? "$onNavyMuted" : "$onNavy"}
        >
          {keepPunctuationAttached(article.title)}
        </Text>
        {isPoster && article.summary !== "" && (
          <Text variant="small" color="$onNavyMuted" numberOfLines={3}>
            {keepPunctuationAttached(article.summary)}
          </Text>
        )}
        <Byline article={article} read={read} onNavy />
      </Column>
    </Pressable>
  );
}
