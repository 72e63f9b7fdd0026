import type { Round } from "@football/domain/api/predictions";
import { IconButton } from "@football/ui/icon-button";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useNames } from "../../../i18n/use-names";
import type { RoundEntry } from "./use-round-entries";

function Progress({ entries }: { entries: RoundEntry[] }): ReactNode {
  const { t } = useTranslation("predictions");
  const open = entries.filter((entry) => entry.open);
  const unpicked = open.filter(({ saved }) => !saved).length;
  const points = entries.reduce((sum, { saved }) => sum + (saved?.points ?? 0), 0);
  const parts = [];
  if (open.length > 0)
    parts.push(unpicked > 0 ? t("round.unpicked", { count: unpicked }) : t("round.allPicked"));
  if (open.length === 0 || points > 0) parts.push(t("points", { count: points }));
  return (
    <Text variant="small" weight="semibold" color={unpicked > 0 ? "$warning" : "$success"} centered>
      {parts.join(" · ")}
    </Text>
  );
}

interface RoundHeadingProps {
  /** Undefined for the followed teams' matches, which belong to no one round. */
  round: Round | undefined;
  entries: RoundEntry[];
  onRound: (round: string) => void;
}

export function RoundHeading({ round, entries, onRound }: RoundHeadingProps): ReactNode {
  const { t } = useTranslation("predictions");
  const names = useNames();
  const arrow = (side: "previous" | "following"): ReactNode => {
    const target = round?.[side];
    return (
      round && (
        <IconButton
          icon={side === "previous" ? ChevronLeft : ChevronRight}
          label={t(`round.${side}`)}
          disabled={!target}
          onPress={() => target && onRound(target)}
        />
      )
    );
  };
  return (
    <Row>
      {arrow("previous")}
      <Column flex={1}>
        <Text role="heading" aria-level={2} variant="title" centered>
          {round?.round ? names.round(round.round) : t("round.comingUp")}
        </Text>
        <Progress entries={entries} />
      </Column>
      {arrow("following")}
    </Row>
  );
}
