import { describe, expect, it } from "vitest";
import { type ColorName, radius, space, themes, tones } from "./theme";

function luminance(hex: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((start) => {
    const value = Number.parseInt(hex.slice(start, start + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first: string, second: string) {
  const [a, b] = [luminance(first) + 0.05, luminance(second) + 0.05];
  return Math.max(a / b, b / a);
}

const grounds = ["background", "card", "track", "highlight"] as const;
const inks = ["color", "muted", "link", "live", "danger", "success", "warning"] as const;
const pairs: (readonly [text: ColorName, fill: ColorName])[] = [
  ...grounds.flatMap((fill) => inks.map((text) => [text, fill] as const)),
  ...Object.values(tones).map(({ text, fill }) => [text, fill] as const),
  ["onAction", "action"],
  ["onDanger", "danger"],
  ["onNavy", "navy"],
  ["onNavyMuted", "navy"],
  ["onNavy", "pitch"],
];

describe.each(Object.entries(themes))("the %s theme", (_, colors) => {
  it("gives text a contrast of 4.5", () => {
    const faint = pairs.filter(([text, fill]) => !(contrast(colors[text], colors[fill]) >= 4.5));
    expect(faint).toEqual([]);
  });

  it("shares no name with a radius or a space", () => {
    expect(Object.keys({ ...radius, ...space }).filter((name) => name in colors)).toEqual([]);
  });
});
