import { foldText } from "@football/domain/fold-text";
import type { Language } from "@football/domain/languages";
import { HOUR, MINUTE, SECOND } from "@football/domain/time";
import { fromZonedTime } from "date-fns-tz/fromZonedTime";

export interface DateContext {
  language: Language;
  /** An IANA zone for dates that name none; UTC if absent. */
  timeZone?: string | undefined;
}

type CalendarDay = [year: number, month: number, day: number];

const MAX_DATE_LENGTH = 80;

/** How each month's name begins in English, Spanish, Portuguese and French. */
const months = [
  /^(jan|ene)/,
  /^fe[bv]/,
  /^mar/,
  /^a[pbv]r/,
  /^ma[yi]/,
  /^jui?n/,
  /^jui?l/,
  /^(aug|ago|aou)/,
  /^se[pt]/,
  /^o[cu]t/,
  /^nov/,
  /^d[ei][cz]/,
];

/** The abbreviations that publishers in the four languages use, by their hours from UTC. */
const zoneNames: [hours: number, names: string[]][] = [
  [11, ["aedt"]],
  [10, ["aest"]],
  [9, ["jst"]],
  [3, ["eest", "msk"]],
  [2, ["cest", "eet", "sast"]],
  [1, ["bst", "cet", "wat", "west"]],
  [0, ["z", "ut", "utc", "gmt", "wet"]],
  [-2, ["brst"]],
  [-3, ["art", "brt", "uyt"]],
  [-4, ["edt"]],
  [-5, ["est", "cdt", "cot", "pet"]],
  [-6, ["cst", "mdt"]],
  [-7, ["mst", "pdt"]],
  [-8, ["pst"]],
];
const zoneOffsets = new Map(
  zoneNames.flatMap(([hours, names]) => names.map((name) => [name, hours * HOUR] as const)),
);

const clockPattern = /(\d{1,2})[:h](\d\d)(?::(\d\d)(?:[.,]\d+)?)?(?: ?([ap])\.? ?m\b\.?)?/;

function namedDay(year = "", monthName = "", day = ""): CalendarDay {
  const month = months.findIndex((start) => start.test(monthName)) + 1;
  return [Number(year.length === 2 ? `20${year}` : year), month, Number(day)];
}

function readDay(text: string, language: Language): CalendarDay | null {
  const iso = /\b(\d{4})[-/.](\d\d?)[-/.](\d\d?)/.exec(text);
  if (iso) return [Number(iso[1]), Number(iso[2]), Number(iso[3])];

  // Before month-first, because "mar" also starts Tuesday in Spanish and French.
  const dayFirst =
    /\b(\d\d?)(?:st|nd|rd|th|er|o)?[ .-]+(?:de )?([a-z]{3,})[ .,-]+(?:del? )?(\d{4}|\d\d)\b/.exec(
      text,
    );
  if (dayFirst) return namedDay(dayFirst[3], dayFirst[2], dayFirst[1]);

  const monthFirst = /([a-z]{3,})\.? (\d\d?)(?:st|nd|rd|th)?,? +(\d{4})/.exec(text);
  if (monthFirst) return namedDay(monthFirst[3], monthFirst[1], monthFirst[2]);

  const numeric = /\b(\d\d?)[-/.](\d\d?)[-/.](\d{4})/.exec(text);
  if (!numeric) return null;
  const [first, second, year] = [Number(numeric[1]), Number(numeric[2]), Number(numeric[3])];
  if (second > 12) return [year, first, second];
  // English writes 01/02 both ways, and a guess could be months out.
  return language === "en" && first <= 12 && first !== second ? null : [year, second, first];
}

/** A last word that can only be a zone: "IST", "(AMT)" or "Asia/Kolkata", but not "hrs". */
const zonePattern = /^ ?[([]?(?!(?:hs|hrs|horas)\b)([a-z]{2,5}|[a-z]+\/[a-z_/]+)[)\]]?(?: \d{4})?$/;

/** The zone's distance from UTC, from what follows the time of day. */
function readOffset(text: string): number | undefined {
  const numeric = /^ ?(?:gmt|utc)? ?([+-])(\d\d?):?(\d\d)?(?![\d/.-])/.exec(text);
  if (!numeric) return zoneOffsets.get(/[a-z]+/.exec(text)?.[0] ?? "");
  const offset = Number(numeric[2]) * HOUR + Number(numeric[3] ?? 0) * MINUTE;
  if (offset > 14 * HOUR) return undefined;
  return numeric[1] === "-" ? -offset : offset;
}

/** Epoch milliseconds, or null when the text is not clearly a date. */
export function parseFeedDate(raw: string, { language, timeZone }: DateContext): number | null {
  const text = foldText(raw.trim().slice(0, MAX_DATE_LENGTH)).replace(/\s+/g, " ");
  if (/^\d{10}$/.test(text)) return Number(text) * SECOND;

  const clock = clockPattern.exec(text);
  const calendarDay = readDay(text.replace(clockPattern, " "), language);
  if (!calendarDay) return null;

  const [year, month, day] = calendarDay;
  const [, hours = "0", minutes = "0", seconds = "0", half] = clock ?? [];
  const hour = half ? (Number(hours) % 12) + (half === "p" ? 12 : 0) : Number(hours);
  const wall = new Date(Date.UTC(year, month - 1, day, hour, Number(minutes), Number(seconds)));
  const overflowed = wall.getUTCMonth() !== month - 1 || wall.getUTCHours() !== hour;
  if (overflowed || year < 1990) return null;

  const afterClock = clock ? text.slice(clock.index + clock[0].length) : "";
  const offset = readOffset(afterClock);
  if (offset !== undefined) return wall.getTime() - offset;
  // An abbreviation that we do not know could be half a day out, so its date is not clear.
  const named = zonePattern.exec(afterClock)?.[1];
  if (named && !named.includes("/")) return null;
  const time = fromZonedTime(wall.toISOString().slice(0, -1), named ?? timeZone ?? "UTC").getTime();
  return Number.isNaN(time) ? null : time;
}
