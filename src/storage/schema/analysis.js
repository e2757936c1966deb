export const analysisTables = `
  CREATE TABLE removals (
    id TEXT PRIMARY KEY,
    captureId TEXT NOT NULL REFERENCES captures ON DELETE CASCADE,
    path TEXT NOT NULL, -- the whole mesh without this object and those removed before it
    patchFaceCount INTEGER NOT NULL
  );
  CREATE INDEX removalsByCapture ON removals (captureId);

  CREATE TABLE surveys (
    id TEXT PRIMARY KEY,
    captureId TEXT NOT NULL UNIQUE REFERENCES captures ON DELETE CASCADE,
    unitSystem TEXT NOT NULL, -- in which the contour interval is round
    removalId TEXT,           -- the newest removal when it was worked out
    heading REAL NOT NULL,
    heightM REAL NOT NULL,
    planes JSON_TEXT NOT NULL,
    contours JSON_TEXT        -- null where the scan shows no ground
  );

  CREATE TABLE clipBoxes (
    id TEXT PRIMARY KEY,
    captureId TEXT NOT NULL UNIQUE REFERENCES captures ON DELETE CASCADE,
    box JSON_TEXT NOT NULL
  );

  CREATE TABLE commonPoints (
    id TEXT PRIMARY KEY,
    captureId TEXT NOT NULL REFERENCES captures ON DELETE CASCADE,
    otherId TEXT NOT NULL REFERENCES captures ON DELETE CASCADE, -- the scan that it is compared with
    side TEXT NOT NULL CHECK (side IN ('earlier', 'later')),
    point JSON_TEXT NOT NULL
  );
  CREATE INDEX commonPointsByCapture ON commonPoints (captureId);
`;
