const PARTICLE = /^(d[aeiou]s?|del|della|l[aeo]|van|von|der|den|te[rn]|el|al|ben|mac|st\.?)$/i;
const SUFFIX = /^(j[uú]nior|jr\.?|filho|neto)$/i;
const LARGEST_SIZE = 12;
export const SMALLEST_SIZE = 9;

/** "F. de Jong" gives "de Jong", and "Vinícius Júnior" stays whole. */
export function surname(name: string): string {
  const words = name.trim().split(/\s+/);
  let start = words.length - 1;
  if (start > 0 && SUFFIX.test(words[start]!) && !words[start - 1]!.endsWith(".")) start--;
  while (start > 1 && PARTICLE.test(words[start - 1]!)) start--;
  return words.slice(start).join(" ");
}

const isAbbreviated = (name: string): boolean => /^\p{L}\. /u.test(name);

/** As a sentence calls him: "J. Lucero" is Lucero, while João Ricardo is never just Ricardo. */
export function knownAs(name: string): string {
  return isAbbreviated(name) ? name.slice(3) : name;
}

/**
 * The surname, or the whole name where a team-mate shares it. On a sheet that abbreviates first
 * names, two whole words such as Yuri Alberto are what the player is known as.
 */
export function shortName(name: string, teamMates: readonly { name: string }[]): string {
  const short = surname(name);
  const goesByBoth = !isAbbreviated(name) && name.split(" ").length === 2;
  if (goesByBoth && teamMates.some((other) => isAbbreviated(other.name))) return name;
  const shared = teamMates.some((other) => other.name !== name && surname(other.name) === short);
  return shared ? name : short;
}

/** Roughly how many ems Montserrat SemiBold needs. Text cannot be measured before it is drawn. */
function ems(text: string): number {
  return Array.from(text).reduce((sum, letter) => {
    if (/[mwMW…]/.test(letter)) return sum + 1.05;
    if (/[iíìïıjlłI.' ]/.test(letter)) return sum + 0.3;
    if (/[frt-]/.test(letter)) return sum + 0.42;
    return sum + (letter === letter.toLowerCase() ? 0.65 : 0.76);
  }, 0);
}

/** The largest font size at which a name wraps between its words and never inside one. */
export function sizeForWholeWords(name: string, width: number): number {
  return Math.floor(width / Math.max(...name.split(/[ -]/).map(ems)));
}

/** One line at the smallest size. Letters go from the end of its name until all of it fits. */
export function fitCaption(write: (name: string) => string, name: string, width: number): string {
  const fits = (text: string): boolean => ems(text) * SMALLEST_SIZE <= width;
  const letters = Array.from(name);
  const cuts = letters.map((_, cut) =>
    cut === 0
      ? name
      : `${letters
          .slice(0, -cut)
          .join("")
          .replace(/[ .-]+$/, "")}…`,
  );
  return write(cuts.find((short) => fits(write(short))) ?? cuts.at(-1) ?? name);
}

/** A name on one line or two, at the largest size that fits the width. It may still be too long. */
export function fitName(name: string, width: number): { lines: string[]; fontSize: number } {
  const usual = width < 100 ? LARGEST_SIZE - 1 : LARGEST_SIZE;
  const longest = (lines: string[]): number => Math.max(...lines.map(ems));
  const sizeOf = (lines: string[]): number =>
    Math.min(usual, Math.floor((2 * width) / longest(lines)) / 2);
  const splits = [...name.matchAll(/[ -]/g)].map(({ index }) => [
    name.slice(0, index + 1).trim(),
    name.slice(index + 1),
  ]);
  const [evenest = [name]] = splits.sort((a, b) => longest(a) - longest(b));
  const lines = sizeOf([name]) === usual ? [name] : evenest;
  return { lines, fontSize: Math.max(SMALLEST_SIZE, sizeOf(lines)) };
}
