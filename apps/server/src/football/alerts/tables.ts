import type { Alert } from "@football/domain/api/alerts";
import type { Language } from "@football/domain/languages";

export type RaisedAlert = Omit<Alert, "matchId" | "homeTeam" | "awayTeam" | "detectedAt">;

declare module "../../platform/database/schema" {
  interface Tables {
    alerts: Omit<RaisedAlert, "shootOut"> & {
      /** Rises by one in the order of commits, so a reader that holds one misses nothing after it. */
      cursor: number;
      matchId: string;
      shootOutHomeScore: number | null;
      shootOutAwayScore: number | null;
      detectedAt: number;
    };
    devices: {
      deviceId: string;
      userId: string | null;
      pushToken: string;
      language: Language;
      goal: number;
      redCard: number;
      kickoff: number;
      fullTime: number;
      lineups: number;
      updatedAt: number;
    };
  }
}
