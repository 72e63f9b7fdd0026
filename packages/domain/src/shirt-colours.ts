import type { Kit, Shirt } from "./api/lineups";

export interface DrawnShirt {
  colour: string;
  numberColour: string;
}

export type DrawnKit = Record<keyof Kit, DrawnShirt>;

const WHITE = "#ffffff";
const BLACK = "#000000";
const SPARE_OUTFIELD = [WHITE, "#1b2431", "#d6282f"];
const SPARE_GOALKEEPER = ["#f5c400", "#35c8e0", "#9b2fb5", "#1b2431", "#ff9ec4", "#ffffff"];
const READABLE_CONTRAST = 4.5;
const MID_TONE_CONTRAST = 3.2;
/** Below this distance two shirts read as one at a glance. Black to white is about 765. */
export const DISTINCT_DISTANCE = 135;

function channels(colour: string): [number, number, number] {
  const value = Number.parseInt(colour.slice(1), 16);
  return [value >> 16, (value >> 8) & 255, value & 255];
}

function luminance(colour: string): number {
  const [red = 0, green = 0, blue = 0] = channels(colour)
    .map((channel) => channel / 255)
    .map((share) => (share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** WCAG's contrast ratio of two `#rrggbb` colours. */
export function contrast(a: string, b: string): number {
  const ratio = (luminance(a) + 0.05) / (luminance(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** Distance in RGB, weighted for the eye's sensitivity to each channel. */
export function colourDistance(a: string, b: string): number {
  const [one, other] = [channels(a), channels(b)];
  return Math.sqrt(
    2 * (one[0] - other[0]) ** 2 + 4 * (one[1] - other[1]) ** 2 + 3 * (one[2] - other[2]) ** 2,
  );
}

/** White digits are the more legible on a mid tone, so it is shaded until they pass. */
function shadedForWhite(colour: string): string {
  const ratio = contrast(WHITE, colour);
  if (ratio < MID_TONE_CONTRAST || ratio >= READABLE_CONTRAST) return colour;
  const darker = channels(colour).map((channel) => Math.floor(channel * 0.96));
  return shadedForWhite(`#${darker.map((c) => c.toString(16).padStart(2, "0")).join("")}`);
}

function dress(reported: Shirt | null | undefined, spares: string[], worn: string[]): DrawnShirt {
  const standsOut = (colour: string): boolean =>
    worn.every((other) => colourDistance(colour, other) >= DISTINCT_DISTANCE);
  const shaded = reported && { ...reported, colour: shadedForWhite(reported.colour) };
  const own = shaded && standsOut(shaded.colour) ? shaded : undefined;
  const colour = own?.colour ?? spares.find(standsOut) ?? spares[0]!;
  const numberColour = [own?.numberColour ?? WHITE, WHITE].find(
    (choice) => contrast(choice, colour) >= READABLE_CONTRAST,
  );
  return { colour, numberColour: numberColour ?? BLACK };
}

/** The reported shirts, changed only where they are unknown, clash or hide their numbers. */
export function distinctKits(home?: Kit, away?: Kit): { home: DrawnKit; away: DrawnKit } {
  // A spare shirt for the home team must not force the visitors out of their real one.
  const visitors = !home?.outfield && away?.outfield ? [away.outfield.colour] : [];
  const homeShirt = dress(home?.outfield, SPARE_OUTFIELD, visitors);
  const awayShirt = dress(away?.outfield, SPARE_OUTFIELD, [homeShirt.colour]);
  const outfield = [homeShirt.colour, awayShirt.colour];
  const homeKeeper = dress(home?.goalkeeper, SPARE_GOALKEEPER, outfield);
  const awayKeeper = dress(away?.goalkeeper, SPARE_GOALKEEPER, [...outfield, homeKeeper.colour]);
  return {
    home: { outfield: homeShirt, goalkeeper: homeKeeper },
    away: { outfield: awayShirt, goalkeeper: awayKeeper },
  };
}
