import { languageOf, type Locale } from "@football/domain/languages";
import en from "@football/locales/en/server";
import es419 from "@football/locales/es-419/server";
import es from "@football/locales/es/server";
import fr from "@football/locales/fr/server";
import ptPT from "@football/locales/pt-PT/server";
import pt from "@football/locales/pt/server";
import { createInstance, type TFunction } from "i18next";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: typeof en;
  }
}

type Namespace = keyof typeof en;

const i18n = createInstance();
void i18n.init({
  resources: { en, es, "es-419": es419, pt, "pt-PT": ptPT, fr } satisfies Record<Locale, object>,
  fallbackLng: (locale) => [languageOf(locale as Locale), "en"],
  lng: "en",
  initAsync: false,
  // The results are plain text. Whoever writes HTML escapes them.
  interpolation: { escapeValue: false },
});

/** The text that the server writes itself: commentary and mails. */
export function translator<Name extends Namespace>(
  locale: Locale,
  namespace: Name,
): TFunction<Name> {
  return i18n.getFixedT(locale, namespace);
}
