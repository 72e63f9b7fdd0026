import { Badge } from "@football/ui/badge";
import type { IconShape } from "@football/ui/icon";
import type { Tone } from "@football/ui/theme";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import Banknote from "lucide-react-native/icons/banknote";
import Eye from "lucide-react-native/icons/eye";
import Handshake from "lucide-react-native/icons/handshake";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import Moon from "lucide-react-native/icons/moon";
import PenLine from "lucide-react-native/icons/pen-line";
import Signpost from "lucide-react-native/icons/signpost";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { isLoneClaim, type MoveState, type Status, statusOf } from "./status";

interface Looks {
  tone: Tone;
  icon: IconShape;
}

export const statusLooks: Record<Status, Looks> = {
  interest: { tone: "info", icon: Eye },
  talks: { tone: "info", icon: MessagesSquare },
  bid: { tone: "warning", icon: Banknote },
  agreed: { tone: "success", icon: Handshake },
  official: { tone: "success", icon: PenLine },
  confirmed: { tone: "live", icon: BadgeCheck },
  denied: { tone: "danger", icon: X },
  closed: { tone: "neutral", icon: Signpost },
  stale: { tone: "neutral", icon: Moon },
};

/** A deal takes its colour only once it is corroborated. */
export function looksOf(move: MoveState): Looks {
  const looks = statusLooks[statusOf(move)];
  return isLoneClaim(move) ? { ...looks, tone: "neutral" } : looks;
}

export function StageBadge({ move }: { move: MoveState }): ReactNode {
  const { t } = useTranslation("rumors");
  return <Badge label={t(`status.${statusOf(move)}`)} flexShrink={1} {...looksOf(move)} />;
}
