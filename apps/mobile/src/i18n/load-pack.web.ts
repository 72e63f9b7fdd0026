import type { Language } from "@football/domain/languages";
import type { LanguagePack, Wording } from "./language-pack";

const loaders: { [Each in Language]: () => Promise<{ pack: LanguagePack<Each> }> } = {
  en: () => import("./packs/en"),
  es: () => import("./packs/es"),
  pt: () => import("./packs/pt"),
  fr: () => import("./packs/fr"),
};

/** A browser downloads only the language in use. */
export async function loadPack(language: Language): Promise<Record<string, Wording>> {
  return (await loaders[language]()).pack;
}
