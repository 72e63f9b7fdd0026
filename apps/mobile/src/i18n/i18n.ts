import { languageOf, type Locale } from "@football/domain/languages";
import type english from "@football/locales/en/app";
import type { Locale as DateLocale } from "date-fns";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { loadPack } from "./load-pack";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof english;
  }
}

/** For text outside components, such as notifications. Components use `useTranslation`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: {},
  defaultNS: "common",
  // An overlay falls back to its language. Every language is complete, which a test ensures.
  fallbackLng: false,
  initAsync: false,
  interpolation: { escapeValue: false },
  react: { useSuspense: false },
});

const dateLocales = new Map<string, DateLocale>();
let wanted: Locale | undefined;

/** Spanish, Portuguese and French have a plural form for round millions. Ours is the usual plural. */
function withMillions(entries: unknown): unknown {
  if (typeof entries !== "object" || entries === null || Array.isArray(entries)) return entries;
  return Object.fromEntries(
    Object.entries(entries).flatMap(([key, value]) => [
      [key.replace(/_other$/, "_many"), value],
      [key, withMillions(value)],
    ]),
  );
}

export async function switchLocale(locale: Locale): Promise<void> {
  wanted = locale;
  if (i18n.language === locale) return;
  const pack = await loadPack(languageOf(locale));
  for (const [name, { texts, dates }] of Object.entries(pack)) {
    dateLocales.set(name, dates);
    for (const [namespace, entries] of Object.entries(texts)) {
      i18n.addResourceBundle(name, namespace, withMillions(entries));
    }
  }
  // A slow download must not overrule a later choice.
  if (wanted === locale) await i18n.changeLanguage(locale);
}

export function dateLocaleOf(locale: Locale): DateLocale | undefined {
  return dateLocales.get(locale);
}
