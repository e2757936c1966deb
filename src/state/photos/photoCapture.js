// Frames and capture points are stored in the scan's coordinates, so they stay with it wherever tracking moves it.
import { least } from "d3-array";
import { compose, invertRigid, positionOf, transformPoint } from "../../geometry/transform.js";
import { distance } from "../../geometry/vector3.js";
import { isOnFreeFloor } from "../../measuring/photoCapture/freeFloor.js";
import { mayShootFrom } from "../../measuring/photoCapture/guidance.js";
import { surveyForPhotos } from "../../measuring/photoCapture/survey.js";
import { runJob } from "../../utils/jobs.js";
import { Refusal } from "../../utils/refusal.js";
import { requireTracking } from "../camera.js";
import { editCapture } from "../records.js";
import { requireRoomForFrame, takeFrame } from "./frames.js";
import { loadWholeScan, sourceOf, standpointsOf } from "./scanSources.js";

const ON_POINT_WITHIN_M = 0.3;

export async function loadPhotoSurvey(app, record) {
  return runJob(surveyForPhotos(await loadWholeScan(app, record), standpointsOf(record)));
}

function worldToScan(record, anchors, nearby) {
  const toWorld = sourceOf(record).toWorld(record, anchors, nearby);
  if (!toWorld) throw new Refusal("ar.notTracking");
  return invertRigid(toWorld);
}

/** Places a capture point at a tapped point of the world, or removes the one that is there. */
export async function toggleCapturePoint(app, captureId, { floor }, tapped) {
  const { anchors } = app.ar.status.getState();
  await editCapture(app, captureId, (change, record) => {
    const position = transformPoint(worldToScan(record, anchors, tapped), tapped);
    const nearest = least(record.photoPoints, (point) => distance(point.position, position));
    if (nearest && distance(nearest.position, position) <= ON_POINT_WITHIN_M) change.remove("photoPoints", nearest.id);
    else if (isOnFreeFloor(floor, position)) change.insert("photoPoints", { position });
    else throw new Refusal("photos.notFreeFloor");
  });
  app.services.haptics.tap();
}

/** `points` are the capture points on the survey's free floor. */
export async function takeScanPhoto(app, record, { floor }, points) {
  const { ar } = app;
  const inScan = (camera, anchors) => compose(worldToScan(record, anchors, positionOf(camera)), camera);
  requireRoomForFrame(record);
  requireTracking(app);
  const camera = inScan(ar.latestFrame().camera, ar.status.getState().anchors);
  if (!mayShootFrom(camera, floor, points)) throw new Refusal("photos.standOnFreeFloor");
  await takeFrame(app, record.capture.id, inScan);
}
