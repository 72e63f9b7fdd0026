import { foldedWords } from "@football/domain/fold-text";
import { wordSet } from "../../football/catalog/words";
import type { ArticleText } from "./types";

/** Where the publisher put an article. `offPitch` is a section such as politics or celebrities. */
export type Filing = "football" | "women" | "otherSport" | "offPitch";

const footballSections = wordSet(`
  football foot futbol futebol soccer futebol-nacional futebol-internacional futbol-internacional
  premier-league champions-league laliga la-liga primera-division ligue-1 liga-betclic brasileirao
  brasileirao-serie-a copa-do-mundo`);
const footballVariants = wordSet(`
  futsal futbol-sala beach-soccer futbol-playa futebol-de-praia futebol-praia american-football
  college-football australian-rules-football gaelic-football futbol-americano futebol-americano
  football-americain foot-us`);
const otherSports = wordSet(`
  andebol athletics athletisme atletismo automobilismo automovilismo auto-moto balonmano baloncesto
  baseball basket basketball basket-ball basquet basquete basquetebol beisbol biathlon boxe boxeo
  boxing canoagem ciclismo combate cricket cycling cyclisme cyclisme-sur-route darts
  desportos-de-combate e-sports esports euroliga f1 formula1 formula-1 formulaone formula-one
  formule-1 ginastica golf golfe handball handebol hockey hockey-patines hoquei hoquei-em-patins
  horse-racing ice-hockey judo mais-esportes mas-deporte mlb mma modalidades motociclismo motogp
  motores motorsport natacao natacion natation nba netball nfl nhl other-sports otros-deportes
  outras-modalidades outros-esportes padel polideportivo raguebi rugby rugby-league rugby-union
  snooker surfe swimming tenis tennis ufc voile volei voleibol volley volleyball volley-ball
  waterpolo`);
/** As a category each may be a club or a player: Racing, Carlos Vela. As a first folder it is not. */
const otherSportFolders = wordSet("hand motor racing ski surf vela");
const offPitchSections = wordSet(`
  politics politica politique us-politics business economia economie economy dinheiro culture
  cultura celebrity celebs showbiz entertainment entretenimento entretenimiento fama famosos gente
  people vidas jogo-da-vida lifestyle lifeandstyle tech technology tecnologia science ciencia
  sciences health salud saude sante sociedad sociedade societe faits-divers sucesos pais mundo
  world us-news uk-news auto casa film cinema cine music musica musique television tv-media
  horoscopo loterias`);
const womensSection = /^(\w+-){0,3}(fem[ei]ni[ln]\w*|womens?|wsl|nwsl|liga-f)(-\w+){0,2}$/;

/** `first` decides between sections of different sports, since `/futbol/racing/` is a club's page. */
function filingAmong(sections: string[], first: string | undefined): Filing | undefined {
  if (sections.some((section) => footballVariants.has(section))) return "otherSport";
  if (first && !footballSections.has(first)) return "otherSport";
  if (sections.some((section) => womensSection.test(section))) return "women";
  if (first) return "football";
  return sections.some((section) => offPitchSections.has(section)) ? "offPitch" : undefined;
}

function filingByAddress(url: string): Filing | undefined {
  const folders = URL.parse(url)?.pathname.toLowerCase().split("/").slice(1, -1) ?? [];
  const sports = [footballSections, otherSports, otherSportFolders];
  const first = folders.find((folder) => sports.some((sections) => sections.has(folder)));
  return filingAmong(folders, first);
}

/** Categories come in no order, so those of two sports say nothing. */
function filingByCategories(categories: readonly string[]): Filing | undefined {
  const sections = categories
    .flatMap((category) => category.split(/[/>|,]/))
    .map((section) => foldedWords(section.replace(/['’]/g, "")).join("-"));
  const football = sections.find((section) => footballSections.has(section));
  const otherSport = sections.find((section) => otherSports.has(section));
  return filingAmong(sections, football && otherSport ? undefined : (football ?? otherSport));
}

const mostTellingFirst: readonly Filing[] = ["otherSport", "women", "football", "offPitch"];

/**
 * What the folders of the article's address and its feed's categories say. A club's signing of a
 * basketball player is worded like any other, and only `/baloncesto/` tells.
 */
export function filingOf({ url = "", categories = [] }: ArticleText): Filing | undefined {
  const filings = [filingByAddress(url), filingByCategories(categories)];
  return mostTellingFirst.find((filing) => filings.includes(filing));
}
