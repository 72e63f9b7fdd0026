import { type Language, languages, type Locale } from "@football/domain/languages";
import type { DeviceLocale } from "../device/region-settings";

const americas = new Set(
  "419 AR BO BR BZ CA CL CO CR CU DO EC GT HN MX NI PA PE PR PY SV US UY VE".split(" "),
);
const europeanPortuguese = new Set("PT AO CH CV GW LU MO MZ ST TL".split(" "));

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
  if (language === "es" && americas.has(region)) return "es-419";
  if (language === "pt" && europeanPortuguese.has(region)) return "pt-PT";
  return language;
}
