export const photoTables = `
  CREATE TABLE photoFrames (
    id TEXT PRIMARY KEY, -- also the id of the anchor at its camera
    captureId TEXT NOT NULL REFERENCES captures ON DELETE CASCADE,
    path TEXT NOT NULL,
    smallPath TEXT NOT NULL, -- a copy 1024 px wide
    camera JSON_TEXT NOT NULL,
    intrinsics JSON_TEXT NOT NULL,
    imageWidth INTEGER NOT NULL,
    imageHeight INTEGER NOT NULL
  );
  CREATE INDEX photoFramesByCapture ON photoFrames (captureId);

  CREATE TABLE photoPoints ( -- the capture points that the user has placed
    id TEXT PRIMARY KEY,
    captureId TEXT NOT NULL REFERENCES captures ON DELETE CASCADE,
    position JSON_TEXT NOT NULL
  );
  CREATE INDEX photoPointsByCapture ON photoPoints (captureId);

  CREATE TABLE photoModels ( -- what the photo model's mesh asset was built from
    id TEXT PRIMARY KEY,
    captureId TEXT NOT NULL UNIQUE REFERENCES captures ON DELETE CASCADE,
    builderVersion INTEGER NOT NULL,
    scanFiles JSON_TEXT NOT NULL,
    frames JSON_TEXT NOT NULL -- the id and camera of each, in the order that the faces count them
  );
`;
