export type StoryTables = object;
