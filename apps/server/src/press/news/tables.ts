import type { Language } from "@football/domain/languages";
import type { MatchRole } from "../stories/match-anchor";
import type { Beat, Category } from "../tagging/types";

export interface ArticleRow {
  id: string;
  url: string;
  /** The feed that brought it first. Only that feed may edit it. */
  sourceUrl: string;
  guid: string | null;
  sourceName: string;
  publisher: string;
  language: Language;
  title: string;
  /** The opening sentences, kept so that the article can be tagged again. */
  lead: string;
  imageUrl: string | null;
  /** The feed's own, one a line. */
  categories: string;
  /** What its feed usually carried when it came, if that was known. */
  beat: Beat | null;
  publishedAt: number;
  firstSeenAt: number;
  summary: string;
  category: Category;
  /** Other sports are stored but never served, so that each poll need not tag them again. */
  football: number;
  /** Ids joined by commas. */
  teamIds: string;
  playerIds: string;
  /** The fixture of ours that it is about, and what it is to that match. */
  matchId: string | null;
  matchRole: MatchRole | null;
  /** The player whose move it reports, as the rumors know him. */
  mover: string | null;
  /** A digest of the embedded reading. When it changes, the catalogue or a fixture has news for us. */
  embeddedReading: string;
  /** 0 once the language model has refined it, or has failed on it too often. */
  modelTriesLeft: number;
  storyId: string;
  /** The revisions at which it entered the feeds, was hidden, and last changed. */
  shownIn: number;
  hiddenIn: number | null;
  revision: number;
}

export interface SourceRow {
  url: string;
  name: string;
  language: Language;
  etag: string | null;
  lastModified: string | null;
  itemCount: number;
  /** In a row. */
  failures: number;
  error: string | null;
  /** The last poll that succeeded. */
  readAt: number | null;
  polledAt: number | null;
  nextPollAt: number;
}

declare module "../../platform/database/schema" {
  interface Tables {
    articles: ArticleRow;
    /** One row, which counts the transactions that changed articles. */
    articleRevision: { id: number; value: number };
    newsSources: SourceRow;
  }
}
