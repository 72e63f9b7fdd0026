export interface ForecastTables {
  forecasts: {
    matchId: string;
    home: number;
    draw: number;
    away: number;
    /** JSON. */
    likeliestScores: string;
  };
}
