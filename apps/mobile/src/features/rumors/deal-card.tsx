import type { Deal } from "@football/domain/api/rumors";
import type { ReactNode } from "react";
import { MoveCard } from "./move-card";
import { dealOpener } from "./open-deal";
import { useMoveWords } from "./use-move-words";

export function DealCard({ deal }: { deal: Deal }): ReactNode {
  const words = useMoveWords();
  return (
    <MoveCard
      testID={`deal-card-${deal.id}`}
      move={{ ...deal, stage: "official", confirmed: true }}
      terms={words.terms(deal)}
      footnote={words.day(deal.date)}
      onPress={dealOpener(deal)}
    />
  );
}
