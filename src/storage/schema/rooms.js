// Every position is in the plan's frame, which all rooms of a capture share. measuring/rooms/roomRows.js reads the rows.
export const roomTables = `
  CREATE TABLE rooms (
    id TEXT PRIMARY KEY,
    captureId TEXT NOT NULL REFERENCES captures ON DELETE CASCADE,
    roomIndex INTEGER NOT NULL,
    name TEXT NOT NULL,
    floorY REAL NOT NULL,
    anchorPoint JSON_TEXT NOT NULL -- where the room is pinned to the world
  );
  CREATE INDEX roomsByCapture ON rooms (captureId);

  CREATE TABLE roomElements (
    id TEXT PRIMARY KEY,
    captureId TEXT NOT NULL REFERENCES captures ON DELETE CASCADE,
    roomId TEXT NOT NULL REFERENCES rooms ON DELETE CASCADE,
    roomIndex INTEGER NOT NULL,
    idInRoom TEXT NOT NULL,
    wallId TEXT, -- the idInRoom of the wall that a door or window sits in
    kind TEXT NOT NULL CHECK (kind IN ('wall', 'door', 'window', 'ceiling', 'soffit')),
    placement JSON_TEXT NOT NULL,
    widthM REAL,
    heightM REAL NOT NULL,
    depthM REAL,
    sillM REAL,
    slopeDeg REAL,
    minHeightM REAL,
    maxHeightM REAL,
    trueAreaM2 REAL,
    inferred BOOLEAN NOT NULL,
    accepted BOOLEAN NOT NULL,
    corrected BOOLEAN NOT NULL,
    corrections JSON_TEXT NOT NULL, -- the names of the sizes that the user has set
    scanned JSON_TEXT               -- its sizes as they were found; null for one that the user added
  );
  CREATE INDEX roomElementsByCapture ON roomElements (captureId);
  CREATE INDEX roomElementsByRoom ON roomElements (roomId);

  -- The corners tapped for a scan that has not become a room yet.
  CREATE TABLE tappedOutlines (
    id TEXT PRIMARY KEY,
    captureId TEXT NOT NULL UNIQUE REFERENCES captures ON DELETE CASCADE,
    corners JSON_TEXT NOT NULL,
    isClosed BOOLEAN NOT NULL
  );
`;
