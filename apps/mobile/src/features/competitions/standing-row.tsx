import type { Standing } from "@football/domain/api/catalog";
import { sizeForWholeWords } from "@football/domain/pitch-names";
import { TeamBadge } from "@football/ui/avatar";
import { Icon } from "@football/ui/icon";
import { Pressable } from "@football/ui/pressable";
import { spokenAs } from "@football/ui/spoken";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { type ColorName, space } from "@football/ui/theme";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { useNames } from "../../i18n/use-names";
import { openTeam } from "../../navigation/links";
import { ResultBadge } from "../matches/result-badge";
import { placeOf, type TableColumn } from "./table-columns";

export const POSITION_WIDTH = 32;
const NARROW_WINDOW = 360;
export const FORM_WIDTH = 131;
/** The page's padding, the position and the row's own edges. */
const ROW_FRAME = 2 * space.lg + POSITION_WIDTH + 6;
const BADGE_SIZE = 22;
const NAME_SIZES = { usual: 12, smallest: 10 };

interface StandingRowProps {
  row: Standing;
  columns: TableColumn[];
  zoneColor: ColorName | undefined;
  showsForm: boolean;
  highlighted: boolean;
}

export function StandingRow({
  row,
  columns,
  zoneColor,
  showsForm,
  highlighted,
}: StandingRowProps): ReactNode {
  const { t } = useTranslation(["competitions", "matches"]);
  const names = useNames();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const narrow = windowWidth < NARROW_WINDOW;
  const teamName = names.shortTeam(row.team);
  const besideName = (narrow ? 0 : BADGE_SIZE + space.sm) + (showsForm ? FORM_WIDTH : 0);
  const nameRoom = columns.reduce(
    (room, { width }) => room - width,
    windowWidth - ROW_FRAME - besideName,
  );
  const fitting = sizeForWholeWords(teamName, nameRoom / fontScale);
  const { position, zone } = placeOf(row);
  const climb = row.position - position;
  const playing = row.live?.inPlay && t("playing", row.live.inPlay);
  const form = showsForm ? (row.form ?? []) : [];
  const spoken = [
    `${position}. ${names.team(row.team)}`,
    ...columns.map(({ name, write }) => `${t(`column.${name}`)} ${write(row)}`),
    ...form.map((result) => t(`matches:result.${result}`)),
    zone && t(`zone.${zone}`),
    playing,
  ];
  return (
    <Pressable
      testID={`standing-${row.teamId}`}
      {...spokenAs(spoken.filter(Boolean).join(", "))}
      position="relative"
      flexDirection="row"
      alignItems="center"
      paddingRight="$xs"
      borderTopWidth={1}
      borderColor="$divider"
      backgroundColor={highlighted ? "$highlight" : "transparent"}
      onPress={() => openTeam(row.teamId)}
    >
      {zoneColor && (
        <Column
          position="absolute"
          top={0}
          bottom={0}
          left={0}
          width={4}
          backgroundColor={`$${zoneColor}`}
        />
      )}
      <Column width={POSITION_WIDTH} alignItems="center">
        <Text variant="caption" muted tabular>
          {position}
        </Text>
        {climb !== 0 && (
          <Icon
            icon={climb > 0 ? ArrowUp : ArrowDown}
            size={12}
            color={climb > 0 ? "success" : "danger"}
          />
        )}
      </Column>
      {!narrow && <TeamBadge name={row.team.name} imageUrl={row.team.badgeUrl} size={BADGE_SIZE} />}
      <Column flex={1} marginLeft={narrow ? 0 : "$sm"}>
        <Text
          variant="caption"
          weight={highlighted ? "bold" : "semibold"}
          fontSize={Math.max(NAME_SIZES.smallest, Math.min(NAME_SIZES.usual, fitting))}
        >
          {teamName}
        </Text>
        {playing ? (
          <Text variant="micro" weight="semibold" color="$live">
            {playing}
          </Text>
        ) : null}
      </Column>
      {form.length > 0 && (
        <Row gap="$xxs" marginHorizontal="$xs">
          {form.map((result, index) => (
            <ResultBadge key={index} result={result} width={23} />
          ))}
        </Row>
      )}
      {columns.map(({ name, width, decisive, write }) => (
        <Text
          key={name}
          variant="caption"
          weight={decisive ? "bold" : "regular"}
          tabular
          // Montserrat's equal digits stand so far apart that two columns would read as one.
          letterSpacing={-0.8}
          centered
          minWidth={width}
        >
          {write(row)}
        </Text>
      ))}
    </Pressable>
  );
}
