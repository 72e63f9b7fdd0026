import { useServerNow } from "@football/client/server-clock";
import type { Article } from "@football/domain/api/news";
import { MINUTE } from "@football/domain/time";
import { Badge } from "@football/ui/badge";
import { Icon } from "@football/ui/icon";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { ColorName } from "@football/ui/theme";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../i18n/use-format";
import { useLanguage } from "../../i18n/use-locale";

function TimeAgo({ time }: { time: string }): ReactNode {
  // The words depend on the clock, which the compiler cannot see.
  "use no memo";
  useServerNow(MINUTE);
  return useFormat().timeAgo(time).replaceAll(" ", "\u00a0");
}

/** Marks an article that is not in the reader's language. */
export function LanguageTag({
  article,
  onNavy,
}: {
  article: Article;
  onNavy?: boolean;
}): ReactNode {
  const { t } = useTranslation("feed");
  if (article.language === useLanguage()) return null;
  return (
    <Badge
      role="img"
      aria-label={t(`inLanguage.${article.language}`)}
      label={article.language.toUpperCase()}
      tone={onNavy ? "onNavy" : "warning"}
      paddingVertical={0}
    />
  );
}

interface BylineProps {
  article: Article;
  read: boolean;
  onNavy?: boolean;
}

function ReadMark({ color }: { color: ColorName }): ReactNode {
  const { t } = useTranslation("feed");
  return (
    <Column role="img" aria-label={t("read")}>
      <Icon icon={Check} size={14} color={color} />
    </Column>
  );
}

export function Byline({ article, read, onNavy }: BylineProps): ReactNode {
  const foreign = article.language !== useLanguage();
  const color = onNavy ? "onNavyMuted" : "muted";
  const words = (
    <Text variant="caption" flexShrink={1} color={`$${color}`}>
      {article.sourceName} · <TimeAgo time={article.publishedAt} />
    </Text>
  );
  if (!foreign && !read) return words;
  return (
    <Row gap="$sm">
      <LanguageTag article={article} onNavy={onNavy} />
      {words}
      {read && <ReadMark color={color} />}
    </Row>
  );
}
