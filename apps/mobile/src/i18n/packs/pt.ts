import overlay from "@football/locales/pt-PT/app";
import texts from "@football/locales/pt/app";
import { pt } from "date-fns/locale/pt";
import { ptBR } from "date-fns/locale/pt-BR";
import type { LanguagePack } from "../language-pack";

// date-fns leaves the accent off Brazil's "sáb". The names of the days are the same in Portugal.
const brazilian = { ...ptBR, localize: { ...ptBR.localize, day: pt.localize.day } };

export const pack: LanguagePack<"pt"> = {
  pt: { texts, dates: brazilian },
  "pt-PT": { texts: overlay, dates: pt },
};
