import type { Round } from "@football/domain/api/predictions";
import { IconButton } from "@football/ui/icon-button";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDeadline } from "./use-deadline";
import { isUnpicked, type RoundEntry } from "./use-round-entries";
import { useUnsentPicks } from "./use-unsent-picks";

function Progress({ entries }: { entries: RoundEntry[] }): ReactNode {
  const { t } = useTranslation(["predictions", "leagues"]);
  const deadline = useDeadline(entries);
  const unsentIds = useUnsentPicks(entries).map(({ matchId }) => matchId);
  const unsent = unsentIds.length;
  const unpicked = entries.filter(
    (entry) => isUnpicked(entry) && !unsentIds.includes(entry.match.id),
  ).length;
  const isOpen = entries.some(({ open }) => open);
  const isDone = unpicked + unsent === 0;
  const points = entries.reduce((sum, { saved }) => sum + (saved?.points ?? 0), 0);
  const parts = [
    unpicked > 0 && t("round.unpicked", { count: unpicked }),
    unsent > 0 && t("leagues:toPick.unsent", { count: unsent }),
    isOpen && isDone && t("round.allPicked"),
    (!isOpen || points > 0) && t("points", { count: points }),
  ];
  return (
    <>
      <Text variant="small" weight="semibold" color={isDone ? "$success" : "$warning"} centered>
        {parts.filter(Boolean).join(" · ")}
      </Text>
      {deadline && (
        <Text variant="caption" muted centered>
          {deadline}
        </Text>
      )}
    </>
  );
}

interface RoundHeadingProps {
  title: string;
  entries: RoundEntry[];
  /** For a competition's round, which has neighbours. */
  round?: Round;
  onRound?: (round: string) => void;
}

export function RoundHeading({ title, entries, round, onRound }: RoundHeadingProps): ReactNode {
  const { t } = useTranslation("predictions");
  const arrow = (side: "previous" | "following"): ReactNode => {
    const target = round?.[side];
    return (
      round && (
        <IconButton
          icon={side === "previous" ? ChevronLeft : ChevronRight}
          label={t(`round.${side}`)}
          disabled={!target}
          onPress={() => target && onRound?.(target)}
        />
      )
    );
  };
  return (
    <Row>
      {arrow("previous")}
      <Column flex={1}>
        <Text role="heading" aria-level={2} variant="title" centered>
          {title}
        </Text>
        <Progress entries={entries} />
      </Column>
      {arrow("following")}
    </Row>
  );
}
