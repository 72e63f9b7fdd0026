import {
  type Language,
  languageOf,
  languages,
  type Locale,
  locales,
} from "@football/domain/languages";
import type { DeviceLocale } from "../device/region-settings";

/** The regions that read each overlay. */
const overlays: Record<Exclude<Locale, Language>, string[]> = {
  "es-419": "419 AR BO BR BZ CA CL CO CR CU DO EC GT HN MX NI PA PE PR PY SV US UY VE".split(" "),
  "pt-PT": "PT AO CH CV GW LU MO MZ ST TL".split(" "),
};

function isLanguage(code: string | null): code is Language {
  return languages.some((language) => language === code);
}

/** The user's choice or else the first device language on offer, in the device's regional form. */
export function chooseLocale(choice: Language | null, device: readonly DeviceLocale[]): Locale {
  const language =
    choice ?? device.map(({ languageCode }) => languageCode).find(isLanguage) ?? "en";
  const region =
    device.find(({ languageCode }) => languageCode === language)?.regionCode ??
    device[0]?.regionCode;
  if (!region) return language;
  const fits = (locale: Locale): boolean =>
    !isLanguage(locale) && languageOf(locale) === language && overlays[locale].includes(region);
  return locales.find(fits) ?? language;
}
