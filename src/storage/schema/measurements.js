export const measurementTables = `
  CREATE TABLE measurements (
    id TEXT PRIMARY KEY,
    captureId TEXT NOT NULL REFERENCES captures ON DELETE CASCADE,
    number INTEGER NOT NULL, -- measurements and markers are numbered in one series
    kind TEXT NOT NULL,
    points JSON_TEXT NOT NULL,
    value REAL NOT NULL,
    extras JSON_TEXT NOT NULL, -- further readings of the same points, by name
    isInferred BOOLEAN NOT NULL DEFAULT 0, -- it rests on patched or unseen surface
    details JSON_TEXT, -- of an analysis: see measuring/tools/analyses.js
    valuesPath TEXT,   -- its coloured map: a float for each vertex of a scan
    scanPath TEXT,     -- that scan, which this keeps from being deleted with its own capture
    label TEXT NOT NULL DEFAULT ''
  );
  CREATE INDEX measurementsByCapture ON measurements (captureId);

  CREATE TABLE markers (
    id TEXT PRIMARY KEY,
    captureId TEXT NOT NULL REFERENCES captures ON DELETE CASCADE,
    number INTEGER NOT NULL,
    category TEXT NOT NULL CHECK (category IN ('socket', 'switch', 'light', 'pipe', 'custom')),
    position JSON_TEXT NOT NULL,
    run JSON_TEXT, -- all the points of a pipe
    lengthM REAL,
    heightM REAL,  -- null where no floor was seen
    isInferred BOOLEAN NOT NULL DEFAULT 0,
    label TEXT NOT NULL DEFAULT ''
  );
  CREATE INDEX markersByCapture ON markers (captureId);

  CREATE TABLE snapshots (
    id TEXT PRIMARY KEY,
    captureId TEXT NOT NULL REFERENCES captures ON DELETE CASCADE,
    path TEXT NOT NULL,
    width REAL NOT NULL,
    height REAL NOT NULL,
    viewProjection JSON_TEXT NOT NULL,
    scale JSON_TEXT, -- what the colours of a model stand for
    pointsById JSON_TEXT NOT NULL -- where each measurement in view lay when the picture was taken
  );
  CREATE INDEX snapshotsByCapture ON snapshots (captureId);
`;
