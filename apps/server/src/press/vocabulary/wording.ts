import type { PhraseTable } from "./phrases";

/**
 * What a phrase tells about a move. The weights are learned on cues, so what the model learns in
 * one language carries over to the others.
 */
export type Cue =
  // Done: the buyer, the player or the seller is the subject.
  | "signs"
  | "joins"
  | "sells"
  | "leaves"
  | "announces"
  | "official"
  | "newcomer"
  // On the way.
  | "agreed"
  | "imminent"
  | "medical"
  | "close"
  | "talks"
  | "bid"
  | "rejects"
  | "wants"
  | "wanted"
  | "stalls"
  // Off.
  | "denies"
  | "stays"
  | "renews"
  // Neutral as to the stage.
  | "toSign"
  | "toJoin"
  | "toLeave"
  | "needs"
  | "future"
  | "unnamedClubs"
  | "move"
  | "asks"
  | "loan"
  | "free"
  | "permanent"
  | "clause"
  | "wages"
  // Grammar and bystanders.
  | "not"
  | "maybe"
  | "from"
  | "former"
  | "rival"
  | "replaces"
  | "position"
  | "staff"
  | "source";

/** What the tagger makes of a word: it needs the subject of an article, and not its claims. */
export type Topic =
  | "market"
  | "move"
  | "newcomer"
  | "arrival"
  | "loan"
  | "pursuit"
  | "wish"
  | "deal"
  | "exit"
  | "future"
  | "nearing"
  | "official"
  | "money"
  | "contract"
  | "renewal"
  | "staff"
  | "unveiling"
  | "roundUp"
  | "successor"
  | "agent"
  | "business";

export interface Wording {
  /** Dropped before anything is matched. */
  articles: string[];
  cues: PhraseTable<Cue>;
  /**
   * Words that hint at a topic but claim nothing, so that no cue holds them. They are written
   * without accents: `*` ends a stem and `_` joins two words.
   */
  hints: Record<Topic, string>;
}
