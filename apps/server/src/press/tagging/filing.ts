import { foldedWords } from "@football/domain/fold-text";
import {
  footballSections,
  footballVariants,
  offPitchSections,
  otherSportFolders,
  otherSports,
  womensSections,
} from "./lexicon/sections";
import type { ArticleText } from "./types";

/** Where the publisher put an article. `offPitch` is a section such as politics or celebrities. */
export type Filing = "football" | "women" | "otherSport" | "offPitch";

/** A longer folder is an article's own name. */
const LONGEST_SECTION = 5;

function isWomens(section: string): boolean {
  const words = section.split("-");
  return (
    section === "liga-f" ||
    (words.length <= LONGEST_SECTION && words.some((word) => womensSections.has(word)))
  );
}

/** `first` decides between sections of different sports, since `/futbol/racing/` is a club's page. */
function filingAmong(sections: string[], first: string | undefined): Filing | undefined {
  if (sections.some((section) => footballVariants.has(section))) return "otherSport";
  if (first && !footballSections.has(first)) return "otherSport";
  if (sections.some(isWomens)) return "women";
  if (first) return "football";
  return sections.some((section) => offPitchSections.has(section)) ? "offPitch" : undefined;
}

export function foldersOf(url: string): string[] {
  return URL.parse(url)?.pathname.toLowerCase().split("/").slice(1, -1) ?? [];
}

function filingByAddress(url: string): Filing | undefined {
  const folders = foldersOf(url);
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
