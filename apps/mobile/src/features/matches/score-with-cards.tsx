import type { Match } from "@football/domain/api/matches";
import { Column, Row } from "@football/ui/stack";
import type { ReactNode } from "react";
import { RedCards } from "./red-cards";

/** A score between each side's red cards. Both sides take the same room, to keep it centred. */
export function ScoreWithCards({
  match,
  children,
}: {
  match: Match;
  children: ReactNode;
}): ReactNode {
  const { redCards } = match;
  if (!redCards) return children;
  const width = 12 * Math.max(redCards.home, redCards.away);
  return (
    <Row gap={6}>
      <Column width={width} alignItems="flex-end">
        <RedCards count={redCards.home} height={14} />
      </Column>
      {children}
      <Column width={width}>
        <RedCards count={redCards.away} height={14} />
      </Column>
    </Row>
  );
}
