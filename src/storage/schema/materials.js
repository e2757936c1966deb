// The sizes are those at the last save. Screens and reports work them out anew from the capture's present ones.
export const materialTables = `
  CREATE TABLE materialEstimates (
    id TEXT PRIMARY KEY,
    captureId TEXT NOT NULL REFERENCES captures ON DELETE CASCADE,
    material TEXT NOT NULL CHECK (material IN ('paint', 'flooring', 'skirting', 'earthworks', 'pipe')),
    label TEXT NOT NULL,
    sources JSON_TEXT NOT NULL, -- the capture's amounts that it adds up; none where the size was typed
    base REAL NOT NULL,
    wastePct REAL NOT NULL,
    quantity REAL NOT NULL,
    truckloads INTEGER,
    coats INTEGER,
    coverageM2PerL REAL,
    packM2 REAL,
    pieceM REAL,
    truckCapacityM3 REAL,
    bulkFactor REAL
  );
  CREATE INDEX materialEstimatesByCapture ON materialEstimates (captureId);
`;
