import type { Standing, Zone } from "@football/domain/api/catalog";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { ColorName } from "@football/ui/theme";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

export type ZoneColors = Map<Zone, ColorName>;

const dangers: Partial<Record<Zone, ColorName>> = {
  relegation: "redCard",
  relegation_play_offs: "bronze",
};
const rewards: ColorName[] = ["action", "live", "gold", "silver", "color", "navy"];

/** From the top of the table down, so that no two of its zones look alike. */
export function zoneColorsOf(rows: Standing[]): ZoneColors {
  const zones = new Set(rows.flatMap(({ zone }) => zone ?? []));
  return new Map(
    [...zones].map((zone, index) => [zone, dangers[zone] ?? rewards[index] ?? "silver"]),
  );
}

export function ZoneLegend({ colors }: { colors: ZoneColors }): ReactNode {
  const { t } = useTranslation("competitions");
  if (colors.size === 0) return null;
  return (
    <Row aria-hidden flexWrap="wrap" columnGap="$md" rowGap="$xs" paddingHorizontal="$xs">
      {[...colors].map(([zone, color]) => (
        <Row key={zone} gap="$xs" maxWidth="100%">
          <Column width={4} height={13} borderRadius={2} backgroundColor={`$${color}`} />
          <Text variant="caption" muted flexShrink={1}>
            {t(`zone.${zone}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
