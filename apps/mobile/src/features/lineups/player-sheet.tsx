import { writeMinute } from "@football/domain/match-clock";
import { knownAs } from "@football/domain/pitch-names";
import { Badge } from "@football/ui/badge";
import { Button } from "@football/ui/button";
import { Sheet } from "@football/ui/sheet";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { useColors } from "@football/ui/theme-provider";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useNames } from "../../i18n/use-names";
import { openPlayer } from "../../navigation/links";
import { FollowButton } from "../follows/follow-button";
import { playerTarget } from "../follows/use-follows";
import { FigureGroups, FigureLine } from "./figure-groups";
import { PlayerDisc } from "./player-disc";
import { keyOf, type OpenPlayer, shirtOf, type ShownPlayer, type Side } from "./sides";
import { usePlayerWords, useRatingText } from "./use-player-words";

interface Listed {
  player: ShownPlayer;
  side: Side;
}

function Identity({ player, side }: Listed): ReactNode {
  const { t } = useTranslation("lineups");
  const words = usePlayerWords();
  const ratingText = useRatingText();
  const team = useNames().team(side.team);
  const { divider } = useColors();
  const origin = [...words.fact(player, side, "age"), ...words.fact(player, side, "nationality")];
  return (
    <Row gap="$md">
      <PlayerDisc player={player} shirt={shirtOf(player, side)} size={60} edge={divider} />
      <Column flex={1}>
        <Text variant="label">{team}</Text>
        <Text variant="caption" muted>
          {[words.identity(player), origin]
            .map((parts) => parts.join(" · "))
            .join("\n")
            .trim()}
        </Text>
      </Column>
      {player.rating != null && (
        <Column alignItems="center">
          <Text variant="hero" color={player.bestPlayer ? "$link" : "$color"}>
            {ratingText(player.rating)}
          </Text>
          <Text variant="micro" muted>
            {t("sheet.rating")}
          </Text>
        </Column>
      )}
    </Row>
  );
}

function Story({ player, side }: Listed): ReactNode {
  const { t } = useTranslation("lineups");
  const words = usePlayerWords();
  const { minutes, moments = [], recentStarts: starts } = player;
  const deeds = words.deeds(player);
  const count = side.probable?.recentMatches;
  const lines = [
    ...words.fact(player, side, "chance"),
    ...words.rivalry(player),
    ...(count === undefined ? [] : [t("sheet.recentStarts", { starts, count })]),
    ...words.fact(player, side, "season"),
  ];
  return (
    <>
      {deeds.length > 0 && (
        <Row flexWrap="wrap" gap="$sm">
          {deeds.map((deed) => (
            <Badge key={deed} label={deed} tone="info" />
          ))}
        </Row>
      )}
      {lines.length > 0 && <Text variant="small">{lines.join("\n")}</Text>}
      {(minutes != null || moments.length > 0) && (
        <Column role="list" aria-label={t("sheet.match")}>
          {minutes != null && <FigureLine label={t("figures.minutes")} value={String(minutes)} />}
          {moments.map((moment, index) => (
            <FigureLine
              key={index}
              label={words.moment(player, moment)}
              value={writeMinute(moment) || t("moment.untimed")}
            />
          ))}
        </Column>
      )}
      {minutes != null && (
        <FigureGroups figures={player.figures ?? {}} position={player.position} />
      )}
    </>
  );
}

interface PlayerSheetProps extends Listed {
  previous: Listed;
  next: Listed;
  onOpen: OpenPlayer;
  onClose: () => void;
}

function PlayerSheet({
  player,
  side,
  previous,
  next,
  onOpen,
  onClose,
}: PlayerSheetProps): ReactNode {
  const { playerId, name, photoUrl } = player;
  const { t } = useTranslation("lineups");
  const { t: common } = useTranslation();
  const steps = [
    { key: "previous", to: previous, icon: ChevronLeft, direction: "row" },
    { key: "next", to: next, icon: ChevronRight, direction: "row-reverse" },
  ] as const;
  const footer = steps.map(({ key, to, icon, direction }) => (
    <Button
      key={key}
      variant="ghost"
      icon={icon}
      label={knownAs(to.player.name)}
      aria-label={t(`sheet.${key}`, { name: to.player.name })}
      flex={1}
      flexDirection={direction}
      justifyContent="flex-start"
      paddingHorizontal={0}
      onPress={() => onOpen(to.player, to.side)}
    />
  ));

  return (
    <Sheet open title={name} closeLabel={common("close")} footer={footer} onClose={onClose}>
      <Identity player={player} side={side} />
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
      <Story player={player} side={side} />
    </Sheet>
  );
}

/** The sheet looks its player up on every render, so that his figures move with a live match. */
export function usePlayerSheet(sides: Side[]): { open: OpenPlayer; sheet: ReactNode } {
  const [chosen, setChosen] = useState<{ teamId: string; key: string }>();
  const listed = sides.flatMap((side) =>
    [...(side.eleven?.starters ?? []), ...(side.lineup?.subs ?? [])].map((player) => ({
      player,
      side,
    })),
  );
  const index = listed.findIndex(
    ({ player, side }) => side.team.id === chosen?.teamId && keyOf(player) === chosen.key,
  );
  const open: OpenPlayer = (player, { team }) => setChosen({ teamId: team.id, key: keyOf(player) });
  return {
    open,
    sheet: index !== -1 && (
      <PlayerSheet
        {...listed[index]!}
        previous={listed.at(index - 1)!}
        next={listed[(index + 1) % listed.length]!}
        onOpen={open}
        onClose={() => setChosen(undefined)}
      />
    ),
  };
}
