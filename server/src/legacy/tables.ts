export type LegacyTables = object;
