// Import this first, to give Node the gaps that Hermes has.
for (const part of ["PluralRules", "RelativeTimeFormat", "DisplayNames", "ListFormat"]) {
  Reflect.deleteProperty(Intl, part);
}

// On Android it has been seen to ignore `hourCycle`, and so to fall back to a 12-hour clock.
const { DateTimeFormat } = Intl;
Intl.DateTimeFormat = function (locale?: string, options?: Intl.DateTimeFormatOptions) {
  return new DateTimeFormat(locale, { ...options, hourCycle: undefined });
} as typeof DateTimeFormat;
