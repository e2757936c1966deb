// A draft is the measurement being placed, `{ id, tool, points }`. It is saved with its capture at every point.
// The actions work in a space, which is the camera's world or a model. See cameraSpace.js for what a space offers.
import { distance } from "../../geometry/vector3.js";
import { itemsOf, nextItemNumber, readingOfDraft } from "../../measuring/tools/items.js";
import { hasAllPoints, hasEnoughPoints, MARKER_CATEGORIES, TOOLS } from "../../measuring/tools/tools.js";
import { Refusal } from "../../utils/refusal.js";
import { inBackground } from "../failures.js";
import { editCapture } from "../records.js";
import { takeSnapshot } from "./snapshots.js";

// A second point this near the last one is a double tap.
const SAME_POINT_M = 0.01;
const SAME_POINT_ON_SMALL_OBJECT_M = 0.001;
const MOST_POINTS = 200;

function addItem(change, record, { id, tool, points, heightM, isInferred = false }) {
  const number = nextItemNumber(record);
  const measured = TOOLS[tool].measure?.(points);
  if (MARKER_CATEGORIES.includes(tool)) {
    const run = measured ? { run: points, lengthM: measured.value } : {};
    change.insert("markers", { id, number, category: tool, position: points[0], heightM, isInferred, ...run });
  } else {
    change.insert("measurements", { id, number, kind: tool, points, isInferred, ...measured });
  }
  change.update("captures", record.capture.id, { draft: null });
}

/** Finding the floor takes a moment, so the point is pinned first, and follows any jump in tracking meanwhile. */
async function withHeightAboveFloor(space, draft) {
  const [point] = draft.points;
  await space.pin(draft);
  const floorLevel = await space.floorBelow(point);
  const [located] = await space.locate([draft]);
  return { ...located, heightM: floorLevel === null ? null : Math.max(0, point[1] - floorLevel) };
}

async function startDraft(app, space, tool, point) {
  const draft = { id: app.store.newId(), tool, points: [point] };
  if (MARKER_CATEGORIES.includes(tool)) return withHeightAboveFloor(space, draft);
  if (tool !== "height") return draft;

  const { points, heightM } = await withHeightAboveFloor(space, draft);
  if (heightM === null) {
    await space.unpin(draft);
    throw new Refusal("measure.noFloor");
  }
  const [[x, y, z]] = points;
  return { ...draft, points: [...points, [x, y - heightM, z]] };
}

async function extendDraft(space, saved, point) {
  if (saved.points.length === MOST_POINTS) throw new Refusal("measure.tooManyPoints", { limit: MOST_POINTS });
  const [draft] = await space.locate([saved]);
  const points = [...draft.points, point];
  TOOLS[draft.tool].check?.(points);
  return { ...draft, points };
}

async function withPatchNoted(space, draft) {
  return { ...draft, isInferred: await space.restsOnPatch(draft.points) };
}

function isDoubleTap(record, tool, point) {
  const { draft } = record.capture;
  const samePointM = record.objectModels.length > 0 ? SAME_POINT_ON_SMALL_OBJECT_M : SAME_POINT_M;
  if (draft) return distance(draft.points.at(-1), point) < samePointM;
  const last = itemsOf(record).at(-1);
  const takesOneTap = tool === "height" || TOOLS[tool].mostPoints === 1;
  return takesOneTap && last?.tool === tool && distance(last.points[0], point) < samePointM;
}

/**
 * Runs an edit that may give `{ isFinished, dropped }`. Only once that is saved does a dropped draft or item lose its
 * anchors, and a finished item get its picture for the report.
 */
async function editDraft(app, captureId, space, edit) {
  const { isFinished, dropped } = (await editCapture(app, captureId, edit)) ?? {};
  if (dropped) await space.unpin(dropped);
  if (isFinished) inBackground(app, takeSnapshot(app, captureId, space));
}

/** Adds a point to the draft, or starts one with `tool`. A draft that has all its points is finished. */
export function addToDraft(app, captureId, space, { tool, point }) {
  return editDraft(app, captureId, space, async (change, record) => {
    if (isDoubleTap(record, tool, point)) return;
    const saved = record.capture.draft;
    const placed = saved ? await extendDraft(space, saved, point) : await startDraft(app, space, tool, point);
    const draft = await withPatchNoted(space, placed);
    if (hasAllPoints(draft)) addItem(change, record, draft);
    else change.update("captures", captureId, { draft });
    await space.pin(draft);
    return { isFinished: hasAllPoints(draft) };
  });
}

/** Ends the draft. One with too few points to measure anything is dropped. */
export function finishDraft(app, captureId, space) {
  return editDraft(app, captureId, space, async (change, record) => {
    const { draft } = record.capture;
    if (!draft) return;
    if (hasEnoughPoints(draft)) {
      addItem(change, record, draft);
      return { isFinished: true };
    }
    change.update("captures", captureId, { draft: null });
    return { dropped: draft };
  });
}

/** Makes a measurement of a draft that can be one. Any other draft stays, to be carried on with. */
export function keepDraftIfComplete(app, captureId) {
  return editCapture(app, captureId, (change, record) => {
    const { draft } = record.capture;
    if (draft && readingOfDraft(draft)) addItem(change, record, draft);
  });
}

/** Takes back the last point, from the draft or else from the newest item, which becomes the draft again. */
export function undoPoint(app, captureId, space) {
  return editDraft(app, captureId, space, async (change, record) => {
    const newest = record.capture.draft ?? itemsOf(record).at(-1);
    if (!newest) return;
    if (newest.table) change.remove(newest.table, newest.id);

    const [{ tool, points }] = await space.locate([newest]);
    const kept = TOOLS[tool].isUndoneWhole ? [] : points.slice(0, -1);
    const heightM = newest.heightM ?? record.markers.find((marker) => marker.id === newest.id)?.heightM;
    // A new id, so that no earlier snapshot is taken to show the changed line.
    const shortened = { id: app.store.newId(), tool, points: kept, heightM };
    const draft = kept.length > 0 ? await withPatchNoted(space, shortened) : null;
    change.update("captures", captureId, { draft });
    if (draft) await space.pin(draft);
    return { dropped: newest };
  });
}
