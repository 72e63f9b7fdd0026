// Hermes has no plural rules of its own.
import "intl-pluralrules";
import type { Language } from "@football/domain/languages";
import type { LanguagePack } from "./language-pack";
import { pack as en } from "./packs/en";
import { pack as es } from "./packs/es";
import { pack as fr } from "./packs/fr";
import { pack as pt } from "./packs/pt";

export function loadPack(language: Language): Promise<LanguagePack> {
  return Promise.resolve({ en, es, pt, fr }[language]);
}
