import type { Absence } from "@football/domain/api/lineups";
import { isSamePlayer } from "@football/domain/lineup-on-pitch";
import { missesOf, type OwnPlayer } from "@football/domain/own-xi";
import { ListRow } from "@football/ui/list-row";
import { Column } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { space } from "@football/ui/theme";
import { useColors } from "@football/ui/theme-provider";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useNames } from "../../../i18n/use-names";
import { AbsenceBadge, useAbsenceText } from "../absence";
import { PlayerDisc } from "../player-disc";
import { type GuessedSide, keyOf, shirtOf, type ShownPlayer } from "../sides";
import { usePlayerWords } from "../use-player-words";

interface ReplacementsProps {
  leaving: OwnPlayer;
  side: GuessedSide;
  /** The fan's eleven as it stands. */
  starters: ShownPlayer[];
  absences: Absence[];
  onChoose: (arriving: OwnPlayer) => void;
}

/** Who can take a starter's place: the squad, his own position first, and then the other starters. */
export function Replacements(props: ReplacementsProps): ReactNode {
  const { leaving, side, starters, absences, onChoose } = props;
  const { t } = useTranslation("lineups");
  const names = useNames();
  const words = usePlayerWords();
  const absenceText = useAbsenceText();
  const { divider } = useColors();
  const absenceOf = (player: ShownPlayer): Absence | undefined =>
    absences.find((absence) => isSamePlayer(absence, player));
  const rank = (player: ShownPlayer): number =>
    2 * Number(absenceOf(player)?.status === "missing") +
    Number(player.position !== leaving.position);

  const inGoal = leaving.slot?.row === 1;
  const squad = missesOf([...side.probable.starters, ...side.probable.reserves], starters)
    .filter(({ position }) => position === null || (position === "goalkeeper") === inGoal)
    .sort((a, b) => rank(a) - rank(b));
  const teamMates = starters.filter(
    (player) => !inGoal && player.slot?.row !== 1 && !isSamePlayer(player, leaving),
  );
  const groups = [
    { title: squad.length > 0 ? t("own.squad") : t("own.nobody"), players: squad },
    ...(teamMates.length > 0 ? [{ title: t("own.changePlaces"), players: teamMates }] : []),
  ];

  return groups.map(({ title, players }) => (
    <Column key={title} role="group" aria-label={title} marginHorizontal={-space.md}>
      <Text variant="caption" weight="semibold" muted paddingHorizontal="$md" paddingBottom="$xs">
        {title}
      </Text>
      {players.map((player) => {
        const absence = absenceOf(player);
        const note = absence
          ? [absenceText(absence, absence.carried)]
          : words.fact(player, side, "chance");
        const shirt = shirtOf({ ...player, slot: null }, side);
        return (
          <ListRow
            key={keyOf(player)}
            title={player.name}
            subtitle={[...(player.position ? [names.position(player.position)] : []), ...note].join(
              " · ",
            )}
            leading={<PlayerDisc player={player} shirt={shirt} size={36} edge={divider} />}
            trailing={absence && <AbsenceBadge absence={absence} />}
            onPress={() => onChoose(player)}
          />
        );
      })}
    </Column>
  ));
}
