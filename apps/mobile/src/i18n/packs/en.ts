import texts from "@football/locales/en/app";
import { enGB } from "date-fns/locale/en-GB";
import type { LanguagePack } from "../language-pack";

export const pack: LanguagePack<"en"> = { en: { texts, dates: enGB } };
