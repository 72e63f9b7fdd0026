import type { Locale } from "@football/domain/languages";
import type { Locale as DateLocale } from "date-fns";

/** All that one language needs: its texts, its overlay's, and its names of days and months. */
export type LanguagePack = Partial<Record<Locale, { texts: object; dates: DateLocale }>>;
