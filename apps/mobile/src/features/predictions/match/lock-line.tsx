import { useServerNow } from "@football/client/server-clock";
import type { Match } from "@football/domain/api/matches";
import { lockTime, type PickWindow } from "@football/domain/pick-lock";
import { DAY, HOUR, MINUTE, SECOND } from "@football/domain/time";
import { Icon } from "@football/ui/icon";
import { Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { TFunction } from "i18next";
import Lock from "lucide-react-native/icons/lock";
import Timer from "lucide-react-native/icons/timer";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { lockFactsOf, lockReason } from "../match-window";

const URGENT = 15 * MINUTE;

function countdown(t: TFunction<"predictions">, left: number): string {
  const days = Math.floor(left / DAY);
  const hours = Math.floor((left % DAY) / HOUR);
  const minutes = Math.floor((left % HOUR) / MINUTE);
  const seconds = Math.floor((left % MINUTE) / SECOND);
  if (days > 0) return t("lock.inDays", { days, hours });
  return hours > 0
    ? t("lock.inHours", { hours, minutes })
    : t("lock.inMinutes", { minutes, seconds });
}

/** The countdown to the lock, or why there is none. */
export function LockLine({ match, window }: { match: Match; window: PickWindow }): ReactNode {
  const { t } = useTranslation("predictions");
  const now = useServerNow();
  const locksAt = lockTime(lockFactsOf(match));
  const open = window === "open";
  const left = open && locksAt !== null ? Math.max(0, locksAt - now) : null;
  const color = left !== null && left < URGENT ? "warning" : "muted";
  const undated = match.status === "postponed" ? t("lock.postponed") : t("lock.unconfirmed");
  const openText = left === null ? undated : countdown(t, left);
  return (
    <Row gap="$xs" justifyContent="center">
      <Icon icon={open ? Timer : Lock} size={15} color={color} />
      <Text
        role={left === null ? undefined : "timer"}
        variant="small"
        flexShrink={1}
        color={`$${color}`}
        tabular
      >
        {open ? openText : t(`lock.${lockReason(match, window)}`)}
      </Text>
    </Row>
  );
}
