import type { Fee, MoveKind } from "@football/domain/api/rumors";
import type { RumorStage } from "@football/domain/rumor-stages";

/** A player or club as an article names it. One outside the catalogue has no id. */
export interface Named {
  id: string | null;
  name: string;
}

/** An article's lead move. Whatever the article leaves unclear is null. */
export interface Move {
  player: Named | null;
  from: Named | null;
  to: Named | null;
  stage: RumorStage | null;
  kind: MoveKind | null;
  fee: Fee | null;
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

export interface Report extends ClearMove {
  articleId: string;
  /** The same for all of one publisher's feeds. */
  publisher: string;
  publishedAt: number;
}

/** A completed move in the provider's records. */
export interface TransferRecord {
  date: number;
  from: Named | null;
  to: Named;
  kind: MoveKind | null;
}
