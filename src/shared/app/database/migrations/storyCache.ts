export const STORY_CACHE_TABLES = `
  CREATE TABLE stories (
    id TEXT NOT NULL,
    lang TEXT NOT NULL,
    publishDate TEXT NOT NULL,
    story TEXT NOT NULL,
    PRIMARY KEY (lang, id)
  );
  CREATE TABLE versions (
    id TEXT NOT NULL,
    nativeLang TEXT NOT NULL,
    storyId TEXT NOT NULL,
    version TEXT NOT NULL,
    PRIMARY KEY (id, nativeLang)
  );
`;
