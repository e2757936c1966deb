export const scanTables = `
  CREATE TABLE meshAssets (
    id TEXT PRIMARY KEY,
    captureId TEXT NOT NULL REFERENCES captures ON DELETE CASCADE,
    role TEXT NOT NULL, -- tells a capture's meshes apart
    format TEXT NOT NULL CHECK (format IN ('ply', 'obj', 'usdz', 'points')),
    path TEXT NOT NULL,
    vertexCount INTEGER NOT NULL,
    standpoints JSON_TEXT NOT NULL DEFAULT '[]', -- where the phone was during the scan, in order
    anchor JSON_TEXT, -- the transform of the scan's anchor, in the file's coordinates
    centre JSON_TEXT, -- the point that a scan was gathered round
    photoFrames INTEGER NOT NULL DEFAULT 0 CHECK (photoFrames <= 50),
    rebuiltAt TEXT,
    UNIQUE (captureId, role)
  );
`;
