import { canMeasure } from "../ar/session.js";
import { Refusal } from "../utils/refusal.js";
import { inBackground } from "./failures.js";
import { editCapture, isEmptyRecord, readRecord } from "./records.js";
import { forgetWorldMap, keepWorldMap, saveWorldMap } from "./worldMap.js";

async function closeCamera(app) {
  const { captureId, stopKeepingMap } = app.camera.getState();
  if (!captureId) return;
  stopKeepingMap();
  app.camera.setState({ captureId: null });
  try {
    await saveWorldMap(app, captureId);
  } finally {
    await app.ar.stopSession();
  }
}

async function openCamera(app, captureId, options) {
  const record = await readRecord(app, captureId);
  const { worldMapPath } = record.capture;
  if (worldMapPath && isEmptyRecord(record)) await editCapture(app, captureId, forgetWorldMap);
  app.camera.setState({ captureId, stopKeepingMap: keepWorldMap(app, captureId) });
  if (isEmptyRecord(record)) await app.ar.startSession(options);
  else await app.ar.relocalize(worldMapPath && app.services.files.uriOf(worldMapPath), options);
}

function countScreens(app, captureId, step) {
  app.camera.setState(({ screenCounts }) => ({
    screenCounts: { ...screenCounts, [captureId]: (screenCounts[captureId] ?? 0) + step },
  }));
}

function whenInTurn(app, isNeeded, step) {
  inBackground(
    app,
    app.enqueueCameraStep(() => isNeeded(app.camera.getState()) && step()),
  );
}

/**
 * Keeps a capture's AR session running for a screen, and returns the function that lets go of it. The session lasts
 * while any screen holds it, so all of them work in one frame. A capture with something in it is relocalised.
 */
export function holdCamera(app, captureId, options) {
  const isElsewhere = (camera) => camera.captureId !== captureId;
  countScreens(app, captureId, 1);
  whenInTurn(app, isElsewhere, () => closeCamera(app));
  whenInTurn(app, isElsewhere, () => openCamera(app, captureId, options));

  return () => {
    const isUnused = (camera) => camera.captureId === captureId && camera.screenCounts[captureId] === 0;
    countScreens(app, captureId, -1);
    whenInTurn(app, isUnused, () => closeCamera(app));
  };
}

export function requireTracking(app) {
  if (!canMeasure(app.ar.status.getState())) throw new Refusal("ar.notTracking");
}
