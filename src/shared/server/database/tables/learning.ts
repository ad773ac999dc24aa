export type LearningTables = object;
