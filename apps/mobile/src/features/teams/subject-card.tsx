import { Card } from "@football/ui/card";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";
import type { Followed } from "../../store/follows";
import { FollowButton } from "../follows/follow-button";

interface SubjectCardProps {
  picture: ReactNode;
  name: string;
  details: (string | null)[];
  target: Followed;
}

/** Who a Team or Player screen is about, with its Follow button. */
export function SubjectCard({ picture, name, details, target }: SubjectCardProps): ReactNode {
  return (
    <Card navy gap="$md">
      <Row gap="$md">
        {picture}
        <Column flex={1}>
          <Text role="heading" aria-level={2} variant="heading" color="$onNavy">
            {name}
          </Text>
          <Text variant="small" color="$onNavyMuted">
            {details.filter(Boolean).join("\u00a0· ")}
          </Text>
        </Column>
      </Row>
      <FollowButton target={target} onNavy />
    </Card>
  );
}
