import { canSaveWorldMap } from "../ar/session.js";
import { repeatWhileTracking } from "../ar/whileTracking.js";
import { SCRATCH_FOLDER } from "../storage/paths.js";
import { editCapture, isEmptyRecord, readRecord } from "./records.js";

const MAP_REST_S = 10;

/** Has the sensor write a scratch file. Gives its path, or null if the sensor has nothing to give just now. */
async function askSensorFor(app, write) {
  const { files } = app.services;
  const path = `${SCRATCH_FOLDER}/${app.store.newId()}`;
  try {
    await files.makeFolder(SCRATCH_FOLDER);
    await write(files.uriOf(path));
    return path;
  } catch {
    return null;
  }
}

async function adopt(app, change, scratchPath, extension) {
  const { path } = await change.reserveFile(extension);
  await app.services.files.move(scratchPath, path);
  return path;
}

/**
 * Saves the map that lets a capture be found again, with a picture of the view.
 * Gives false while too little is mapped. The map is made outside the edit, since that can take a second or two.
 */
export async function saveWorldMap(app, captureId) {
  const record = await readRecord(app, captureId);
  if (!record || isEmptyRecord(record) || !canSaveWorldMap(app.ar.status.getState())) return false;
  const picture = await askSensorFor(app, app.ar.snapshot);
  const map = await askSensorFor(app, app.ar.saveWorldMap);
  if (!map) return false;

  await editCapture(app, captureId, async (change, { capture }) => {
    const worldMapPath = await adopt(app, change, map, "worldmap");
    const viewpointPath = picture ? await adopt(app, change, picture, "jpg") : capture.viewpointPath;
    const thumbnailPath = capture.thumbnailPath ?? viewpointPath;
    change.update("captures", captureId, { worldMapPath, viewpointPath, thumbnailPath });
  });
  return true;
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
    const isSaved = await saveWorldMap(app, captureId);
    if (!isSaved) isStale = true;
  });
  return () => {
    stopListening();
    stopSaving();
  };
}
