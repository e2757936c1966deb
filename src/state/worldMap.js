import { canSaveWorldMap } from "../ar/session.js";
import { repeatWhileTracking } from "../ar/whileTracking.js";
import { editCapture, isEmptyRecord, readRecord } from "./records.js";

const MAP_REST_S = 10;

// The sensor refuses while it has too little to give. That is no fault, and a later try will do.
const succeeds = (promise) =>
  promise.then(
    () => true,
    () => false,
  );

/**
 * Saves the map that lets a capture be found again, with a picture of the view. Gives false while too little is mapped.
 * The map is made outside the edit, since that can take a second or two.
 */
export async function saveWorldMap(app, captureId) {
  const { ar, store } = app;
  const record = await readRecord(app, captureId);
  if (isEmptyRecord(record) || !canSaveWorldMap(ar.status.getState())) return false;

  async function saveThrough(map, picture) {
    const [hasMap, hasPicture] = await Promise.all([ar.saveWorldMap(map.uri), ar.snapshot(picture.uri)].map(succeeds));
    if (!hasMap) return false;
    await editCapture(app, captureId, async (change, { capture }) => {
      const worldMapPath = await change.adoptFile("worldmap", map.path);
      const viewpointPath = hasPicture ? await change.adoptFile("jpg", picture.path) : capture.viewpointPath;
      const thumbnailPath = capture.thumbnailPath ?? viewpointPath;
      change.update("captures", captureId, { worldMapPath, viewpointPath, thumbnailPath });
    });
    return true;
  }
  return store.withScratchFiles(2, saveThrough);
}

/** Part of an edit, for a capture that starts over in a new frame. Its old map would lead back to the old one. */
export function forgetWorldMap(change, { capture }) {
  change.update("captures", capture.id, { worldMapPath: null, viewpointPath: null });
}

/** Saves the map again soon after each new anchor, so that a crash does not lose the place. Returns `stop`. */
export function keepWorldMap(app, captureId) {
  let isStale = true;
  const stopListening = app.ar.on("anchorAdded", () => {
    isStale = true;
  });
  const stopSaving = repeatWhileTracking(app.ar, MAP_REST_S, async () => {
    if (!isStale) return;
    isStale = false;
    let isSaved = false;
    try {
      isSaved = await saveWorldMap(app, captureId);
    } finally {
      isStale ||= !isSaved;
    }
  });
  return () => {
    stopListening();
    stopSaving();
  };
}
