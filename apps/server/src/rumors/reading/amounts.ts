import type { Currency, Fee } from "@football/domain/api/rumors";
import type { Language } from "@football/domain/languages";

export interface Amount {
  fee: Fee;
  start: number;
  end: number;
}

const spelledNumbers = [
  "one|un|um",
  "two|dos|dois|deux",
  "three|tres|três|trois",
  "four|cuatro|quatro|quatre",
  "five|cinco|cinq",
  "six|seis",
  "seven|siete|sete|sept",
  "eight|ocho|oito|huit",
  "nine|nueve|nove|neuf",
  "ten|diez|dez|dix",
];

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
// "22+7 millones" is a fee and its add-ons; "entre 30 y 40 millones" starts at the first figure.
const SECOND_FIGURE = String.raw`(?: ?\+ ?| (?:y|e|et|ou|and) )\d{1,3}(?= ?m)`;
const UNIT = String.raw`mil mil[lh]\p{L}+|mil[lh]\p{L}+|bilh\p{L}+|billion|bn|kilos|mil|mi|me|m|k`;
const CURRENCY = String.raw`[€£$]|euros?|eur|pounds|libras|livres|d[oó]l+ar\p{L}*|usd|reais|pesos`;

const amountPattern = new RegExp(
  String.raw`(?:(?<sign>${SIGN})\s?|(?<![\p{L}\d.,]))` +
    String.raw`(?<figure>${GROUPED}|${DECIMAL}|${spelledNumbers.join("|")})(?:${SECOND_FIGURE})?` +
    String.raw`(?:[\s-]?(?<unit>${UNIT})(?!\p{L}))?` +
    String.raw`(?:\s?(?:de |d['’])?(?<currency>${CURRENCY})(?!\p{L}))?`,
  "giu",
);
const grouped = new RegExp(`^${GROUPED}$`);

function valueOf(figure: string): number {
  if (grouped.test(figure)) return Number(figure.replace(/\D/g, ""));
  if (/^\d/.test(figure)) return Number(figure.replace(/, ?/, "."));
  return spelledNumbers.findIndex((words) => words.split("|").includes(figure)) + 1;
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
