export const smallObjectTables = `
  CREATE TABLE objectModels ( -- what goes with a small object's mesh asset
    id TEXT PRIMARY KEY,
    captureId TEXT NOT NULL UNIQUE REFERENCES captures ON DELETE CASCADE,
    texturePath TEXT NOT NULL,
    uvsPath TEXT NOT NULL,     -- two floats for each vertex
    frames JSON_TEXT NOT NULL, -- the id and camera of each that it was built from
    scaleFault TEXT,           -- why it has no true scale. The columns below are then null
    placement JSON_TEXT,       -- the transform from those cameras' world to the mesh's
    box JSON_TEXT,
    misfitM REAL,
    agreeingCount INTEGER      -- how many photos the scale rests on
  );
`;
