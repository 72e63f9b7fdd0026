import texts from "@football/locales/fr/app";
import { fr } from "date-fns/locale/fr";
import type { LanguagePack } from "../language-pack";

export const pack: LanguagePack<"fr"> = { fr: { texts, dates: fr } };
