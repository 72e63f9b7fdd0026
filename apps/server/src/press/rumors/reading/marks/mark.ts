import type { PhraseTable } from "../../../vocabulary/phrases";

/** What a phrase does to the claims around it. Unlike cues, marks may overlap. */
export type Mark =
  // Where a clause ends.
  | "and"
  | "but"
  | "while"
  /** What follows is only the background: "after", "despite". */
  | "background"
  // These take away the assertion from their whole statement.
  | "asks"
  | "condition"
  | "opinion"
  | "recollection"
  | "untrue"
  // From their clause.
  | "unsettled"
  | "failure"
  | "past"
  // From what follows in their clause.
  | "hope"
  /** One whose view is no report: a pundit, the fans. */
  | "onlooker"
  | "negation"
  | "infinitive"
  /** Somebody says so, which is enough for what has happened but not for what will. */
  | "speech"
  /** It opens a question of its own, which leaves what came before it standing. */
  | "questionWord"
  /** It can stand in a statement of fact without changing what is stated. */
  | "plain"
  /** A noun for a deal, which asserts nothing by itself, unlike one that has been `reached`. */
  | "dealNoun"
  | "reached"
  // The deal is about something other than a player's move.
  | "renewal"
  | "business"
  | "job"
  /** Leads to the job that somebody takes: "as", "to become". */
  | "role"
  /** It shows that an unnamed signing is a player. */
  | "footballer"
  /** A word that no renewal would use. */
  | "newClub"
  /** The name beside it is only mentioned: "X's brother", "to replace X". */
  | "beforeBystander"
  | "afterBystander";

export type Marks = PhraseTable<Mark>;
