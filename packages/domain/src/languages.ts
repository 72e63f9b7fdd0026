export const languages = ["en", "es", "pt", "fr"] as const;
export type Language = (typeof languages)[number];

/** The languages plus their regional overlays. Plain `pt` is Brazilian. */
export const locales = [...languages, "es-419", "pt-PT"] as const;
export type Locale = (typeof locales)[number];

const baseLanguages: Record<Locale, Language> = {
  en: "en",
  es: "es",
  "es-419": "es",
  pt: "pt",
  "pt-PT": "pt",
  fr: "fr",
};

export function languageOf(locale: Locale): Language {
  return baseLanguages[locale];
}
