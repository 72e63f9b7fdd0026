export interface LeagueTables {}
