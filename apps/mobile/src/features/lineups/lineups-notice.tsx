import { useServerNow } from "@football/client/server-clock";
import type { MatchDetail } from "@football/domain/api/matches";
import { MINUTE, SECOND } from "@football/domain/time";
import { Icon } from "@football/ui/icon";
import { Pressable } from "@football/ui/pressable";
import { Text } from "@football/ui/text";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Shirt from "lucide-react-native/icons/shirt";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

interface LineupsNoticeProps {
  match: MatchDetail;
  /** Opens the match's Lineups tab. */
  onPress: () => void;
}

/** Tells a player of the game that there is team news, while a pick can still change. */
export function LineupsNotice({ match, onPress }: LineupsNoticeProps): ReactNode {
  const { t } = useTranslation("lineups");
  const left = Date.parse(match.kickoff) - useServerNow(5 * SECOND);
  if (!match.lineupsOut || match.status !== "scheduled" || match.playSeen || left <= 0) return null;

  const { lineups } = match;
  const comparable = lineups.length > 0 && lineups.every(({ droppedOut }) => droppedOut !== null);
  const count = lineups.flatMap(({ starters }) => starters).filter(({ isNew }) => isNew).length;
  const changes = count === 0 ? t("notice.unchanged") : t("notice.changes", { count });
  const timeLeft = t("notice.timeLeft", { count: Math.max(1, Math.floor(left / MINUTE)) });
  return (
    <Pressable
      role="link"
      flexDirection="row"
      alignItems="center"
      gap="$sm"
      padding="$md"
      borderRadius="$box"
      backgroundColor="$successFill"
      onPress={onPress}
    >
      <Icon icon={Shirt} size={18} color="success" />
      <Text variant="small" weight="semibold" color="$success" flex={1}>
        {`${comparable ? changes : t("notice.out")} ${timeLeft}`}
      </Text>
      <Icon icon={ChevronRight} size={18} color="success" />
    </Pressable>
  );
}
