import type { Fee, MoveKind } from "@football/domain/api/rumors";
import type { RumorStage } from "@football/domain/rumor-stages";

/** A player or club as an article names it. One outside the catalogue has no id. */
export interface Named {
  id: string | null;
  name: string;
}

/** A move that an article tells of. Whatever the article leaves unclear is null. */
export interface Move {
  player: Named | null;
  /** He is in the catalogue, or the article shows that the name is a player's. */
  vouched?: boolean;
  /** The article says so in as many words. */
  outright?: boolean;
  from: Named | null;
  to: Named | null;
  stage: RumorStage | null;
  kind: MoveKind | null;
  fee: Fee | null;
  /** Further clubs that the article says want the same player. */
  otherSuitors?: Named[];
}

/** A move that is clear enough to draw an arrow for. */
export interface ClearMove extends Move {
  player: Named;
  to: Named;
  stage: RumorStage;
}

export function isClear(move: Move | null): move is ClearMove {
  return Boolean(move?.player && move.to && move.stage);
}

/** What a publisher's article claims of one move. */
export interface Report extends Omit<ClearMove, "otherSuitors"> {
  articleId: string;
  /** Which of the article's moves it is. The lead one is 0. */
  position: number;
  /** The same for all of one publisher's feeds. */
  publisher: string;
  sourceName: string;
  publishedAt: number;
  /** The clause is about another club, and only lists this one among the suitors. */
  inPassing?: boolean;
}

/** The report of a move, and one of interest for each further suitor. */
export function reportsOf(
  { otherSuitors = [], ...move }: ClearMove,
  source: Omit<Report, keyof Move>,
): Report[] {
  const main = { ...move, ...source };
  const interest = { stage: "interest", kind: null, fee: null, inPassing: true } as const;
  return [main, ...otherSuitors.map((to) => ({ ...main, ...interest, to }))];
}

export function countPublishers(reports: readonly Report[]): number {
  return new Set(reports.map(({ publisher }) => publisher)).size;
}

/** A completed move in the provider's records. */
export interface TransferRecord {
  date: number;
  from: Named | null;
  to: Named;
  kind: MoveKind | null;
}
