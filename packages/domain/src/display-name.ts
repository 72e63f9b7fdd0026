export const MIN_DISPLAY_NAME_LENGTH = 3;
export const MAX_DISPLAY_NAME_LENGTH = 20;

// Controls, zero-width and direction marks, blank fillers, and towers of accents.
const unprintable = /[\p{C}\u034f\u115f\u1160\u2800\u3164\uffa0]|\p{M}{3}/u;

export function tidyDisplayName(text: string): string {
  return text.normalize("NFC").trim().replace(/\s+/g, " ");
}

/** Whether a tidied name may be shown on the leaderboard. */
export function isDisplayName(name: string): boolean {
  const length = name.match(/\P{M}/gu)?.length ?? 0;
  return (
    length >= MIN_DISPLAY_NAME_LENGTH &&
    length <= MAX_DISPLAY_NAME_LENGTH &&
    !unprintable.test(name)
  );
}
