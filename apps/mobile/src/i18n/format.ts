import type { Locale } from "@football/domain/languages";
import { MINUTE } from "@football/domain/time";
import { toZonedTime } from "date-fns-tz/toZonedTime";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import type { Clock } from "../device/region-settings";
import { dateLocaleOf, i18n } from "./i18n";

/** An ISO time, epoch milliseconds or a date. */
type Instant = string | number | Date;

export interface Format {
  /** 20:45, or 8:45 PM where the device says so. */
  time: (instant: Instant) => string;
  /** Sat */
  weekday: (instant: Instant) => string;
  /** 12 Jun; with the year once that is not obvious. */
  shortDate: (instant: Instant) => string;
  /** 12 June 2026 */
  date: (instant: Instant) => string;
  /** Today, Tomorrow, Yesterday or Sat 12 Jun; with the year once that is not obvious. */
  day: (instant: Instant) => string;
  /** Today, 20:45 */
  dayAndTime: (instant: Instant) => string;
  /** 5 minutes ago */
  timeAgo: (instant: Instant) => string;
  number: (value: number) => string;
  /** 1.80, with so many decimals. */
  decimal: (value: number, digits: number) => string;
  /** 45% for 0.45 */
  percent: (share: number) => string;
  /** €62.5m for 62500000 and EUR, or €62.5–70m with an upper end. */
  fee: (amount: number, currency: string, upTo?: number) => string;
}

interface FormatSettings {
  locale: Locale;
  clock: Clock;
  now: () => number;
}

const currencySymbols: Record<string, string> = { EUR: "€", GBP: "£", USD: "US$", BRL: "R$" };
const nearDays = ["day.yesterday", "day.today", "day.tomorrow"] as const;
const HALF_A_YEAR_IN_DAYS = 183;

export function createFormat({ locale, clock, now }: FormatSettings): Format {
  const t = i18n.getFixedT(locale, "common");
  const options = { locale: dateLocaleOf(locale) };
  // Made at their first use, which the first screen is spared.
  let numbers: Intl.NumberFormat | undefined;
  let percents: Intl.NumberFormat | undefined;
  const decimals: Intl.NumberFormat[] = [];
  const number: Format["number"] = (value) =>
    (numbers ??= new Intl.NumberFormat(locale, { maximumFractionDigits: 1 })).format(value);

  // `formatInTimeZone` does the same, but imports all of date-fns.
  const time: Format["time"] = (instant) =>
    format(
      clock.timeZone ? toZonedTime(instant, clock.timeZone) : instant,
      clock.has24Hours() ? "HH:mm" : "h:mm\u00a0a",
      options,
    );

  const withYearIfFar = (instant: Instant, pattern: string): string => {
    const far = Math.abs(differenceInCalendarDays(instant, now())) > HALF_A_YEAR_IN_DAYS;
    return format(instant, far ? t("datePattern.dayWithYear") : pattern, options);
  };

  const day: Format["day"] = (instant) => {
    const near = nearDays[differenceInCalendarDays(instant, now()) + 1];
    return near ? t(near) : withYearIfFar(instant, t("datePattern.day"));
  };

  return {
    time,
    day,
    weekday: (instant) => format(instant, t("datePattern.weekday"), options),
    shortDate: (instant) => withYearIfFar(instant, "d MMM"),
    date: (instant) => format(instant, t("datePattern.long"), options),
    dayAndTime: (instant) => `${day(instant)}, ${time(instant)}`,
    timeAgo: (instant) =>
      now() - new Date(instant).getTime() < MINUTE
        ? t("justNow")
        : formatDistanceStrict(instant, now(), {
            ...options,
            addSuffix: true,
            roundingMethod: "floor",
          }),
    number,
    decimal(value, digits) {
      const places = { minimumFractionDigits: digits, maximumFractionDigits: digits };
      return (decimals[digits] ??= new Intl.NumberFormat(locale, places)).format(value);
    },
    percent: (share) =>
      (percents ??= new Intl.NumberFormat(locale, { style: "percent" })).format(share),
    // Written out by hand, since Hermes on iOS has no compact notation.
    fee: (amount, currency, upTo = amount) => {
      const symbol = currencySymbols[currency] ?? currency;
      const [key, unit] =
        upTo >= 1e6 ? (["fee.millions", 1e6] as const) : (["fee.thousands", 1e3] as const);
      const figures = new Set([amount, upTo].map((each) => number(each / unit)));
      return t(key, { symbol, amount: [...figures].join("–") });
    },
  };
}
