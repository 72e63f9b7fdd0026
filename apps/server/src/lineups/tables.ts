export interface LineupTables {}
