import overlay from "@football/locales/pt-PT/app";
import texts from "@football/locales/pt/app";
import { pt } from "date-fns/locale/pt";
import { ptBR } from "date-fns/locale/pt-BR";
import type { LanguagePack } from "../language-pack";

export const pack: LanguagePack = {
  pt: { texts, dates: ptBR },
  "pt-PT": { texts: overlay, dates: pt },
};
