const isUndone = (log: string): string =>
  `EXISTS (SELECT 1 FROM reviewLogs undo WHERE undo.undoes = ${log}.id AND undo.cardId = ${log}.cardId)`;

const countOn = (day: string): string =>
  `INSERT INTO reviewDays VALUES (${day}, 1) ON CONFLICT DO UPDATE SET reviews = reviews + 1`;

export const LEARNING_TABLES = `
  -- The whole card is JSON in "card". The other columns repeat what queries filter and sort by.
  CREATE TABLE cards (
    id TEXT PRIMARY KEY,
    lang TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    status TEXT NOT NULL,
    dueAt TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    introducedOn TEXT,
    lacksDefinition INTEGER NOT NULL,
    wordKey TEXT NOT NULL,
    searchKey TEXT NOT NULL,
    card TEXT NOT NULL
  );
  CREATE INDEX cardsByDue ON cards (lang, deleted, status, dueAt);
  CREATE INDEX cardsByAge ON cards (lang, deleted, createdAt, status, wordKey, searchKey);
  CREATE INDEX cardsByIntroduction ON cards (introducedOn, lang) WHERE introducedOn IS NOT NULL;
  CREATE INDEX cardsLackingDefinition ON cards (deleted) WHERE lacksDefinition = 1;

  CREATE TABLE reviewLogs (
    id TEXT PRIMARY KEY,
    cardId TEXT NOT NULL,
    rating TEXT NOT NULL,
    reviewedAt TEXT NOT NULL,
    day TEXT NOT NULL,
    prevInterval REAL NOT NULL,
    newInterval REAL NOT NULL,
    undoes TEXT
  );
  CREATE INDEX reviewLogsByCard ON reviewLogs (cardId);
  CREATE INDEX reviewLogsByUndone ON reviewLogs (undoes, cardId) WHERE undoes IS NOT NULL;

  -- Ratings that stand, by local day. A rating and its undo may arrive in either order.
  CREATE TABLE reviewDays (day TEXT PRIMARY KEY, reviews INTEGER NOT NULL) WITHOUT ROWID;
  CREATE TRIGGER countRating AFTER INSERT ON reviewLogs WHEN new.undoes IS NULL AND NOT ${isUndone('new')}
  BEGIN
    ${countOn('new.day')};
  END;
  CREATE TRIGGER countUndo AFTER INSERT ON reviewLogs
  WHEN new.undoes IS NOT NULL AND (SELECT count(*) FROM reviewLogs WHERE undoes = new.undoes AND cardId = new.cardId) = 1
  BEGIN
    UPDATE reviewDays SET reviews = reviews - 1
    WHERE day = (SELECT day FROM reviewLogs WHERE id = new.undoes AND cardId = new.cardId AND undoes IS NULL);
  END;
  CREATE TRIGGER moveRating AFTER UPDATE OF day ON reviewLogs WHEN new.undoes IS NULL AND NOT ${isUndone('new')}
  BEGIN
    ${countOn('new.day')};
    UPDATE reviewDays SET reviews = reviews - 1 WHERE day = old.day;
  END;
  CREATE TRIGGER dropEmptyDay AFTER UPDATE ON reviewDays WHEN new.reviews = 0
  BEGIN
    DELETE FROM reviewDays WHERE day = new.day;
  END;

  CREATE TABLE readEvents (
    id TEXT PRIMARY KEY,
    versionId TEXT NOT NULL,
    storyId TEXT NOT NULL,
    finishedAt TEXT NOT NULL,
    day TEXT NOT NULL
  );
  CREATE INDEX readEventsByStory ON readEvents (storyId, day);
  CREATE INDEX readEventsByDay ON readEvents (day);

  -- What the server has yet to acknowledge. "revision" rises with each change to the same thing.
  CREATE TABLE outbox (
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    revision INTEGER NOT NULL DEFAULT 1,
    refusal TEXT,
    PRIMARY KEY (kind, id)
  ) WITHOUT ROWID;

  CREATE TABLE keyValues (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;
`;
