import type { Shirt } from "@football/domain/api/lineups";
import { colourDistance, contrast, DISTINCT_DISTANCE } from "@football/domain/shirt-colours";
import type { Colors } from "@football/ui/theme";

/** Against white. A paler colour would turn to mud or grey when shaded. */
const MIN_DEPTH = 2.5;
const SHADE = 0.58;

export interface ClubLook {
  /** Dark enough for the text of a navy card. */
  ground: string;
  bands: [main: string, trim: string];
}

function shaded(colour: string): string {
  return colour.replace(/[\da-f]{2}/gi, (channel) =>
    Math.round(Number.parseInt(channel, 16) * SHADE)
      .toString(16)
      .padStart(2, "0"),
  );
}

/** A club whose shirt is not known gets the app's navy. */
export function clubLook(shirt: Shirt | null | undefined, colors: Colors): ClubLook {
  const { navy, navyDeep, onNavy } = colors;
  if (!shirt) return { ground: navyDeep, bands: [navy, colors.onNavyMuted] };
  const { colour, numberColour } = shirt;
  const stands = numberColour && colourDistance(colour, numberColour) >= DISTINCT_DISTANCE;
  const isDeep = (each: string): boolean => contrast(each, onNavy) >= MIN_DEPTH;
  const trim = stands ? numberColour : isDeep(colour) ? onNavy : navy;
  const deep = [colour, trim].find(isDeep);
  return { ground: deep ? shaded(deep) : navyDeep, bands: [colour, trim] };
}
