import type { Language } from "@football/domain/languages";
import { type ListedSource, withPublishers } from "./sources";

function region(language: Language, timeZone: string, feeds: [string, string][]): ListedSource[] {
  return feeds.map(([name, url]) => ({ name, url, language, timeZone }));
}

/** Polled when `NEWS_SOURCES` names no file. Only Record and UOL have no football feed that we know of. */
export const shippedSources = withPublishers([
  ...region("en", "Europe/London", [
    ["BBC Sport", "https://feeds.bbci.co.uk/sport/football/rss.xml"],
    ["The Guardian", "https://www.theguardian.com/football/rss"],
    ["The Guardian", "https://www.theguardian.com/football/transfer-window/rss"],
    ["Sky Sports", "https://www.skysports.com/rss/11095"],
    ["The Independent", "https://www.independent.co.uk/sport/football/rss"],
    ["talkSPORT", "https://talksport.com/football/feed/"],
    ["Mirror", "https://www.mirror.co.uk/sport/football/rss.xml"],
    ["Football Italia", "https://football-italia.net/feed/"],
    ["Football España", "https://www.football-espana.net/feed"],
    [
      "Daily Record",
      "https://www.dailyrecord.co.uk/sport/football/football-transfer-news/?service=rss",
    ],
  ]),
  ...region("en", "America/New_York", [
    ["ESPN", "https://www.espn.com/espn/rss/soccer/news"],
    ["CBS Sports", "https://www.cbssports.com/rss/headlines/soccer/"],
  ]),
  ...region("es", "Europe/Madrid", [
    ["Marca", "https://e00-marca.uecdn.es/rss/futbol/primera-division.xml"],
    ["Marca", "https://e00-marca.uecdn.es/rss/futbol/champions-league.xml"],
    ["AS", "https://feeds.as.com/mrss-s/pages/as/site/as.com/section/futbol/portada/"],
    ["Mundo Deportivo", "https://www.mundodeportivo.com/feed/rss/futbol"],
    ["Mundo Deportivo", "https://www.mundodeportivo.com/feed/rss/futbol/fichajes"],
    ["Sport", "https://www.sport.es/es/rss/futbol/rss.xml"],
    ["Fichajes.net", "https://www.fichajes.net/feed"],
  ]),
  ...region("es", "America/Argentina/Buenos_Aires", [
    ["Olé", "https://www.ole.com.ar/rss/futbol-primera"],
    ["Olé", "https://www.ole.com.ar/rss/futbol-internacional/"],
    ["Clarín", "https://www.clarin.com/rss/deportes/futbol/"],
  ]),
  ...region("pt", "America/Sao_Paulo", [
    ["ge", "https://ge.globo.com/rss/ge/futebol/"],
    ["ge", "https://ge.globo.com/rss/ge/futebol/brasileirao-serie-a/"],
    ["ge", "https://ge.globo.com/rss/ge/mercado-da-bola/"],
    ["UOL Esporte", "https://rss.uol.com.br/feed/esporte.xml"],
    ["Gazeta Esportiva", "https://www.gazetaesportiva.com/futebol/futebol-internacional/feed/"],
    ["Trivela", "https://trivela.com.br/feed/"],
  ]),
  ...region("pt", "Europe/Lisbon", [
    ["Record", "https://www.record.pt/rss"],
    ["zerozero", "https://www.zerozero.pt/rss/noticias.php"],
    ["Maisfutebol", "https://feeds.feedburner.com/maisfutebol"],
    ["O Jogo", "http://feeds.ojogo.pt/OJ-Futebol"],
  ]),
  ...region("fr", "Europe/Paris", [
    ["L'Équipe", "https://dwh.lequipe.fr/api/edito/rss?path=/Football/"],
    ["L'Équipe", "https://dwh.lequipe.fr/api/edito/rss?path=/Football/Transferts-football/"],
    ["RMC Sport", "https://rmcsport.bfmtv.com/rss/football/"],
    ["RMC Sport", "https://rmcsport.bfmtv.com/rss/football/transferts/"],
    ["Foot Mercato", "https://www.footmercato.net/flux-rss"],
    ["Maxifoot", "http://rss.maxifoot.com/football-general.xml"],
    ["Maxifoot", "http://rss.maxifoot.com/football-transfert.xml"],
    ["Le Monde", "https://www.lemonde.fr/football/rss_full.xml"],
    ["Le Figaro", "https://www.lefigaro.fr/rss/figaro_football.xml"],
    ["franceinfo", "https://www.franceinfo.fr/sports/foot.rss"],
    ["Le Parisien", "https://feeds.leparisien.fr/leparisien/rss/sports/football"],
    ["Afrik-Foot", "https://www.afrik-foot.com/feed"],
  ]),
]);
