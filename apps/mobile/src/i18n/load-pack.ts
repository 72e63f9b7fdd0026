// Hermes has no plural rules of its own.
import "intl-pluralrules";
import type { Language } from "@football/domain/languages";
import type { LanguagePack, Wording } from "./language-pack";
import { pack as en } from "./packs/en";
import { pack as es } from "./packs/es";
import { pack as fr } from "./packs/fr";
import { pack as pt } from "./packs/pt";

const packs: { [Each in Language]: LanguagePack<Each> } = { en, es, pt, fr };

export function loadPack(language: Language): Promise<Record<string, Wording>> {
  return Promise.resolve(packs[language]);
}
