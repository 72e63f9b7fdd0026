import type { ArticleText, Tags } from "./types";
import { wordSet } from "../../football/catalog/words";

/** What the publisher's own section says, where that is not men's football. */
type Filing = "otherSport" | "women";

type Sport = Pick<Tags, "football" | "women">;

const footballSections = wordSet("football foot futbol futebol soccer");
const footballVariants = wordSet(`
  futsal futbol-sala beach-soccer futbol-playa futebol-de-praia american-football
  futbol-americano futebol-americano`);
const otherSports = wordSet(`
  andebol athletics athletisme atletismo automobilismo auto-moto balonmano baloncesto baseball basket
  basketball basquet basquete basquetebol boxe boxeo boxing canoagem ciclismo cricket cycling cyclisme
  cyclisme-sur-route darts desportos-de-combate f1 formula1 formula-1 formulaone formule-1 ginastica
  golf golfe hand handball handebol hockey hoquei hoquei-em-patins horse-racing ice-hockey judo
  mas-deporte mlb mma modalidades motociclismo motogp motor motores motorsport natacao natacion
  natation nba netball nfl nhl outras-modalidades padel polideportivo racing rugby rugby-league
  rugby-union ski snooker surf swimming tenis tennis ufc vela voile volei voleibol volley volleyball`);
const womensSection = /^(\w+-){0,3}(fem[ei]ni[ln]\w*|womens?|wsl|nwsl|liga-f)(-\w+){0,2}$/;

function filingOf(url = ""): Filing | undefined {
  const folders = URL.parse(url)?.pathname.toLowerCase().split("/").slice(1, -1) ?? [];
  if (folders.some((folder) => footballVariants.has(folder))) return "otherSport";
  // The first sport decides, since `/futbol/racing/` is a football club's page.
  const sport = folders.find((folder) => footballSections.has(folder) || otherSports.has(folder));
  if (sport && otherSports.has(sport)) return "otherSport";
  return folders.some((folder) => womensSection.test(folder)) ? "women" : undefined;
}

/**
 * The sport as the words suggest it, corrected by the folders of the article's address. A club's
 * signing of a basketball player is worded like any other, and only `/baloncesto/` tells.
 */
export function sportAsFiled({ url }: ArticleText, worded: Sport): Sport {
  const filing = filingOf(url);
  const football = worded.football && filing !== "otherSport";
  return { football, women: football && (worded.women || filing === "women") };
}
