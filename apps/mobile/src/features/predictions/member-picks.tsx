import type { Match } from "@football/domain/api/matches";
import type { MemberPick } from "@football/domain/api/predictions";
import { Avatar } from "@football/ui/avatar";
import { Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";
import { useProfile } from "../accounts/use-profile";
import { standingOf } from "../picks/pick-standing";
import { PointsBadge } from "./points-badge";
import { pickText } from "../picks/pick-text";

interface MemberPicksProps {
  picks: MemberPick[];
  match: Match;
  limit?: number;
}

/** Rows for a flush card, best pick first. */
export function MemberPicks({ picks, match, limit }: MemberPicksProps): ReactNode {
  const ownId = useProfile()?.id;
  const pointsOf = (pick: MemberPick): number => {
    const standing = standingOf(pick, match);
    return "points" in standing ? standing.points : 0;
  };
  return [...picks]
    .sort(
      (one, other) =>
        pointsOf(other) - pointsOf(one) || one.displayName.localeCompare(other.displayName),
    )
    .slice(0, limit)
    .map((pick) => (
      <Row
        key={pick.userId}
        gap="$sm"
        paddingHorizontal="$md"
        paddingVertical="$sm"
        borderTopWidth={1}
        borderColor="$divider"
        backgroundColor={pick.userId === ownId ? "$highlight" : undefined}
      >
        <Avatar name={pick.displayName} size={26} />
        <Text variant="small" flex={1} numberOfLines={1}>
          {pick.displayName}
        </Text>
        <PointsBadge pick={pick} match={match} />
        <Text variant="label" minWidth={34} textAlign="right" tabular>
          {pickText(pick)}
        </Text>
      </Row>
    ));
}
