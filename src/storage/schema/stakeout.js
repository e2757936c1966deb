// Every place is in the capture's site frame: see state/stakeout/siteFrame.js.
export const stakeoutTables = `
  CREATE TABLE referenceLines (
    id TEXT PRIMARY KEY,
    captureId TEXT NOT NULL REFERENCES captures ON DELETE CASCADE,
    name TEXT NOT NULL CHECK (name IN ('A', 'B')),
    start JSON_TEXT NOT NULL,
    "end" JSON_TEXT,              -- null until the second pin
    sampleCount INTEGER NOT NULL, -- of the pin with fewer
    rmsM REAL NOT NULL,           -- of the pin with more
    pins JSON_TEXT NOT NULL       -- { position, sampleCount, rmsM, standpoint } of each
  );
  CREATE INDEX referenceLinesByCapture ON referenceLines (captureId);

  CREATE TABLE controlPoints (
    id TEXT PRIMARY KEY,
    captureId TEXT NOT NULL REFERENCES captures ON DELETE CASCADE,
    number INTEGER NOT NULL,
    position JSON_TEXT NOT NULL,
    lastDeviationM REAL -- null until it has been aimed at again
  );
  CREATE INDEX controlPointsByCapture ON controlPoints (captureId);

  CREATE TABLE layouts (
    id TEXT PRIMARY KEY,
    captureId TEXT NOT NULL REFERENCES captures ON DELETE CASCADE,
    number INTEGER NOT NULL,
    template TEXT NOT NULL CHECK (template IN ('rect_offsets', 'point_from_line', 'divide_line', 'outline')),
    tapedM JSON_TEXT NOT NULL DEFAULT '{}' -- taped distances, by the name of their span
  );
  CREATE INDEX layoutsByCapture ON layouts (captureId);

  CREATE TABLE stakeTargets (
    id TEXT PRIMARY KEY,
    captureId TEXT NOT NULL REFERENCES captures ON DELETE CASCADE,
    layoutId TEXT NOT NULL REFERENCES layouts ON DELETE CASCADE,
    number INTEGER NOT NULL, -- the targets of all of a capture's layouts are numbered in one series
    template TEXT NOT NULL,
    designPos JSON_TEXT NOT NULL,
    markedPos JSON_TEXT,     -- kept while the target is being marked again
    markedHeightM REAL,
    state TEXT NOT NULL CHECK (state IN ('pending', 'guiding', 'marked')),
    errorM REAL,
    driftM REAL              -- what the first check after the marking found; null if none followed
  );
  CREATE INDEX stakeTargetsByCapture ON stakeTargets (captureId);
  CREATE INDEX stakeTargetsByLayout ON stakeTargets (layoutId);
`;
