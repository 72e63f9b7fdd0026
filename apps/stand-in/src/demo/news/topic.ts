import type { Picture } from "../art/pictures";
import type { Club } from "../clubs/club";
import type { Injury } from "../people/injuries";
import type { Footballer } from "../people/people";
import type { Stage } from "../people/transfer-market";

export type MatchKind =
  | "preview"
  | "lineups"
  | "opener"
  | "win"
  | "rout"
  | "lateWin"
  | "comeback"
  | "brace"
  | "draw"
  | "goalless"
  | "praise"
  | "inquest";
export type ClubKind = "injury" | "renewal" | "analysis" | "prospect";
export type TopicKind = MatchKind | ClubKind | Stage;

export interface Facts {
  /** Whose story it is: the winner, the home side, the player's club. */
  club: Club;
  /** The opponent, or the suitor in a transfer story. */
  other?: Club;
  player: Footballer;
  coach?: string;
  competition?: number;
  venue?: string;
  score?: string;
  minute?: number;
  formation?: string;
  ailment?: Injury["ailment"];
  weeks?: number;
  year?: number;
  /** In millions of euros. */
  fee?: number;
}

/** Something that happened, which each publisher may write up in its own words. */
export interface Topic {
  key: string;
  kind: TopicKind;
  at: number;
  /** From 0 to 1: how widely such news is taken up. */
  reach: number;
  facts: Facts;
  picture: Omit<Picture, "variant">;
}
