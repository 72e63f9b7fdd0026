export interface LeaderboardTables {}
