export interface ProviderTables {}
