import type { Injury } from "../../people/injuries";
import type { TopicKind } from "../topic";

/**
 * Sentences with gaps for a topic's facts, one to a line. `{club}` is the bare name. `{the club}`,
 * `{of club}` and `{to club}` add the article and preposition that the language gives that name.
 */
export interface Wording {
  titles: string;
  leads: string;
  followUps: string;
}

export type Preposition = "the" | "of" | "to";

export interface Phrasebook {
  language: string;
  /** The countries whose clubs its readers care for most. */
  markets: string[];
  wordings: Record<TopicKind, Wording>;
  /** "In the …" by competition id, for `{competition}`. */
  competitions: Partial<Record<number, string>>;
  otherLeague: string;
  ailments: Record<Injury["ailment"], string>;
  /** For `{position}`. */
  positions: Record<"Goalkeeper" | "Defender" | "Midfielder" | "Attacker", string>;
  /** Shown on an article's own page. */
  notice: string;
  inflect?(this: void, preposition: Preposition, name: string): string;
}

export const FEMININE_CLUBS =
  /^(Juventus|Roma|Lazio|Fiorentina|Atalanta|Real Sociedad|Udinese|Cremonese|Chapecoense)$/;
