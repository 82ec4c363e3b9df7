/** Step N takes the database to version N + 1. Add steps; never change a released one. */
export const MIGRATIONS: string[] = [
  `
  CREATE TABLE entries (
    id TEXT PRIMARY KEY NOT NULL,
    date TEXT NOT NULL UNIQUE,
    weekId TEXT NOT NULL,
    ball INTEGER NOT NULL CHECK (ball BETWEEN 1 AND 45),
    ballIndex INTEGER NOT NULL CHECK (ballIndex BETWEEN 0 AND 6),
    readMode TEXT NOT NULL CHECK (readMode IN ('swipe', 'scroll')),
    writtenAt TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    body TEXT NOT NULL,
    UNIQUE (weekId, ball)
  );

  CREATE TABLE photos (
    id TEXT PRIMARY KEY NOT NULL,
    entryId TEXT NOT NULL REFERENCES entries (id) ON DELETE CASCADE,
    fileUri TEXT NOT NULL,
    takenAt TEXT NOT NULL,
    lat REAL,
    lng REAL,
    isCover INTEGER NOT NULL CHECK (isCover IN (0, 1)),
    cropRect TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    caption TEXT NOT NULL
  );
  CREATE INDEX photosByEntry ON photos (entryId);
  CREATE INDEX photosByFile ON photos (fileUri);
  CREATE UNIQUE INDEX oneCoverForEachEntry ON photos (entryId) WHERE isCover = 1;

  CREATE TABLE drafts (
    date TEXT PRIMARY KEY NOT NULL,
    photos TEXT NOT NULL,
    body TEXT NOT NULL
  );

  CREATE TABLE weeks (
    id TEXT PRIMARY KEY NOT NULL,
    deliveredAt TEXT NOT NULL,
    isOpened INTEGER NOT NULL DEFAULT 0
  );

  CREATE TABLE drawResults (
    weekId TEXT PRIMARY KEY NOT NULL,
    drawNo INTEGER NOT NULL,
    winning TEXT NOT NULL,
    winningBonus INTEGER NOT NULL,
    matchedMain TEXT NOT NULL,
    bonusMatched INTEGER NOT NULL,
    rank INTEGER CHECK (rank BETWEEN 1 AND 5),
    checkedAt TEXT NOT NULL
  );

  CREATE TABLE purchases (
    weekId TEXT PRIMARY KEY NOT NULL,
    bought INTEGER NOT NULL,
    tickets INTEGER NOT NULL CHECK (tickets BETWEEN 0 AND 100),
    spent INTEGER NOT NULL CHECK (spent >= 0),
    won INTEGER NOT NULL CHECK (won >= 0)
  );
  `,
  `
  -- One row: the last of the draft journal's changes that this database has taken in.
  CREATE TABLE journal (revision INTEGER NOT NULL);
  INSERT INTO journal VALUES (0);

  ALTER TABLE photos ADD COLUMN sourceName TEXT;

  CREATE TABLE IF NOT EXISTS importedSettings (json TEXT NOT NULL);

  CREATE TABLE lastExport (exportedAt TEXT NOT NULL, via TEXT NOT NULL);
  CREATE TABLE unexportedEntries (
    entryId TEXT PRIMARY KEY NOT NULL REFERENCES entries (id) ON DELETE CASCADE
  );
  INSERT INTO unexportedEntries SELECT id FROM entries;
  CREATE TRIGGER noteNewEntry AFTER INSERT ON entries BEGIN
    INSERT INTO unexportedEntries VALUES (new.id);
  END;
  CREATE TRIGGER noteEditedEntry AFTER UPDATE OF updatedAt ON entries BEGIN
    INSERT INTO unexportedEntries VALUES (new.id) ON CONFLICT DO NOTHING;
  END;

  -- Search keeps its index in memory, and learns from this which days to read again.
  CREATE TABLE writingVersions (
    date TEXT PRIMARY KEY NOT NULL REFERENCES entries (date) ON DELETE CASCADE,
    version INTEGER NOT NULL
  ) WITHOUT ROWID;
  INSERT INTO writingVersions SELECT date, random() FROM entries;
  CREATE TRIGGER versionNewWriting AFTER INSERT ON entries BEGIN
    INSERT INTO writingVersions VALUES (new.date, random());
  END;
  CREATE TRIGGER versionEditedWriting AFTER UPDATE OF body, updatedAt ON entries BEGIN
    UPDATE writingVersions SET version = random() WHERE date = new.date;
  END;
  `,
  `
  DROP TRIGGER versionNewWriting;
  DROP TRIGGER versionEditedWriting;
  DROP TABLE writingVersions;

  CREATE TABLE removed (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    date TEXT NOT NULL,
    reason TEXT NOT NULL,
    removedAt TEXT NOT NULL,
    editOf TEXT,
    entry TEXT,
    envelope TEXT,
    photos TEXT NOT NULL,
    body TEXT NOT NULL
  );
  `
];
