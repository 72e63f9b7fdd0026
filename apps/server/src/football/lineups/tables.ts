import type { Position } from "@football/domain/api/catalog";
import type { PlayerMatch } from "@football/domain/api/players";

declare module "../../platform/database/schema" {
  interface Tables {
    lineups: {
      matchId: string;
      teamId: string;
      /** A `LineupReport` as JSON, with the names and numbers of that day. */
      sheet: string;
      /** The team's `PlayerFiguresReport`s as JSON. */
      figures: string;
    };
    absences: {
      matchId: string;
      /** Both teams' `AbsenceReport`s as JSON. */
      players: string;
      /** When the provider last gave this list. */
      asOf: number;
      /** How many empty replies in a row have come since. */
      omissions: number;
    };
    /** Each identified player on the sheet of a finished match, worked out from its lineup. */
    appearances: Pick<
      PlayerMatch,
      "matchId" | "role" | "minutes" | "goals" | "assists" | "yellowCards" | "redCards" | "rating"
    > & {
      playerId: string;
      teamId: string;
      name: string;
      position: Position | null;
      /** `Figures` as JSON, or null if the provider sent none. */
      figures: string | null;
    };
    /** The revision of each match from which its `appearances` were written. */
    countedMatches: { matchId: string; revision: number };
  }
}
