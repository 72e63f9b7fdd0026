import type { Currency, Fee } from "@football/domain/api/rumors";
import type { Language } from "@football/domain/languages";

export interface Amount {
  fee: Fee;
  start: number;
  end: number;
}

const spellings = {
  1: "one|un|um",
  2: "two|dos|dois|deux",
  3: "three|tres|três|trois",
  4: "four|cuatro|quatro|quatre",
  5: "five|cinco|cinq",
  6: "six|seis",
  7: "seven|siete|sete|sept",
  8: "eight|ocho|oito|huit",
  9: "nine|nueve|nove|neuf",
  10: "ten|diez|dez|dix|dizaine de",
  15: "fifteen|quince|quinze|quinzaine de",
  20: "twenty|veinte|vinte|vingt|vingtaine de",
  30: "thirty|treinta|trinta|trente|trentaine de",
  40: "forty|cuarenta|quarenta|quarante|quarantaine de",
  50: "fifty|cincuenta|cinquenta|cinquante|cinquantaine de",
  100: "cien|cem|centaine de",
};
const spelledNumbers = new Map(
  Object.entries(spellings).flatMap(([value, words]) =>
    words.split("|").map((word) => [word, Number(value)]),
  ),
);

const multipliers: [RegExp, number][] = [
  [/^(bn|billion|bilh|milliard|mil mil)/, 1e9],
  [/^(k|mil)$/, 1e3],
  [/^(m|kilos)/, 1e6],
];

const currencies: [RegExp, Currency | null][] = [
  [/pesos/, null],
  [/r\$|reais/, "BRL"],
  [/€|eur|^me$/, "EUR"],
  [/£|pound|libra|livre|gbp/, "GBP"],
  [/\$|d[oó]l+ar|usd/, "USD"],
];

const SIGN = String.raw`r\$|us\$|u\$s|usd|[€£$]`;
const GROUPED = String.raw`\d{1,3}(?:[., \u00a0\u202f]\d{3})+(?!\d)`;
const DECIMAL = String.raw`\d, \d(?!\d)|\d{1,9}(?:[.,]\d{1,2}(?!\d))?`;
const SPELLED = Object.values(spellings).join("|");
// "22+7 millones" is a fee and its add-ons; "entre 30 y 40 millones" starts at the first figure.
const SECOND_FIGURE = String.raw`(?: ?\+ ?|[-–]| (?:y|e|et|ou|and) )(?:\d{1,3}|${SPELLED})(?= ?m)`;
// "Vingt-cinq" and "treinta y cinco" are one figure.
const UNITS_DIGIT = String.raw`(?:-| (?:y|e|et) )(?:${Object.values(spellings).slice(0, 9).join("|")})`;
const UNIT = String.raw`mil mil[lh]\p{L}+|mil[lh]\p{L}+|bilh\p{L}+|billion|bn|kilos|mil|mi|me|m|k`;
const CURRENCY = String.raw`[€£$]|euros?|eur|pounds|libras|livres|d[oó]l+ar\p{L}*|usd|reais|pesos`;

const amountPattern = new RegExp(
  String.raw`(?:(?<sign>${SIGN})\s?|(?<![\p{L}\d.,]))` +
    String.raw`(?<figure>${GROUPED}|${DECIMAL}|(?:${SPELLED})(?:${UNITS_DIGIT})?(?!\p{L}))(?:${SECOND_FIGURE})?` +
    String.raw`(?:[\s-]?(?<unit>${UNIT})(?!\p{L}))?` +
    String.raw`(?:\s?(?:de |d['’])?(?<currency>${CURRENCY})(?!\p{L}))?`,
  "giu",
);
const grouped = new RegExp(`^${GROUPED}$`);

function valueOf(figure: string): number {
  if (grouped.test(figure)) return Number(figure.replace(/\D/g, ""));
  if (/^\d/.test(figure)) return Number(figure.replace(/, ?/, "."));
  const [first = 0, second = 0] = figure
    .split(/-| (?:y|e|et) /)
    .map((word) => spelledNumbers.get(word) ?? 0);
  return first >= 10 ? first + second : first;
}

function feeOf(parts: Partial<Record<string, string>>, language: Language): Fee | null {
  const [sign, figure, unit, word] = ["sign", "figure", "unit", "currency"].map(
    (name) => parts[name]?.toLowerCase() ?? "",
  ) as [string, string, string, string];
  const multiplier = multipliers.find(([pattern]) => pattern.test(unit))?.[1] ?? 1;
  const named = currencies.find(([pattern]) => pattern.test(sign || word || unit));
  // A bare "60 millones" is in euros; a bare "60 million" could as well be in pounds.
  const implied = language !== "en" && multiplier === 1e6 ? "EUR" : null;
  const currency = named ? named[1] : implied;
  return currency && { amount: Math.round(valueOf(figure) * multiplier), currency };
}

/** Sums of money as the press writes them: €60m, 60 M€, 60 millones, R$ 30 milhões. */
export function findAmounts(text: string, language: Language): Amount[] {
  return [...text.matchAll(amountPattern)].flatMap(({ groups = {}, index, 0: matched }) => {
    const fee = feeOf(groups, language);
    return fee ? { fee, start: index, end: index + matched.length } : [];
  });
}
