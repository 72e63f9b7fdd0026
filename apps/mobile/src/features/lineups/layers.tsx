import type { Background } from "@football/domain/api/lineups";
import { countryCode } from "@football/domain/country-code";
import { Ball } from "@football/ui/ball";
import type { ReactNode } from "react";
import { useFormat } from "../../i18n/use-format";
import { Boot, markColors } from "./glyphs";
import { Mark, toneColours } from "./marks";
import { backgroundOf, type ShownPlayer, type Side } from "./sides";

/** `match` has the ratings and the events. Each other layer puts one fact in their place. */
export type Layer = "chance" | "match" | "age" | "nationality" | "season";

const LIKELY = 0.75;
const EVEN = 0.5;
const FEWEST_MARKED = 6;

/** The layers that have something to show, the usual one first. */
export function layersOf(sides: Side[]): Layer[] {
  const known = sides.flatMap((side) =>
    (side.eleven?.starters ?? []).flatMap((player) => backgroundOf(player, side) ?? []),
  );
  // One or two marks among the starters would look like a fault.
  const isKnown = (fact: "age" | "nationality"): boolean =>
    known.filter((player) => player[fact] !== null).length >= FEWEST_MARKED;
  const offered: Record<Layer, boolean> = {
    chance: sides.some(({ probable }) => probable),
    match: sides.some(({ lineup }) => lineup),
    age: isKnown("age"),
    nationality: isKnown("nationality"),
    season: known.some(({ goals, assists }) => goals + assists > 0),
  };
  return (Object.keys(offered) as Layer[]).filter((layer) => offered[layer]);
}

/** An announced XI has no chances, and a probable one no match. */
export function layerFor(side: Side, layer: Layer): Layer {
  if (layer !== "chance" && layer !== "match") return layer;
  return side.probable ? "chance" : "match";
}

function ChanceMark({ chance, doubtful }: { chance: number; doubtful?: boolean }): ReactNode {
  const text = useFormat().percent(chance).replace(/\s/, "");
  if (doubtful) return <Mark text={`${text}?`} fill={markColors.yellowCard} />;
  const tone = chance >= LIKELY ? "good" : chance >= EVEN ? "fair" : "poor";
  return <Mark text={text} {...toneColours[tone]} />;
}

function SeasonMark({ goals, assists }: Background): ReactNode {
  return (
    <>
      {goals > 0 && (
        <Mark text={goals} paddingHorizontal={1}>
          <Ball />
        </Mark>
      )}
      {assists > 0 && (
        <Mark text={assists} paddingHorizontal={1}>
          <Boot />
        </Mark>
      )}
    </>
  );
}

interface LayerMarkProps {
  player: ShownPlayer;
  side: Side;
  layer: Exclude<Layer, "match">;
}

/** Nothing, where the fact is not known. */
export function LayerMark({ player, side, layer }: LayerMarkProps): ReactNode {
  const background = backgroundOf(player, side);
  const { chance, doubtful } = player;
  switch (layer) {
    case "chance":
      return chance != null && <ChanceMark chance={chance} doubtful={doubtful} />;
    case "age":
      return background?.age != null && <Mark text={background.age} />;
    case "nationality":
      return background?.nationality ? <Mark text={countryCode(background.nationality)} /> : null;
    case "season":
      return background && <SeasonMark {...background} />;
  }
}
