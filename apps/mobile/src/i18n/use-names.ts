import { i18n } from "./i18n";
import { createNames, type Names } from "./names";
import { useLocale } from "./use-locale";

/** Competitions, countries, national teams, rounds, groups and positions in the reader's language. */
export function useNames(): Names {
  // Every row of every list comes here, and `useTranslation` copies i18next for each.
  return createNames(i18n.getFixedT(useLocale(), "names"));
}
