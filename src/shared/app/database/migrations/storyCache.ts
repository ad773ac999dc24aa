export const STORY_CACHE_TABLES = `
  -- For each language, the stories of its latest three days, as the server lists them.
  CREATE TABLE storyPages (lang TEXT PRIMARY KEY, etag TEXT, page TEXT NOT NULL);

  CREATE TABLE versions (
    id TEXT NOT NULL,
    nativeLang TEXT NOT NULL,
    lang TEXT NOT NULL,
    etag TEXT,
    awaiting TEXT,
    downloadedAtMs INTEGER NOT NULL,
    version TEXT NOT NULL,
    PRIMARY KEY (id, nativeLang)
  );

  -- Meanings that were not in a version's glossary when they were asked for.
  CREATE TABLE lookups (
    versionId TEXT NOT NULL,
    nativeLang TEXT NOT NULL,
    paragraph INTEGER NOT NULL,
    token INTEGER NOT NULL,
    definition TEXT NOT NULL,
    example TEXT NOT NULL,
    PRIMARY KEY (versionId, nativeLang, paragraph, token)
  );
`;
