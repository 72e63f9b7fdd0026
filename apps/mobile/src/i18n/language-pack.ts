import type { Language, Locale } from "@football/domain/languages";
import type english from "@football/locales/en/app";
import type { Locale as DateLocale } from "date-fns";

export interface Wording<Texts = object> {
  texts: Texts;
  /** The names of days and months. */
  dates: DateLocale;
}

/** All that one language needs: every text that English has, and each of its overlays. */
export type LanguagePack<Of extends Language> = Record<Of, Wording<typeof english>> &
  Record<Extract<Locale, `${Of}-${string}`>, Wording>;
