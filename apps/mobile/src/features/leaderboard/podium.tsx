import type { Place } from "@football/domain/api/leaderboard";
import { Avatar } from "@football/ui/avatar";
import { Icon } from "@football/ui/icon";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import Crown from "lucide-react-native/icons/crown";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../i18n/use-format";

export type NamedPlace = Place & { displayName: string };

const steps = [
  { medal: "$gold", height: 76, avatar: 60 },
  { medal: "$silver", height: 58, avatar: 48 },
  { medal: "$bronze", height: 44, avatar: 48 },
] as const;

export const PODIUM_SIZE = steps.length;

function Step({ place, own }: { place: NamedPlace; own: boolean }): ReactNode {
  const { t } = useTranslation("leaderboard");
  const format = useFormat();
  const { rank, displayName, points } = place;
  // By rank, not by position, so that tied players stand equally high.
  const { medal, height, avatar } = steps[(rank ?? PODIUM_SIZE) - 1] ?? steps[2];
  return (
    <>
      {rank === 1 && <Icon icon={Crown} size={20} color="gold" filled />}
      <Column padding={2} borderRadius="$round" borderWidth={2} borderColor={medal}>
        <Avatar name={displayName} size={avatar} />
      </Column>
      <Text variant="small" weight="semibold" maxWidth="100%" numberOfLines={2} centered>
        {displayName}
      </Text>
      <Text variant="caption" muted centered tabular>
        {t("points", { count: points, points: format.number(points) })}
      </Text>
      <Column
        alignSelf="stretch"
        height={height}
        marginTop="$xs"
        justifyContent="center"
        borderTopLeftRadius="$box"
        borderTopRightRadius="$box"
        borderTopWidth={4}
        borderColor={medal}
        backgroundColor={own ? "$infoFill" : "$track"}
      >
        <Text variant="heading" centered>
          {rank}
        </Text>
      </Column>
    </>
  );
}

/** The first three, standing in the order 2, 1, 3. */
export function Podium({
  places,
  ownIndex,
}: {
  places: NamedPlace[];
  ownIndex: number | null;
}): ReactNode {
  return (
    <Row gap="$sm" alignItems="flex-end" borderBottomWidth={1} borderColor="$divider">
      {[1, 0, 2].map((index) => {
        const place = places[index];
        return (
          <Column key={index} flex={1} flexBasis={0} minWidth={0} gap="$xxs" alignItems="center">
            {place && <Step place={place} own={index === ownIndex} />}
          </Column>
        );
      })}
    </Row>
  );
}
