import type { Article } from "@football/domain/api/news";
import { Pressable } from "@football/ui/pressable";
import { Column } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { useColors } from "@football/ui/theme-provider";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { ArticleImage } from "./article-image";
import { Byline } from "./byline";
import { keepPunctuationAttached } from "./typography";
import { useReading } from "./use-reading";

const FADE_HEIGHT = 72;

/** The top of the feed: a large picture that fades into navy behind its headline. */
export function LeadHeadline({
  article,
  kicker,
}: {
  article: Article;
  kicker: ReactNode;
}): ReactNode {
  const { read, open } = useReading(article);
  const { navyDeep } = useColors();
  return (
    <Pressable
      role="link"
      testID={`feed-article-${article.id}`}
      backgroundColor="$navyDeep"
      pressStyle={{ opacity: 0.85 }}
      onPress={open}
    >
      <ArticleImage large article={article} faded={read} />
      {/* The words start where the fade is solid, so that no picture can make them hard to read. */}
      <LinearGradient
        colors={[`${navyDeep}00`, `${navyDeep}b3`, navyDeep]}
        locations={[0, 0.6, 1]}
        style={{ height: FADE_HEIGHT, marginTop: 1 - FADE_HEIGHT }}
      />
      <Column position="relative" gap="$sm" padding="$md" paddingTop={0} marginTop={-10}>
        {kicker}
        <Text
          variant="heading"
          fontSize={19}
          lineHeight={25}
          color={read ? "$onNavyMuted" : "$onNavy"}
        >
          {keepPunctuationAttached(article.title)}
        </Text>
        <Byline article={article} read={read} onNavy />
      </Column>
    </Pressable>
  );
}
