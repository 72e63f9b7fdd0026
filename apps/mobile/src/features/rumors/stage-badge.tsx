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
import { type MoveState, type Status, statusOf } from "./status";

export const statusLooks: Record<Status, { tone: Tone; icon: IconShape }> = {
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

export function StageBadge({ move }: { move: MoveState }): ReactNode {
  const { t } = useTranslation("rumors");
  const status = statusOf(move);
  return <Badge label={t(`status.${status}`)} flexShrink={1} {...statusLooks[status]} />;
}
