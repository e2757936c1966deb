import { max } from "d3-array";
import { requireRoomForControlPoint } from "../../measuring/stakeout/controlPoints.js";
import { arePinned, withoutLastPin, withPin } from "../../measuring/stakeout/referenceLines.js";
import { Refusal } from "../../utils/refusal.js";
import { inBackground } from "../failures.js";
import { editCapture } from "../records.js";
import { assetOf } from "../scanning/scanFiles.js";
import { forgetWorldMap, saveWorldMap } from "../worldMap.js";
import { GROUND } from "./ground.js";
import { foundSite, hasSite, siteAnchorId } from "./siteFrame.js";
import { takePin } from "./takePin.js";
import { beginVisit, isTooLateForControl } from "./visit.js";

export const nextNumberIn = (rows) => (max(rows, (row) => row.number) ?? 0) + 1;

export async function takeSitePin(app, captureId) {
  await foundSite(app, captureId);
  beginVisit(app, captureId);
  return takePin(app, siteAnchorId(captureId));
}

export function replaceLines(change, record, lines) {
  change.removeAll("referenceLines", record.referenceLines);
  for (const line of lines) change.insert("referenceLines", line);
}

/** With nothing pinned the ground has no place, and the capture should count as empty. */
function dropGroundIfBare(change, recordAfter) {
  const asset = assetOf(recordAfter, GROUND);
  if (asset && !hasSite(recordAfter)) change.remove("meshAssets", asset.id);
}

/** Takes the next of the four pins. */
export async function pinLine(app, captureId) {
  const pin = await takeSitePin(app, captureId);
  const wasLast = await editCapture(app, captureId, (change, record) => {
    if (arePinned(record.referenceLines)) return false;
    const lines = withPin(record.referenceLines, pin);
    replaceLines(change, record, lines);
    return arePinned(lines);
  });
  app.siteVisit.setState(({ walkedM }) => ({ pinnedAtM: walkedM }));
  // By now the map covers both lines, and is worth much more than the one saved at the first pin.
  if (wasLast) inBackground(app, saveWorldMap(app, captureId));
}

/** The lines are fixed once a layout rests on them. */
export const canUndoPin = (record) => record.referenceLines.length > 0 && record.layouts.length === 0;

export function undoPin(app, captureId) {
  return editCapture(app, captureId, (change, record) => {
    if (!canUndoPin(record)) return;
    const referenceLines = withoutLastPin(record.referenceLines);
    replaceLines(change, record, referenceLines);
    dropGroundIfBare(change, { ...record, referenceLines });
  });
}

export async function addControlPoint(app, captureId) {
  const { position } = await takeSitePin(app, captureId);
  await editCapture(app, captureId, (change, { controlPoints, referenceLines }) => {
    if (arePinned(referenceLines) && isTooLateForControl(app.siteVisit.getState())) {
      throw new Refusal("stakeout.refusals.controlTooLate");
    }
    requireRoomForControlPoint(controlPoints, position);
    change.insert("controlPoints", { number: nextNumberIn(controlPoints), position });
  });
  // It cannot vouch for marks that are older than itself.
  app.siteVisit.setState({ markedSinceCheck: [] });
}

export function deleteControlPoint(app, captureId, controlPointId) {
  return editCapture(app, captureId, (change, record) => {
    change.remove("controlPoints", controlPointId);
    const controlPoints = record.controlPoints.filter(({ id }) => id !== controlPointId);
    dropGroundIfBare(change, { ...record, controlPoints });
  });
}

/** Empties a capture whose setup was left half done. */
export function clearSetup(app, captureId) {
  return editCapture(app, captureId, (change, record) => {
    replaceLines(change, record, []);
    change.removeAll("controlPoints", record.controlPoints);
    dropGroundIfBare(change, { ...record, referenceLines: [], controlPoints: [] });
    forgetWorldMap(change, record);
  });
}
