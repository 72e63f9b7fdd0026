import type { Rumor } from "@football/domain/api/rumors";
import type { ReactNode } from "react";
import { useFormat } from "../../i18n/use-format";
import { openRumor } from "../../navigation/links";
import { MoveCard } from "./move-card";
import { joinFacts, useMoveWords } from "./use-move-words";

export function RumorCard({ rumor }: { rumor: Rumor }): ReactNode {
  const format = useFormat();
  const words = useMoveWords();
  return (
    <MoveCard
      testID={`rumor-card-${rumor.id}`}
      move={rumor}
      terms={joinFacts(words.kind(rumor.kind), words.fees(rumor.fees))}
      footnote={joinFacts(words.sources(rumor), format.timeAgo(rumor.updatedAt))}
      onPress={() => openRumor(rumor.id)}
    />
  );
}
