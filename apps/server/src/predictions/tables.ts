export interface PredictionTables {}
