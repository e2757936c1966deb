// `scanned` holds the scanned value of each size that a taped one has replaced, by the size's name.
export const elementTables = `
  CREATE TABLE openings (
    id TEXT PRIMARY KEY,
    captureId TEXT NOT NULL UNIQUE REFERENCES captures ON DELETE CASCADE,
    kind TEXT CHECK (kind IN ('door', 'window')),
    widthM REAL NOT NULL,
    heightM REAL, -- these three and the kind are null where the scan did not show them
    sillM REAL,
    revealM REAL,
    corners JSON_TEXT NOT NULL,
    normal JSON_TEXT NOT NULL,
    scanned JSON_TEXT NOT NULL DEFAULT '{}'
  );

  CREATE TABLE stairs (
    id TEXT PRIMARY KEY,
    captureId TEXT NOT NULL UNIQUE REFERENCES captures ON DELETE CASCADE,
    isWhole BOOLEAN NOT NULL
  );

  CREATE TABLE stairSteps (
    id TEXT PRIMARY KEY,
    captureId TEXT NOT NULL REFERENCES captures ON DELETE CASCADE,
    "index" INTEGER NOT NULL,
    riseM REAL NOT NULL,
    goingM REAL, -- a step that ends on a landing has no going and no pitch
    pitchDeg REAL,
    landingM REAL,
    widthM REAL NOT NULL,
    isWidthSeen BOOLEAN NOT NULL,
    middle JSON_TEXT NOT NULL,
    direction JSON_TEXT NOT NULL,
    scanned JSON_TEXT NOT NULL DEFAULT '{}',
    UNIQUE (captureId, "index")
  );

  CREATE TABLE furnitureBoxes (
    id TEXT PRIMARY KEY,
    captureId TEXT NOT NULL UNIQUE REFERENCES captures ON DELETE CASCADE,
    widthM REAL NOT NULL,
    depthM REAL NOT NULL,
    heightM REAL NOT NULL,
    corners JSON_TEXT NOT NULL,
    unseen JSON_TEXT NOT NULL -- the names of the sizes that end at a side which was not scanned
  );
`;
