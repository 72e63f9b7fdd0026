export {};

declare module "../../platform/database/schema" {
  interface Tables {
    forecasts: {
      matchId: string;
      home: number;
      draw: number;
      away: number;
      /** JSON. */
      likeliestScores: string;
    };
  }
}
