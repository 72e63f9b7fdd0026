import type { Position } from "@football/domain/api/catalog";
import type { Figure, Figures } from "@football/domain/api/lineups";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../i18n/use-format";

/** Each line's figure, and the attempts that it is a share of. */
const groups = {
  attack: [
    ["shotsOnTarget", "shots"],
    ["dribblesWon", "dribbles"],
    ["foulsDrawn"],
    ["offsides"],
    ["penaltiesWon"],
    ["penaltiesScored"],
    ["penaltiesMissed"],
  ],
  passing: [["passesAccurate", "passes"], ["passAccuracy"], ["keyPasses"]],
  defence: [
    ["duelsWon", "duels"],
    ["tackles"],
    ["interceptions"],
    ["blocks"],
    ["dribbledPast"],
    ["foulsCommitted"],
    ["penaltiesConceded"],
  ],
  goalkeeping: [["saves"], ["goalsConceded"], ["penaltiesSaved"]],
} as const satisfies Record<string, readonly (readonly [Figure, Figure?])[]>;
type Group = keyof typeof groups;

const orders: Record<Position, Group[]> = {
  goalkeeper: ["goalkeeping", "passing", "defence", "attack"],
  defender: ["defence", "passing", "attack", "goalkeeping"],
  midfielder: ["attack", "passing", "defence", "goalkeeping"],
  forward: ["attack", "passing", "defence", "goalkeeping"],
};

export function FigureLine({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row role="listitem" gap="$md" paddingVertical="$sm" borderTopWidth={1} borderColor="$divider">
      <Text variant="small" flex={1}>
        {label}
      </Text>
      <Text variant="label" tabular>
        {value}
      </Text>
    </Row>
  );
}

/** Only what the provider sent, with the group that matters most for the position first. */
export function FigureGroups(props: { figures: Figures; position: Position | null }): ReactNode {
  const { figures, position } = props;
  const { t } = useTranslation("lineups");
  const format = useFormat();

  function lineOf(group: Group, figure: Figure, attempts?: Figure): ReactNode[] {
    const [value, total] = [figures[figure], attempts && figures[attempts]];
    const line = (name: Figure, text: string): ReactNode[] => [
      <FigureLine key={name} label={t(`figures.${name}`)} value={text} />,
    ];
    if (value === undefined)
      return attempts && total !== undefined ? line(attempts, format.number(total)) : [];
    // The provider counts these for everyone, in every match.
    const routine =
      figure.startsWith("penalties") || (group === "goalkeeping" && position !== "goalkeeper");
    if (routine && value === 0) return [];
    if (figure === "passAccuracy") return line(figure, format.percent(value / 100));
    if (!total) return line(figure, format.number(value));
    return line(
      figure,
      `${format.number(value)}/${format.number(total)} (${format.percent(value / total)})`,
    );
  }

  return orders[position ?? "midfielder"].map((group) => {
    const lines = groups[group].flatMap(([figure, attempts]) => lineOf(group, figure, attempts));
    const title = t(`groups.${group}`);
    return (
      lines.length > 0 && (
        <Column key={group} gap="$xs">
          <Text role="heading" aria-level={3} variant="caption" weight="semibold" muted>
            {title}
          </Text>
          <Column role="list" aria-label={title}>
            {lines}
          </Column>
        </Column>
      )
    );
  });
}
