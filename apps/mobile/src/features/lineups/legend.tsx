import { Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Star, markColors } from "./glyphs";
import { type Layer, layerFor } from "./layers";
import { DoubtMark, Mark, NewMark, ScoringMarks } from "./marks";
import type { ShownPlayer, Side } from "./sides";

const entries = [
  {
    key: "isNew",
    mark: <NewMark />,
    on: (p: ShownPlayer) => p.isNew && p.chance === undefined && p.rating == null,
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
function MarkKey({ players }: { players: ShownPlayer[] }): ReactNode {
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

function useHint(sides: Side[], layer: Layer): string | null {
  const { t } = useTranslation("lineups");
  if (sides.some((side) => layerFor(side, layer) === "chance")) return t("layers.chanceHint");
  if (layer !== "season") return null;
  const total = (count: "played" | "counted"): number =>
    sides.reduce((sum, { background }) => sum + (background?.[count] ?? 0), 0);
  const cover = { counted: total("counted"), played: total("played") };
  const partial = cover.counted < cover.played ? ` ${t("layers.seasonCover", cover)}` : "";
  return t("layers.seasonHint") + partial;
}

export function Legend({ sides, layer }: { sides: Side[]; layer: Layer }): ReactNode {
  const hint = useHint(sides, layer);
  const marked = layer === "match" || layer === "chance" ? sides : [];
  return (
    <>
      {hint !== null && (
        <Text variant="caption" muted centered>
          {hint}
        </Text>
      )}
      <MarkKey players={marked.flatMap(({ eleven }) => eleven?.starters ?? [])} />
    </>
  );
}
