import type { Article } from "@football/domain/api/news";
import { Pressable } from "@football/ui/pressable";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { radius } from "@football/ui/theme";
import type { ReactNode } from "react";
import { ArticleImage } from "./article-image";
import { Byline } from "./byline";
import { keepPunctuationAttached } from "./typography";
import { useReading } from "./use-reading";

interface HeadlineProps {
  article: Article;
  /** A line above the headline. */
  kicker?: ReactNode;
  /** Smaller and without a picture, for further articles on a story. */
  brief?: boolean;
  /** A hairline above. */
  divided?: boolean;
  /** Leaves the space below to what follows in the card. */
  continued?: boolean;
}

/** An article as a row of a card, which opens it. */
export function Headline({ article, kicker, brief, divided, continued }: HeadlineProps): ReactNode {
  const { read, open } = useReading(article);
  return (
    <Pressable
      role="link"
      testID={`feed-article-${article.id}`}
      gap="$sm"
      paddingHorizontal="$md"
      paddingTop={brief ? 10 : "$md"}
      paddingBottom={continued ? "$xxs" : brief ? 10 : "$md"}
      borderTopWidth={divided ? 1 : 0}
      borderColor="$divider"
      onPress={open}
    >
      {kicker}
      <Row gap="$md" alignItems="flex-start">
        <Column flex={1} gap={brief ? "$xxs" : 5}>
          <Text variant={brief ? "small" : "label"} weight="semibold" muted={read}>
            {keepPunctuationAttached(article.title)}
          </Text>
          <Byline article={article} read={read} />
        </Column>
        {!brief && <ArticleImage article={article} borderRadius={radius.box} faded={read} />}
      </Row>
    </Pressable>
  );
}
