import type { Language } from "@football/domain/languages";
import type { CatalogTeam } from "../../football/catalog/known-teams/known-teams";
import type { ArticleField } from "../../football/catalog/words";

export interface CatalogPlayer {
  id: string;
  /** As lists show it, perhaps abbreviated: "M. Neuer". */
  name: string;
  /** Given and family names in full, where known: "Manuel Peter Neuer". */
  fullName?: string | null;
  teamId: string | null;
  nationality: string | null;
}

export interface TaggingCatalog {
  teams: readonly CatalogTeam[];
  players: readonly CatalogPlayer[];
}

/** What a feed usually carries: football alone, all sports, or mostly other news. */
export type Beat = "football" | "sport" | "general";

/** Whether our fixtures have the teams that an article names playing each other in these days. */
export type Meeting = "scheduled" | "unscheduled";

/** A headline and its lead, as plain text. */
export interface ArticleText {
  title: string;
  text: string;
  language: Language;
  /** Its address, whose folders may tell the sport. */
  url?: string | undefined;
  /** As its feed lists them. */
  categories?: readonly string[] | undefined;
  beat?: Beat | undefined;
}

export type Category = "news" | "transfer";

/** Where a tag is named: `article[field].slice(start, end)`. */
export interface Mention {
  kind: "team" | "player";
  id: string;
  field: ArticleField;
  start: number;
  end: number;
  /** For a team. */
  national?: boolean;
  /** For a player, his club in the catalogue. */
  teamId?: string | null;
}

/** A name that gives no tag: a team outside the catalogue, a coach or official, or anyone else. */
export interface OtherName extends Pick<Mention, "field" | "start" | "end"> {
  kind: "team" | "coach" | "name";
}

export interface Tags {
  /** In order of first mention. Empty for other sports and for women's football. */
  teamIds: string[];
  playerIds: string[];
  category: Category;
  football: boolean;
  women: boolean;
  /** At most two sentences; empty when the lead adds nothing to the headline. */
  summary: string;
  /** In reading order, the title's first. */
  mentions: Mention[];
  otherNames?: OtherName[];
}

export interface Tagger {
  tag(article: ArticleText, meetingOf?: (teamIds: string[]) => Meeting | undefined): Tags;
}
