export {};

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
    };
  }
}
