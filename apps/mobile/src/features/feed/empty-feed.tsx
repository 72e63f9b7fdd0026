import type { FeedFilter } from "@football/domain/feed-ranking";
import { EmptyState } from "@football/ui/empty-state";
import Newspaper from "lucide-react-native/icons/newspaper";
import Star from "lucide-react-native/icons/star";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { openSearch } from "../../navigation/links";

export function EmptyFeed({
  chip,
  followsNothing,
}: {
  chip: FeedFilter;
  followsNothing: boolean;
}): ReactNode {
  const { t } = useTranslation("feed");
  if (chip !== "following") {
    const title = chip === "transfers" ? t("empty.transfers") : t("empty.news");
    return <EmptyState icon={Newspaper} title={title} hint={t("empty.hint")} />;
  }
  return (
    <EmptyState
      icon={Star}
      title={followsNothing ? t("pickTeams.title") : t("empty.following")}
      hint={followsNothing ? t("pickTeams.hint") : t("empty.followingHint")}
      action={{ label: t("pickTeams.action"), onPress: openSearch }}
    />
  );
}
