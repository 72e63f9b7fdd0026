import type { Figure } from "@football/domain/api/lineups";
import { Badge } from "@football/ui/badge";
import { Button } from "@football/ui/button";
import { Sheet } from "@football/ui/sheet";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { useColors } from "@football/ui/theme-provider";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useNames } from "../../i18n/use-names";
import { openPlayer } from "../../navigation/links";
import { FollowButton } from "../follows/follow-button";
import { playerTarget } from "../follows/use-follows";
import { PlayerDisc } from "./player-disc";
import { keyOf, type OpenPlayer, shirtOf, type ShownPlayer, type Side } from "./sides";
import { usePlayerWords, useRatingText } from "./use-player-words";

/** Each line's figure, and the attempts that it is a share of. */
const figureLines = [
  ["saves"],
  ["goalsConceded"],
  ["shotsOnTarget", "shots"],
  ["passes"],
  ["keyPasses"],
  ["dribblesWon", "dribbles"],
  ["duelsWon", "duels"],
  ["tackles"],
  ["interceptions"],
  ["foulsCommitted"],
  ["foulsDrawn"],
] as const satisfies readonly (readonly [Figure, Figure?])[];

function Figures({ player }: { player: ShownPlayer }): ReactNode {
  const { t } = useTranslation("lineups");
  const { figures = {}, minutes, position } = player;
  if (minutes == null) return null;
  const lines = figureLines.flatMap(([figure, attempts]) => {
    const [value, total] = [figures[figure], attempts && figures[attempts]];
    const keepsGoal = figure === "saves" || figure === "goalsConceded";
    if ((value ?? total) === undefined || (keepsGoal && position !== "goalkeeper")) return [];
    return {
      label: t(`figures.${figure}`),
      value: total ? `${value ?? 0}/${total}` : (value ?? 0),
    };
  });
  return (
    <Column role="list">
      {[{ label: t("figures.minutes"), value: minutes }, ...lines].map(({ label, value }) => (
        <Row
          key={label}
          role="listitem"
          gap="$md"
          paddingVertical="$sm"
          borderTopWidth={1}
          borderColor="$divider"
        >
          <Text variant="small" flex={1}>
            {label}
          </Text>
          <Text variant="label" tabular>
            {value}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

function PlayerSheet(props: { player: ShownPlayer; side: Side; onClose: () => void }): ReactNode {
  const { player, side, onClose } = props;
  const { playerId, name, photoUrl, rating, recentStarts } = player;
  const { t } = useTranslation("lineups");
  const { t: common } = useTranslation();
  const words = usePlayerWords();
  const ratingText = useRatingText();
  const team = useNames().team(side.team);
  const { divider } = useColors();
  const deeds = words.deeds(player);
  const story = side.probable
    ? [t("sheet.recentStarts", { starts: recentStarts, count: side.probable.recentMatches })]
    : words.movements(player);

  return (
    <Sheet open title={name} closeLabel={common("close")} onClose={onClose}>
      <Row gap="$md">
        <PlayerDisc player={player} shirt={shirtOf(player, side)} size={60} edge={divider} />
        <Column flex={1}>
          <Text variant="label">{team}</Text>
          <Text variant="caption" muted>
            {words.identity(player).join(" · ")}
          </Text>
        </Column>
        {rating != null && (
          <Column alignItems="center">
            <Text variant="hero" color={player.bestPlayer ? "$link" : "$color"}>
              {ratingText(rating)}
            </Text>
            <Text variant="micro" muted>
              {t("sheet.rating")}
            </Text>
          </Column>
        )}
      </Row>
      {deeds.length > 0 && (
        <Row flexWrap="wrap" gap="$sm">
          {deeds.map((deed) => (
            <Badge key={deed} label={deed} tone="info" />
          ))}
        </Row>
      )}
      {story.length > 0 && <Text variant="small">{story.join("\n")}</Text>}
      <Figures player={player} />
      {playerId !== null && player.hasPage && (
        <Row gap="$sm" alignItems="stretch">
          <Column flex={1}>
            <FollowButton target={playerTarget({ id: playerId, name, photoUrl })} />
          </Column>
          <Column flex={1}>
            <Button
              variant="outline"
              role="link"
              label={t("sheet.page")}
              onPress={() => {
                onClose();
                openPlayer(playerId);
              }}
            />
          </Column>
        </Row>
      )}
    </Sheet>
  );
}

/** The sheet looks its player up on every render, so that his figures move with a live match. */
export function usePlayerSheet(sides: Side[]): { open: OpenPlayer; sheet: ReactNode } {
  const [chosen, setChosen] = useState<{ teamId: string; key: string }>();
  const side = sides.find(({ team }) => team.id === chosen?.teamId);
  const players = [...(side?.eleven?.starters ?? []), ...(side?.lineup?.subs ?? [])];
  const player = players.find((listed) => keyOf(listed) === chosen?.key);
  return {
    open: (listed, { team }) => setChosen({ teamId: team.id, key: keyOf(listed) }),
    sheet: side && player && (
      <PlayerSheet player={player} side={side} onClose={() => setChosen(undefined)} />
    ),
  };
}
