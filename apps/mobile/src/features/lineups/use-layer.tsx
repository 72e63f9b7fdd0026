import { Chips } from "@football/ui/chips";
import { Column } from "@football/ui/stack";
import { space } from "@football/ui/theme";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { type Layer, layersOf } from "./layers";
import type { Side } from "./sides";

/** The chosen layer, or the usual one while that has nothing to show, and the chips that choose. */
export function useLayer(sides: Side[]): { layer: Layer; chips: ReactNode } {
  const { t } = useTranslation("lineups");
  const [choice, setChoice] = useState<Layer>();
  const layers = layersOf(sides);
  const layer = layers.find((each) => each === choice) ?? layers[0] ?? "match";
  const rated = sides.some(({ lineup }) => lineup?.starters.some(({ rating }) => rating !== null));
  const begun = sides.some(({ lineup }) =>
    lineup?.starters.some(({ minutes }) => minutes !== null),
  );
  const matchName = rated ? "rating" : begun ? "events" : "match";
  const options = layers.map((value) => ({
    value,
    label: t(`layers.${value === "match" ? matchName : value}`),
  }));
  return {
    layer,
    chips: layers.length > 1 && (
      <Column marginHorizontal={-space.lg} marginVertical={-space.xs}>
        <Chips label={t("layers.label")} options={options} value={layer} onChange={setChoice} />
      </Column>
    ),
  };
}
