export const MIN_DISPLAY_NAME_LENGTH = 3;
export const MAX_DISPLAY_NAME_LENGTH = 20;

// Emoji are built with characters that are invisible anywhere else.
const pictograph = String.raw`\p{Extended_Pictographic}[\ufe0f\u{1f3fb}-\u{1f3ff}]?`;
const emoji = new RegExp(
  [
    // The flags of England, Scotland and Wales, then of countries.
    String.raw`\u{1f3f4}\u{e0067}\u{e0062}(?:\u{e0065}\u{e006e}\u{e0067}|\u{e0073}\u{e0063}\u{e0074}|\u{e0077}\u{e006c}\u{e0073})\u{e007f}`,
    String.raw`[\u{1f1e6}-\u{1f1ff}]{2}`,
    String.raw`[\d#*]\ufe0f?\u20e3`,
    String.raw`${pictograph}(?:\u200d${pictograph}){0,3}`,
  ].join("|"),
  "gu",
);

// Controls, zero-width and direction marks, blank fillers, and towers of accents.
const unprintable = /[\p{C}\u034f\u115f\u1160\u2800\u3164\uffa0]|[\ufe00-\ufe0f]|\p{M}{3}/u;

export function tidyDisplayName(text: string): string {
  return text.normalize("NFC").trim().replace(/\s+/g, " ");
}

/** Whether a tidied name has so many characters and nothing hidden. An emoji counts as one. */
export function isVisibleName(name: string, min: number, max: number): boolean {
  const plain = name.replace(emoji, "*");
  const length = plain.match(/\P{M}/gu)?.length ?? 0;
  return length >= min && length <= max && !unprintable.test(plain);
}

/** Whether a tidied name may be shown on the leaderboard. */
export function isDisplayName(name: string): boolean {
  return isVisibleName(name, MIN_DISPLAY_NAME_LENGTH, MAX_DISPLAY_NAME_LENGTH);
}
