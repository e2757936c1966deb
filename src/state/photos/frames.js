import { compose, invertRigid } from "../../geometry/transform.js";
import { MOST_PHOTOS } from "../../measuring/photoModel/photo.js";
import { Cancelled } from "../../utils/jobs.js";
import { orRefuse } from "../../utils/orRefuse.js";
import { Refusal } from "../../utils/refusal.js";
import { requireTracking } from "../camera.js";
import { editCapture, readRecord } from "../records.js";

const idsOf = (frames) => frames.map((frame) => frame.id).join();

export const areSameFrames = (frames, others) => idsOf(frames) === idsOf(others);

/** What a model remembers of the frames that it was built from. */
export const posesOf = (frames) => frames.map(({ id, camera }) => ({ id, camera }));

export function requireRoomForFrame({ photoFrames }) {
  if (photoFrames.length >= MOST_PHOTOS) throw new Refusal("photos.full", { most: MOST_PHOTOS });
}

/** Writing a photo takes a moment. So the anchor is set first, and tells of any jump in tracking meanwhile. */
async function captureAnchoredPhoto(ar, id, file, smallFile) {
  const pinned = ar.latestFrame().camera;
  await ar.addAnchor(id, pinned);
  const photo = await orRefuse("photos.notTaken", () => ar.capturePhoto(file.uri, smallFile.uri));
  const anchor = (await ar.readAnchors())[id];
  // The session has ended, and the frame that the photo was posed in with it.
  if (!anchor) throw new Cancelled();
  const jump = compose(anchor, invertRigid(pinned));
  await ar.addAnchor(id, compose(jump, photo.camera));
  return photo;
}

/**
 * Takes a photo and saves it at once. The earlier frames' poses are read again from their anchors, so that all agree
 * after a jump in tracking. `poseOf(camera, anchors)` may turn a pose in the session into the one to store.
 */
export async function takeFrame(app, captureId, poseOf = (camera) => camera) {
  const { ar, store } = app;
  requireRoomForFrame(await readRecord(app, captureId));
  requireTracking(app);
  const id = store.newId();

  async function takeThrough(file, smallFile) {
    const { intrinsics, imageWidth, imageHeight } = await captureAnchoredPhoto(ar, id, file, smallFile);
    const anchors = await ar.readAnchors();
    await editCapture(app, captureId, async (change, record) => {
      requireRoomForFrame(record);
      for (const frame of record.photoFrames.filter((earlier) => anchors[earlier.id])) {
        change.update("photoFrames", frame.id, { camera: poseOf(anchors[frame.id], anchors) });
      }
      const path = await change.adoptFile("jpg", file.path);
      const smallPath = await change.adoptFile("jpg", smallFile.path);
      const camera = poseOf(anchors[id], anchors);
      change.insert("photoFrames", { id, path, smallPath, camera, intrinsics, imageWidth, imageHeight });
    });
  }
  await store.withScratchFiles(2, takeThrough);
  app.services.haptics.success();
}

export async function deleteFrame(app, captureId, frameId) {
  await editCapture(app, captureId, (change) => change.remove("photoFrames", frameId));
  await app.ar.removeAnchor(frameId);
}
