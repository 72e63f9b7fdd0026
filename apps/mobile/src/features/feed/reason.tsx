import type { Article } from "@football/domain/api/news";
import { Icon } from "@football/ui/icon";
import { Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Clock from "lucide-react-native/icons/clock";
import Flame from "lucide-react-native/icons/flame";
import Star from "lucide-react-native/icons/star";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Tag } from "./use-tags";

const looks = {
  followed: { icon: Star, color: "link" },
  trending: { icon: Flame, color: "danger" },
  transfer: { icon: ArrowLeftRight, color: "success" },
  latest: { icon: Clock, color: "muted" },
} as const;

function reasonFor(
  { trendScore, category }: Article,
  followed: Tag | undefined,
): keyof typeof looks {
  if (followed) return "followed";
  if (trendScore > 0) return "trending";
  return category === "transfer" ? "transfer" : "latest";
}

interface ReasonProps {
  article: Article;
  tags: Tag[];
  onNavy?: boolean;
}

/** Why a card is in the feed, and how many publishers cover its story. */
export function Reason({ article, tags, onNavy }: ReasonProps): ReactNode {
  const { t } = useTranslation("feed");
  const followed = tags.find((tag) => tag.followed);
  const reason = reasonFor(article, followed);
  const color = onNavy ? "onNavy" : looks[reason].color;
  return (
    <Row gap={5}>
      <Icon icon={looks[reason].icon} size={13} color={color} filled={reason === "followed"} />
      <Text variant="caption" weight="semibold" flex={1} color={`$${color}`}>
        {t(`reason.${reason}`, { name: followed?.name })}
      </Text>
      {article.publisherCount > 1 && (
        <Text variant="caption" tabular color={onNavy ? "$onNavyMuted" : "$muted"}>
          {t("publishers", { count: article.publisherCount })}
        </Text>
      )}
    </Row>
  );
}
