import { type Language, languages } from "@football/domain/languages";
import fc from "fast-check";
import { expect, it } from "vitest";
import { findAmounts } from "./amounts";

const read = (text: string, language: Language) =>
  findAmounts(text, language).map(({ fee }) => `${fee.amount} ${fee.currency}`);

it.each<[Language, string, ...string[]]>([
  ["en", "a €60m bid", "60000000 EUR"],
  ["en", "£38.5 m (€45 million)", "38500000 GBP", "45000000 EUR"],
  ["en", "a $15m deal, or £750,000, or £100k", "15000000 USD", "750000 GBP", "100000 GBP"],
  ["en", "worth 140 m euros", "140000000 EUR"],
  ["en", "20 million fans saw the 2-1 win in 2026"],
  ["en", "valued at £40-50m", "40000000 GBP"],
  ["es", "ofrece 60 millones", "60000000 EUR"],
  ["es", "22+7 millones de euros", "22000000 EUR"],
  ["es", "entre 30 y 40 millones", "30000000 EUR"],
  ["es", "dos millones de dólares", "2000000 USD"],
  ["es", "treinta y cinco millones", "35000000 EUR"],
  ["fr", "vingt-cinq millions, ou vingt et un millions", "25000000 EUR", "21000000 EUR"],
  ["es", "900 millones de pesos"],
  ["pt", "R$ 30 milhões", "30000000 BRL"],
  ["pt", "63,5 M€ e 170 mil euros", "63500000 EUR", "170000 EUR"],
  ["pt", "US$ 12 milhões ou um milhão de euros", "12000000 USD", "1000000 EUR"],
  ["pt", "assina até 2028, 20 milhões depois", "20000000 EUR"],
  ["pt", "entre seis e oito milhões", "6000000 EUR"],
  ["fr", "une trentaine de millions d'euros", "30000000 EUR"],
  ["fr", "60 M€ ou 4 ME", "60000000 EUR", "4000000 EUR"],
  ["fr", "500 000 euros, puis 12 millions d’euros", "500000 EUR", "12000000 EUR"],
  ["fr", "un milieu de 23 ans, 30 matchs"],
])("reads %s: %s", (language, text, ...expected) => {
  expect(read(text, language)).toEqual(expected);
});

it("finds only finite sums, each within the text", () => {
  const piece = fc.constantFrom(
    "€",
    "R$",
    "9",
    "000",
    ",",
    ".",
    " ",
    "m",
    "mil",
    "milhões",
    "dos",
    "+",
    "euros",
  );
  fc.assert(
    fc.property(
      fc.array(piece, { maxLength: 30 }),
      fc.constantFrom(...languages),
      (pieces, language) => {
        const text = pieces.join("");
        for (const { fee, start, end } of findAmounts(text, language)) {
          expect(Number.isFinite(fee.amount) && fee.amount >= 0).toBe(true);
          expect(start < end && end <= text.length).toBe(true);
        }
      },
    ),
    { seed: 6, numRuns: 300 },
  );
});
