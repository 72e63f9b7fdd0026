import { Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Star, markColors } from "./glyphs";
import { DoubtMark, Mark, NewMark, ScoringMarks } from "./marks";
import type { ShownPlayer } from "./sides";

const entries = [
  {
    key: "isNew",
    mark: <NewMark />,
    on: (p: ShownPlayer) => p.isNew && !p.doubtful && p.rating == null,
  },
  { key: "doubtful", mark: <DoubtMark />, on: (p: ShownPlayer) => p.doubtful },
  {
    key: "best",
    mark: (
      <Mark fill={markColors.action}>
        <Star />
      </Mark>
    ),
    on: (p: ShownPlayer) => p.bestPlayer,
  },
  { key: "assist", mark: <ScoringMarks assists={1} />, on: (p: ShownPlayer) => p.assists },
  { key: "ownGoal", mark: <ScoringMarks ownGoals={1} />, on: (p: ShownPlayer) => p.ownGoals },
] as const;

/** Explains those of the less obvious marks that these players carry. */
export function Legend({ players }: { players: ShownPlayer[] }): ReactNode {
  const { t } = useTranslation("lineups");
  const shown = entries.filter(({ on }) => players.some(on));
  if (shown.length === 0) return null;
  return (
    <Row aria-hidden flexWrap="wrap" justifyContent="center" columnGap="$md" rowGap="$xs">
      {shown.map(({ key, mark }) => (
        <Row key={key} gap="$sm" flexShrink={1}>
          {mark}
          <Text variant="caption" muted flexShrink={1}>
            {t(`player.${key}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
