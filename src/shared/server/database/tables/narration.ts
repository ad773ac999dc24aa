export type NarrationTables = object;
