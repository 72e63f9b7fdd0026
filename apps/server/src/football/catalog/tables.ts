import type { Position } from "@football/domain/api/catalog";
import type { StandingReport } from "../../provider/reports";

declare module "../../platform/database/schema" {
  interface Tables {
    /** Each supported competition's current season. */
    seasons: { competitionId: string; season: string; badgeUrl: string | null };
    teams: {
      id: string;
      name: string;
      shortName: string;
      country: string | null;
      national: number;
      badgeUrl: string | null;
    };
    /** Who takes part in each competition's current season. */
    entrants: { competitionId: string; teamId: string };
    players: {
      id: string;
      name: string;
      fullName: string | null;
      /** His club, or his national team if his club is not in the catalogue. */
      teamId: string | null;
      position: Position | null;
      nationality: string | null;
      /** As 1992-02-05. Only a player's profile has it. */
      birthDate: string | null;
      /** As his squad last gave it. Read it through `ageOf`. */
      age: number | null;
      photoUrl: string | null;
    };
    /** A player can be in his club's squad and his country's. */
    squadPlaces: { teamId: string; playerId: string; number: number | null; joinedAt: number };
    standings: Omit<StandingReport, "team" | "home" | "away"> & {
      competitionId: string;
      season: string;
      /** The provider's order, across all of the competition's tables. */
      rowNumber: number;
      teamId: string;
      /** A `Tally` each, as JSON. */
      home: string | null;
      away: string | null;
    };
  }
}
