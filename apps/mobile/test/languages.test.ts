import "./support/hermes-intl";
import type { Locale } from "@football/domain/languages";
import { chooseLocale } from "../src/i18n/choose-locale";
import { createFormat } from "../src/i18n/format";
import { i18n, switchLocale } from "../src/i18n/i18n";
import { createNames } from "../src/i18n/names";

const NOW = new Date(2026, 5, 10, 12).getTime();
const plain = (text: string) => text.replace(/\s/g, " ");

async function formatIn(locale: Locale, timeZone = "UTC", uses24hourClock = true) {
  await switchLocale(locale);
  return createFormat({
    locale,
    clock: { timeZone, has24Hours: () => uses24hourClock },
    now: () => NOW,
  });
}

async function namesIn(locale: Locale) {
  await switchLocale(locale);
  return createNames(i18n.getFixedT(locale, "names"));
}

test.each([
  [null, ["es-ES"], "es"],
  [null, ["es-AR"], "es-419"],
  [null, ["pt-BR"], "pt"],
  [null, ["de-DE", "pt-PT", "fr-FR"], "pt-PT"],
  [null, ["de-DE"], "en"],
  ["es", ["en-US"], "es-419"],
  ["pt", ["fr-FR", "pt-PT"], "pt-PT"],
] as const)("choice %s on a device with %j gives %s", (choice, tags, expected) => {
  const device = tags.map((tag) => ({ languageCode: tag.slice(0, 2), regionCode: tag.slice(3) }));
  expect(chooseLocale(choice, device)).toBe(expected);
});

test.each([
  ["fr", "0 point, 1 point, 2 points, 1000000 points"],
  ["es", "0 puntos, 1 punto, 2 puntos, 1000000 puntos"],
  ["pt", "0 pontos, 1 ponto, 2 pontos, 1000000 pontos"],
  ["pt-PT", "0 pontos, 1 ponto, 2 pontos, 1000000 pontos"],
] as const)("plurals in %s need no Intl.PluralRules", async (locale, expected) => {
  await switchLocale(locale);
  expect([0, 1, 2, 1e6].map((count) => i18n.t("predictions:points", { count })).join(", ")).toBe(
    expected,
  );
});

test("an overlay changes its own words and keeps the rest", async () => {
  await switchLocale("pt-PT");
  expect([i18n.t("alerts:event.goal"), i18n.t("alerts:event.red_card")]).toEqual([
    "Golo!",
    "Cartão vermelho",
  ]);
});

test("an evening kickoff stays in the evening, on either clock", async () => {
  const kickoff = "2025-10-25T22:30:00Z";
  expect((await formatIn("pt", "America/Sao_Paulo", true)).time(kickoff)).toBe("19:30");
  expect(plain((await formatIn("en", "America/Sao_Paulo", false)).time(kickoff))).toBe("7:30 PM");
  expect((await formatIn("fr", "Europe/Paris", true)).time(kickoff)).toBe("00:30");
});

test("Saturday keeps its accent in Brazil", async () => {
  expect((await formatIn("pt")).weekday(new Date(2026, 5, 13))).toBe("sáb");
});

test("days and ages read as people say them", async () => {
  const { day, shortDate, timeAgo } = await formatIn("es");
  expect([9, 10, 11, 13].map((date) => day(new Date(2026, 5, date, 23)))).toEqual([
    "Ayer",
    "Hoy",
    "Mañana",
    "sáb 13 jun",
  ]);
  expect(day(new Date(2024, 2, 3))).toBe("3 mar 2024");
  expect([2026, 2025].map((year) => shortDate(new Date(year, 2, 3)))).toEqual([
    "3 mar",
    "3 mar 2025",
  ]);
  expect([NOW + 5000, NOW - 300_000].map((time) => timeAgo(time))).toEqual([
    "ahora mismo",
    "hace 5 minutos",
  ]);
});

test.each([
  ["en", "€62.5m"],
  ["es", "62,5 M €"],
  ["pt", "€ 62,5 mi"],
  ["pt-PT", "62,5 M €"],
  ["fr", "62,5 M €"],
] as const)("a fee in %s is %s", async (locale, expected) => {
  expect(plain((await formatIn(locale)).fee(62_500_000, "EUR"))).toBe(expected);
});

test("a range of fees names its unit once", async () => {
  const { fee } = await formatIn("fr");
  expect([30e6, 27.01e6].map((upTo) => plain(fee(27e6, "EUR", upTo)))).toEqual([
    "27–30 M €",
    "27 M €",
  ]);
});

test("the provider's English names are translated, and unknown ones kept", async () => {
  const { round, group, country, team, competition } = await namesIn("fr");
  expect(
    [
      "Regular Season - 12",
      "League A - 3",
      "3rd Qualifying Round",
      "Quarter-finals",
      "Apertura - 4",
    ].map(round),
  ).toEqual([
    "Journée 12",
    "Ligue A · Journée 3",
    "Tour de qualification 3",
    "Quarts de finale",
    "Apertura · Journée 4",
  ]);
  expect(
    ["CONMEBOL Sudamericana 2024, Group H", "Primera LPF 2025, Apertura, Group A"].map(group),
  ).toEqual(["Groupe H", "Apertura · Groupe A"]);
  expect(["Czech-Republic", "Türkiye", "Rep. Of Ireland", "Atlantis"].map(country)).toEqual([
    "Tchéquie",
    "Turquie",
    "Irlande",
    "Atlantis",
  ]);
  expect([true, false].map((national) => team({ name: "Andorra", national }))).toEqual([
    "Andorre",
    "Andorra",
  ]);
  expect(["2", "140"].map(competition)).toEqual(["Ligue des champions", "LaLiga"]);
});
