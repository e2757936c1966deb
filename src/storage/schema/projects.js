export const projectTables = `
  CREATE TABLE projects (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    unitSystem TEXT NOT NULL CHECK (unitSystem IN ('metric', 'imperial')),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  );

  CREATE TABLE captures (
    id TEXT PRIMARY KEY,
    projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    type TEXT NOT NULL CHECK (type IN ('measure', 'room', 'element', 'scan', 'stakeout', 'excavation')),
    subType TEXT,
    name TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('capturing', 'processing', 'ready', 'failed')),
    failure JSON_TEXT,  -- { key, values } of the message that says why it failed
    draft JSON_TEXT,    -- { id, tool, points } of the measurement being placed
    worldMapPath TEXT,
    viewpointPath TEXT, -- what the camera saw when the world map was saved
    thumbnailPath TEXT,
    createdAt TEXT NOT NULL
  );
  CREATE INDEX capturesByProject ON captures (projectId);

  CREATE TABLE exports (
    id TEXT PRIMARY KEY,
    projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    captureId TEXT REFERENCES captures ON DELETE CASCADE, -- null for the whole project's report
    format TEXT NOT NULL,
    path TEXT NOT NULL,
    createdAt TEXT NOT NULL
  );
  CREATE INDEX exportsByProject ON exports (projectId);
  CREATE INDEX exportsByCapture ON exports (captureId);
`;
