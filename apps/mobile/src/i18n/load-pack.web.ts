import type { Language } from "@football/domain/languages";
import type { LanguagePack } from "./language-pack";

const loaders = {
  en: () => import("./packs/en"),
  es: () => import("./packs/es"),
  pt: () => import("./packs/pt"),
  fr: () => import("./packs/fr"),
};

/** A browser downloads only the language in use. */
export async function loadPack(language: Language): Promise<LanguagePack> {
  return (await loaders[language]()).pack;
}
