// A capture is compared with an other one. The common points are picked in each of them, and pair up in their order.
import { zip } from "d3-array";
import { distance } from "../../geometry/vector3.js";
import { fitCommonPoints } from "../../measuring/terrain/commonPoints.js";
import { measureCutFill } from "../../measuring/terrain/cutFill.js";
import { cutFillMeasurement } from "../../measuring/tools/analyses.js";
import { Refusal } from "../../utils/refusal.js";
import { editCapture, readRecord } from "../records.js";
import { addAnalysis } from "./analyses.js";
import { currentScanPath } from "./models.js";

export const SIDES = ["earlier", "later"];

const GROUND_KINDS = ["terrain", "site"];
// Common points lie metres apart, so a tap this near one is meant to move it.
const SAME_SPOT_M = 0.5;

export function scansToCompare(records, captureId) {
  return Object.values(records).filter(
    (record) =>
      record.capture.id !== captureId && GROUND_KINDS.includes(record.capture.subType) && currentScanPath(record),
  );
}

/** The two records as `{ earlier, later }`. */
export function inOrderOfTime(record, other) {
  const isEarlier = record.capture.createdAt < other.capture.createdAt;
  return isEarlier ? { earlier: record, later: other } : { earlier: other, later: record };
}

const rowsOf = ({ commonPoints }, otherId) => commonPoints.filter((row) => row.otherId === otherId);

/** The points picked so far, as `{ earlier, later }`. */
export function pickedPoints(record, otherId) {
  const pointsOn = (side) => rowsOf(record, otherId).flatMap((row) => (row.side === side ? [row.point] : []));
  return { earlier: pointsOn("earlier"), later: pointsOn("later") };
}

function pairsOf(picked) {
  if (picked.earlier.length !== picked.later.length) {
    throw new Refusal("models.cutFill.unpaired", { number: Math.min(picked.earlier.length, picked.later.length) + 1 });
  }
  return zip(picked.earlier, picked.later).map(([earlier, later]) => ({ earlier, later }));
}

/** How far the picked points disagree. Refuses those that will not do. */
export const residualOf = (picked) => fitCommonPoints(pairsOf(picked)).rmsM;

export function pickCommonPoint(app, { captureId, otherId }, side, point) {
  return editCapture(app, captureId, (change, record) => {
    const near = rowsOf(record, otherId).find((row) => row.side === side && distance(row.point, point) < SAME_SPOT_M);
    if (near) change.update("commonPoints", near.id, { point });
    else change.insert("commonPoints", { otherId, side, point });
  });
}

export function undoCommonPoint(app, { captureId, otherId }) {
  return editCapture(app, captureId, (change, record) => {
    const last = rowsOf(record, otherId).at(-1);
    if (last) change.remove("commonPoints", last.id);
  });
}

/** Compares the `models`, which are `{ earlier, later }`, and adds the result to the capture's measurements. */
export async function addCutFill(app, { captureId, otherId }, models, run) {
  const record = await readRecord(app, captureId);
  const { earlier, later } = inOrderOfTime(record, await readRecord(app, otherId));
  const picked = pickedPoints(record, otherId);
  const cutFill = await run(measureCutFill(models.earlier.scan, models.later.scan, pairsOf(picked)));

  const names = { earlier: earlier.capture.name, later: later.capture.name };
  const measurement = await run(cutFillMeasurement(cutFill, record === earlier ? picked.earlier : picked.later, names));
  // The map lies on the later scan, which has coordinates of its own.
  if (record === earlier) measurement.details.scanTransform = cutFill.transform;
  const map = { values: cutFill.differencesM, scanPath: models.later.path };
  await editCapture(app, captureId, (change, current) => addAnalysis(change, current, measurement, map));
}
