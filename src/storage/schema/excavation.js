// An excavation has its own copy of the layout and the ground, so it outlives the stake-out that they came from.
export const excavationTables = `
  CREATE TABLE excavations (
    id TEXT PRIMARY KEY,
    captureId TEXT NOT NULL UNIQUE REFERENCES captures ON DELETE CASCADE,
    sourceLayoutId TEXT,       -- that layout may have been deleted since
    layout JSON_TEXT NOT NULL, -- its corners in plan
    firstCornerNumber INTEGER NOT NULL DEFAULT 1,
    groundFrame JSON_TEXT,     -- the place and size of the ground's height grid; null where none was scanned
    groundPath TEXT,           -- its cells

    depthM REAL,               -- these three are null until they are typed
    workingSpaceM REAL,
    slopeHV REAL,
    bulkFactor REAL NOT NULL,
    truckCapacityM3 REAL NOT NULL,
    prefersLevel BOOLEAN NOT NULL DEFAULT 0,
    sectionPoints JSON_TEXT,   -- the two that the user has tapped

    basis TEXT CHECK (basis IN ('level', 'scanned')), -- from here on, see measuring/excavation/figures.js
    level JSON_TEXT,
    scanned JSON_TEXT,
    scannedShare REAL,
    bottomAreaM2 REAL,
    cutM3 REAL,
    looseM3 REAL,
    fillM3 REAL,
    truckloads INTEGER
  );
`;
