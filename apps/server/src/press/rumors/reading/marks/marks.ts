import type { Language } from "@football/domain/languages";
import { createPhraseFinder, type PhraseFinder } from "../../../vocabulary/phrases";
import { english } from "./english";
import { french } from "./french";
import type { Mark } from "./mark";
import { portuguese } from "./portuguese";
import { spanish } from "./spanish";

export const markFinders: Record<Language, PhraseFinder<Mark>> = {
  en: createPhraseFinder(english),
  es: createPhraseFinder(spanish),
  pt: createPhraseFinder(portuguese),
  fr: createPhraseFinder(french),
};
