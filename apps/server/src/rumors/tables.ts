export interface RumorTables {}
