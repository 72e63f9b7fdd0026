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

export interface Wording {
  /** Dropped before anything is matched. */
  articles: string[];
  cues: PhraseTable<Cue>;
}
