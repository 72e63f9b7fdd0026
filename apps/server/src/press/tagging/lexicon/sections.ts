// How publishers name their sections, folded and with hyphens as in an address.
import { wordSet } from "../../../football/catalog/words";
import { inAnyLanguage } from "./cue-words";

export const footballSections = inAnyLanguage({
  all: "premier-league champions-league laliga la-liga ligue-1",
  en: "football soccer",
  es: "futbol futbol-internacional primera-division",
  pt: `futebol futebol-nacional futebol-internacional brasileirao brasileirao-serie-a copa-do-mundo`,
  fr: "foot",
});

/** Often filed under football. */
export const footballVariants = inAnyLanguage({
  all: "futsal beach-soccer",
  en: "american-football college-football australian-rules-football gaelic-football",
  es: "futbol-sala futbol-playa futbol-americano",
  pt: "futebol-de-praia futebol-praia futebol-americano",
  fr: "football-americain foot-us",
});

export const otherSports = inAnyLanguage({
  all: `baseball basket cricket e-sports esports f1 formula1 formula-1 golf handball hockey judo mlb
    mma motogp nba nfl nhl padel rugby snooker tenis tennis ufc volley volleyball waterpolo`,
  en: `athletics basketball boxing cycling darts formulaone formula-one horse-racing ice-hockey
    motorsport netball other-sports rugby-league rugby-union swimming`,
  es: `atletismo automovilismo balonmano baloncesto basquet beisbol boxeo ciclismo euroliga
    hockey-patines mas-deporte motociclismo natacion otros-deportes polideportivo voleibol`,
  pt: `andebol automobilismo basquete basquetebol boxe canoagem combate desportos-de-combate
    ginastica golfe handebol hoquei hoquei-em-patins mais-esportes modalidades motores natacao
    outras-modalidades outros-esportes raguebi surfe volei`,
  fr: `athletisme auto-moto basket-ball biathlon cyclisme cyclisme-sur-route formule-1 natation voile
    volley-ball`,
});

/** As a category each may be a club or a player: Racing, Carlos Vela. As a first folder it is not. */
export const otherSportFolders = wordSet("hand motor racing ski surf vela");

export const offPitchSections = inAnyLanguage({
  all: "auto cinema lifestyle people tech",
  en: `business celebrity celebs culture economy entertainment film health lifeandstyle music politics
    science showbiz technology television uk-news us-news us-politics world`,
  es: `ciencia cine cultura economia entretenimiento famosos gente horoscopo loterias musica politica
    salud sociedad sucesos tecnologia`,
  pt: `casa dinheiro entretenimento fama jogo-da-vida mundo pais saude sociedade tv-media vidas`,
  fr: "economie faits-divers musique politique sante sciences societe",
});

/** A section is women's football if its name has one of these. */
export const womensSections = inAnyLanguage({
  all: "wsl nwsl",
  en: "women womens",
  es: "femenino femenina femenil femeni",
  pt: "feminino feminina",
  fr: "feminin feminine feminines feminins",
});
