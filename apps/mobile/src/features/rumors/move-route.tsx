import type { MoveParty, Rumor } from "@football/domain/api/rumors";
import { TeamBadge } from "@football/ui/avatar";
import { Icon } from "@football/ui/icon";
import { Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import type { ReactNode } from "react";
import { useNames } from "../../i18n/use-names";

interface MoveRouteProps {
  move: Pick<Rumor, "from" | "to">;
  compact?: boolean;
}

function Club({
  club,
  compact,
  buyer,
}: {
  club: MoveParty;
  compact?: boolean;
  buyer?: boolean;
}): ReactNode {
  const name = useNames().team(club);
  return (
    <Row gap={compact ? "$xs" : "$sm"} flexShrink={1} minWidth={0}>
      <TeamBadge name={name} imageUrl={club.imageUrl} size={compact ? 18 : 26} />
      <Text
        variant={compact ? "caption" : "small"}
        weight={buyer ? "semibold" : "regular"}
        muted={!buyer}
        flexShrink={1}
      >
        {name}
      </Text>
    </Row>
  );
}

/** The selling club, if known, an arrow and the buying club, which moves down a line if need be. */
export function MoveRoute({ move: { from, to }, compact }: MoveRouteProps): ReactNode {
  return (
    <Row columnGap="$sm" rowGap="$xs" flexWrap="wrap">
      {from && <Club club={from} compact={compact} />}
      <Row gap="$sm" flexShrink={1} minWidth={0}>
        <Icon icon={ArrowRight} size={compact ? 14 : 16} color="muted" />
        <Club club={to} compact={compact} buyer />
      </Row>
    </Row>
  );
}
