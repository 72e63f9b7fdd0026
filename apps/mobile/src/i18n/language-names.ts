import { type Language, languages } from "@football/domain/languages";

// Each in its own words, so that it can be found from any other.
const names: Record<Language, string> = {
  en: "English",
  es: "Español",
  pt: "Português",
  fr: "Français",
};

export const languageOptions = languages.map((value) => ({ value, label: names[value] }));
