import { type Language, languageOf, type Locale } from "@football/domain/languages";
import { useSyncExternalStore } from "react";
import { i18n } from "./i18n";

function subscribe(listener: () => void): () => void {
  i18n.on("languageChanged", listener);
  return () => i18n.off("languageChanged", listener);
}

/** The locale on screen, such as `pt-PT`. */
export function useLocale(): Locale {
  return useSyncExternalStore(subscribe, () => i18n.language as Locale);
}

/** The language on screen, such as `pt`. */
export function useLanguage(): Language {
  return languageOf(useLocale());
}
