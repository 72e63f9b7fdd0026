import type { Rumor } from "@football/domain/api/rumors";
import { Avatar } from "@football/ui/avatar";
import { PressableCard } from "@football/ui/card";
import { Skeleton } from "@football/ui/skeleton";
import { spokenAs } from "@football/ui/spoken";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../i18n/use-format";
import { openRumor } from "../../navigation/links";
import { MoveRoute } from "./move-route";
import { StageBadge } from "./stage-badge";
import { joinFacts, useMoveWords } from "./use-move-words";

export function RumorCard({ rumor }: { rumor: Rumor }): ReactNode {
  const { t } = useTranslation("rumors");
  const format = useFormat();
  const words = useMoveWords();
  const { player } = rumor;
  const terms = joinFacts(words.kind(rumor.kind), words.fees(rumor.fees));
  const coverage = joinFacts(
    t("publishers", { count: rumor.sourceCount }),
    format.timeAgo(rumor.updatedAt),
  );
  return (
    <PressableCard
      testID={`rumor-card-${rumor.id}`}
      {...spokenAs(joinFacts(words.sentence(rumor), terms, coverage))}
      gap="$md"
      padding="$md"
      onPress={() => openRumor(rumor.id)}
    >
      <Row gap="$md">
        <Avatar name={player.name} imageUrl={player.imageUrl} size={44} />
        <Column flex={1} gap="$xxs">
          <Text variant="title">{player.name}</Text>
          <Text variant="caption" muted>
            {coverage}
          </Text>
        </Column>
      </Row>
      <MoveRoute move={rumor} />
      <Row gap="$sm" flexWrap="wrap" justifyContent="space-between">
        <StageBadge move={rumor} />
        {terms ? (
          <Text variant="label" tabular>
            {terms}
          </Text>
        ) : null}
      </Row>
    </PressableCard>
  );
}

export function RumorCardSkeletons({ count }: { count: number }): ReactNode {
  return (
    <Column gap="$md">
      {Array.from({ length: count }, (_, index) => (
        <Skeleton key={index} height={146} borderRadius="$box" />
      ))}
    </Column>
  );
}
