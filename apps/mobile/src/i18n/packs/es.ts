import overlay from "@football/locales/es-419/app";
import texts from "@football/locales/es/app";
import { es } from "date-fns/locale/es";
import type { LanguagePack } from "../language-pack";

export const pack: LanguagePack<"es"> = {
  es: { texts, dates: es },
  "es-419": { texts: overlay, dates: es },
};
