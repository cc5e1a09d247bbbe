/**
 * Script N takes the database from `user_version` N to N + 1. Released scripts never change.
 * Rows are keyed by climb id and row id, so an imported id cannot refer to another climb's row.
 * A table with a foreign key index keeps its rowid; without one, SQLite ignores that index and
 * scans all of the climb's rows for each deleted parent.
 */
export const MIGRATIONS = [
  `
  CREATE TABLE Climb (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    discipline TEXT NOT NULL,
    grade TEXT NOT NULL,
    location TEXT NOT NULL,
    canvasType TEXT NOT NULL,
    photoUri TEXT,
    photoWidth INTEGER NOT NULL,
    photoHeight INTEGER NOT NULL,
    mediaDirectory TEXT NOT NULL,
    approachNotes TEXT NOT NULL,
    conditionsNotes TEXT NOT NULL,
    skeletonScale REAL NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE Hold (
    climbId TEXT NOT NULL REFERENCES Climb ON DELETE CASCADE,
    id TEXT NOT NULL,
    "index" INTEGER NOT NULL,
    type TEXT NOT NULL,
    x REAL NOT NULL,
    y REAL NOT NULL,
    size REAL NOT NULL,
    rotation REAL NOT NULL,
    label TEXT NOT NULL,
    PRIMARY KEY (climbId, id)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE Protection (
    climbId TEXT NOT NULL REFERENCES Climb ON DELETE CASCADE,
    id TEXT NOT NULL,
    "index" INTEGER NOT NULL,
    kind TEXT NOT NULL,
    x REAL NOT NULL,
    y REAL NOT NULL,
    note TEXT NOT NULL,
    PRIMARY KEY (climbId, id)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE TextLabel (
    climbId TEXT NOT NULL REFERENCES Climb ON DELETE CASCADE,
    id TEXT NOT NULL,
    "index" INTEGER NOT NULL,
    text TEXT NOT NULL,
    x REAL NOT NULL,
    y REAL NOT NULL,
    fontSize INTEGER NOT NULL,
    PRIMARY KEY (climbId, id)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE Beta (
    climbId TEXT NOT NULL REFERENCES Climb ON DELETE CASCADE,
    id TEXT NOT NULL,
    "order" INTEGER NOT NULL,
    name TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    PRIMARY KEY (climbId, id)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE Move (
    climbId TEXT NOT NULL,
    id TEXT NOT NULL,
    betaId TEXT NOT NULL,
    "index" INTEGER NOT NULL,
    technique TEXT,
    note TEXT NOT NULL,
    PRIMARY KEY (climbId, id),
    FOREIGN KEY (climbId, betaId) REFERENCES Beta ON DELETE CASCADE
  ) STRICT;
  CREATE INDEX MoveByBeta ON Move (climbId, betaId);

  CREATE TABLE LimbPosition (
    climbId TEXT NOT NULL,
    moveId TEXT NOT NULL,
    limb TEXT NOT NULL,
    state TEXT NOT NULL,
    holdId TEXT,
    x REAL,
    y REAL,
    PRIMARY KEY (climbId, moveId, limb),
    FOREIGN KEY (climbId, moveId) REFERENCES Move ON DELETE CASCADE,
    FOREIGN KEY (climbId, holdId) REFERENCES Hold,
    CHECK ((state = 'onHold') = (holdId IS NOT NULL)),
    CHECK ((state = 'freePoint') = (x IS NOT NULL AND y IS NOT NULL))
  ) STRICT;
  CREATE INDEX LimbPositionByHold ON LimbPosition (climbId, holdId);

  CREATE TABLE MediaItem (
    climbId TEXT NOT NULL REFERENCES Climb ON DELETE CASCADE,
    id TEXT NOT NULL,
    "index" INTEGER NOT NULL,
    ownerType TEXT NOT NULL,
    ownerId TEXT NOT NULL,
    kind TEXT NOT NULL,
    uri TEXT NOT NULL,
    durationMs INTEGER,
    title TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    PRIMARY KEY (climbId, id)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE PhotoAlignment (
    climbId TEXT PRIMARY KEY REFERENCES Climb ON DELETE CASCADE,
    fromPoints TEXT NOT NULL,
    toPoints TEXT NOT NULL
  ) STRICT, WITHOUT ROWID;
  `,
  // ALTER TABLE cannot add a composite foreign key, so deleteProtection clears Move.protectionId.
  `
  ALTER TABLE Move ADD COLUMN sectionName TEXT;
  ALTER TABLE Move ADD COLUMN protectionId TEXT;

  CREATE TABLE Attempt (
    climbId TEXT NOT NULL,
    id TEXT NOT NULL,
    betaId TEXT NOT NULL,
    "index" INTEGER NOT NULL,
    outcome TEXT NOT NULL,
    moveId TEXT,
    deletedMoveIndex INTEGER,
    note TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    PRIMARY KEY (climbId, id),
    FOREIGN KEY (climbId, betaId) REFERENCES Beta ON DELETE CASCADE,
    FOREIGN KEY (climbId, moveId) REFERENCES Move
  ) STRICT;
  CREATE INDEX AttemptByBeta ON Attempt (climbId, betaId);
  CREATE INDEX AttemptByMove ON Attempt (climbId, moveId);
  `,
  // SQLite cannot drop NOT NULL from a column, so Hold.type and the Attempt table are rebuilt.
  // A fall with a deletedMoveIndex gets the move that has that index, or else the last move.
  `
  ALTER TABLE Climb ADD COLUMN originId TEXT;
  ALTER TABLE Climb ADD COLUMN isArchived INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE Climb ADD COLUMN summary TEXT;

  ALTER TABLE Hold RENAME COLUMN type TO requiredType;
  ALTER TABLE Hold ADD COLUMN type TEXT;
  UPDATE Hold SET type = requiredType;
  ALTER TABLE Hold DROP COLUMN requiredType;
  ALTER TABLE Hold ADD COLUMN role TEXT;

  ALTER TABLE Beta ADD COLUMN videoId TEXT;

  ALTER TABLE Move ADD COLUMN videoTimeMs REAL;
  ALTER TABLE Move ADD COLUMN videoRect TEXT;
  ALTER TABLE Move ADD COLUMN joints TEXT;
  ALTER TABLE Move ADD COLUMN needsReview INTEGER NOT NULL DEFAULT 0;

  CREATE TABLE DetailPhoto (
    climbId TEXT NOT NULL REFERENCES Climb ON DELETE CASCADE,
    id TEXT NOT NULL,
    "index" INTEGER NOT NULL,
    uri TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    corners TEXT NOT NULL,
    PRIMARY KEY (climbId, id)
  ) STRICT, WITHOUT ROWID;

  ALTER TABLE Attempt RENAME TO BetaAttempt;
  CREATE TABLE Attempt (
    climbId TEXT NOT NULL REFERENCES Climb ON DELETE CASCADE,
    id TEXT NOT NULL,
    "index" INTEGER NOT NULL,
    betaId TEXT,
    outcome TEXT NOT NULL,
    startMoveId TEXT,
    startPoint TEXT,
    moveId TEXT,
    fallPoint TEXT,
    note TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    PRIMARY KEY (climbId, id),
    FOREIGN KEY (climbId, betaId) REFERENCES Beta,
    FOREIGN KEY (climbId, startMoveId) REFERENCES Move,
    FOREIGN KEY (climbId, moveId) REFERENCES Move
  ) STRICT;
  INSERT INTO Attempt (climbId, id, "index", betaId, outcome, note, createdAt, moveId)
  SELECT climbId, id, row_number() OVER (PARTITION BY climbId ORDER BY createdAt, "index") - 1,
    betaId, outcome, note, createdAt,
    coalesce(moveId, (
      SELECT id FROM Move
      WHERE climbId = BetaAttempt.climbId AND betaId = BetaAttempt.betaId AND "index" <= deletedMoveIndex
      ORDER BY "index" DESC LIMIT 1))
  FROM BetaAttempt;
  DROP TABLE BetaAttempt;
  CREATE INDEX AttemptByBeta ON Attempt (climbId, betaId);
  CREATE INDEX AttemptByStartMove ON Attempt (climbId, startMoveId);
  CREATE INDEX AttemptByMove ON Attempt (climbId, moveId);
  `,
];
