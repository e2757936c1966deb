// All that a room capture stores lies in the plan's frame. One anchor at its origin ties it to the AR session, and one
// more in each room, because tracking corrects its drift by moving far-apart anchors differently.
import { least } from "d3-array";
import { repeatWhileTracking } from "../../ar/whileTracking.js";
import {
  compose,
  frameOfAnchor,
  invertRigid,
  positionOf,
  transformPoint,
  translation,
} from "../../geometry/transform.js";
import { distance, scale } from "../../geometry/vector3.js";
import { isEmptyRecord, readRecord } from "../records.js";

// Plane detection would flatten the mesh that the walls are measured on.
export const ROOM_SESSION = { mesh: true };

const ORIGIN = { id: "plan", anchorPoint: [0, 0, 0] };
const PIN_REST_S = 0.25;

export const isPlanPinned = ({ phase, anchors }) => phase === "live" && ORIGIN.id in anchors;

function byNearestAnchor(rooms, anchors, distanceTo) {
  const pinned = [ORIGIN, ...rooms].filter(({ id }) => anchors[id]);
  const nearest = least(pinned, distanceTo);
  return nearest ? compose(frameOfAnchor(anchors[nearest.id]), translation(scale(nearest.anchorPoint, -1))) : null;
}

/** The transform from the plan to the session, as it holds around a point of the world. Null until the plan is pinned. */
export const planToWorld = (rooms, anchors, worldPoint) =>
  byNearestAnchor(rooms, anchors, ({ id }) => distance(positionOf(anchors[id]), worldPoint));

/** The same, as it holds in one room. */
export const roomToWorld = (rooms, anchors, room) =>
  byNearestAnchor(rooms, anchors, ({ anchorPoint }) => distance(anchorPoint, room.anchorPoint));

export function pointInPlan({ ar }, rooms, worldPoint) {
  return transformPoint(invertRigid(planToWorld(rooms, ar.status.getState().anchors, worldPoint)), worldPoint);
}

async function pinWhatIsLoose(app, captureId, { camera }) {
  const { ar } = app;
  const record = await readRecord(app, captureId);
  const { anchors } = ar.status.getState();
  if (anchors[ORIGIN.id]) {
    for (const room of record.rooms.filter(({ id }) => !anchors[id])) {
      await ar.addAnchor(room.id, compose(roomToWorld(record.rooms, anchors, room), translation(room.anchorPoint)));
    }
  } else if (isEmptyRecord(record)) {
    await ar.addAnchor(ORIGIN.id, translation(positionOf(camera)));
  }
}

/** Gives a new plan, and each new room, its anchor. Returns `stop`. */
export function keepPlanPinned(app, captureId) {
  const hasCamera = () => app.camera.getState().captureId === captureId;
  return repeatWhileTracking(app.ar, PIN_REST_S, (frame) => hasCamera() && pinWhatIsLoose(app, captureId, frame));
}
