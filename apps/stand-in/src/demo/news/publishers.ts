import type { FeedFormat } from "../../wire/feed-format";
import { ENGLISH } from "./phrases/en";
import { SPANISH } from "./phrases/es";
import { FRENCH } from "./phrases/fr";
import type { Phrasebook } from "./phrases/phrasebook";
import { PORTUGUESE } from "./phrases/pt";

export interface Publisher {
  slug: string;
  name: string;
  phrasebook: Phrasebook;
  format: FeedFormat;
  /** Its place among its language's publishers, which keeps their headlines apart. */
  desk: number;
  /** It writes of transfers alone, and its feed reaches back for weeks. */
  transfersOnly: boolean;
}

const FORMATS: FeedFormat[] = ["rss", "atom", "rdf"];

/** The last of each language is the transfer specialist. */
const newsstand = (phrasebook: Phrasebook, names: string[]): Publisher[] =>
  names.map((name, desk) => ({
    slug: `${phrasebook.language}${desk + 1}`,
    name,
    phrasebook,
    format: FORMATS[desk] ?? "rss",
    desk,
    transfersOnly: desk === names.length - 1,
  }));

export const PUBLISHERS: Publisher[] = [
  ...newsstand(ENGLISH, [
    "Touchline Post",
    "Matchday Courier",
    "The Far Corner",
    "Deadline Ledger",
  ]),
  ...newsstand(SPANISH, [
    "Diario Graderío",
    "El Banderín",
    "Crónica del Área",
    "Radar de Fichajes",
  ]),
  ...newsstand(PORTUGUESE, ["Gazeta do Apito", "Diário da Geral", "Meia-Lua", "Boletim da Janela"]),
  ...newsstand(FRENCH, ["Le Rond Central", "Tribune Latérale", "Le Poteau", "Carnet du Mercato"]),
];
