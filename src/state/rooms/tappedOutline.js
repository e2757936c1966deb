// The corners that a user taps where no outline is found. Only a closed outline is used to find the room.
import { distance2, toPlan } from "../../geometry/vector2.js";
import { editCapture } from "../records.js";
import { pointInPlan } from "./planFrame.js";

// A double tap, or the first corner tapped again to close the outline.
const SAME_CORNER_M = 0.08;

export const tappedCornersOf = (record) => record.tappedOutlines[0]?.corners ?? [];

function editOutline(app, captureId, fieldsFor) {
  return editCapture(app, captureId, (change, record) => {
    const [saved] = record.tappedOutlines;
    const corners = tappedCornersOf(record);
    const fields = { corners, isClosed: false, ...fieldsFor(corners) };
    if (saved) change.update("tappedOutlines", saved.id, fields);
    else if (fields.corners.length > 0) change.insert("tappedOutlines", fields);
  });
}

export function addCorner(app, captureId, worldPoint) {
  const point = pointInPlan(app, app.projects.getState().records[captureId].rooms, worldPoint);
  const isSame = (corner) => distance2(toPlan(corner), toPlan(point)) < SAME_CORNER_M;
  return editOutline(app, captureId, (corners) => (corners.some(isSame) ? {} : { corners: [...corners, point] }));
}

export const undoCorner = (app, captureId) =>
  editOutline(app, captureId, (corners) => ({ corners: corners.slice(0, -1) }));
export const setOutlineClosed = (app, captureId, isClosed) => editOutline(app, captureId, () => ({ isClosed }));
