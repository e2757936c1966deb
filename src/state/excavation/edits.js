import { DESIGN_SIZES, figuresOf } from "../../measuring/excavation/figures.js";
import { sectionPointsOfTaps } from "../../measuring/excavation/sectionLine.js";
import { runJob } from "../../utils/jobs.js";
import { editCapture } from "../records.js";
import { readGround, writeGround } from "./groundFile.js";

const SHAPING_FIELDS = [...DESIGN_SIZES, "basis", "groundPath"];

/** A record's one excavation. A capture that is started from the picker has none until its layout is typed. */
export const excavationOf = (record) => record.excavations[0];

/** Figures are saved with what they come from, so the two always agree. A picture of an earlier shape goes. */
async function updateWithFigures(change, record, fields, ground) {
  const earlier = excavationOf(record);
  const changes = { ...fields, ...(await runJob(figuresOf({ ...earlier, ...fields }, ground))) };
  change.update("excavations", earlier.id, changes);
  const isReshaped = SHAPING_FIELDS.some((name) => name in changes && changes[name] !== earlier[name]);
  if (isReshaped) change.removeAll("snapshots", record.snapshots);
}

/** Changes any of the sizes, the bulk factor, the truck capacity and `prefersLevel`. */
export function changeExcavation(app, captureId, fields) {
  return editCapture(app, captureId, async (change, record) => {
    const excavation = excavationOf(record);
    if (Object.keys(fields).every((name) => fields[name] === excavation[name])) return;
    // A lost file must not lock the excavation. It is then one on level ground, and says that none is scanned.
    const ground = await readGround(app, excavation).catch(() => null);
    await updateWithFigures(change, record, fields, ground);
  });
}

export function replaceGround(app, captureId, ground) {
  return editCapture(app, captureId, async (change, record) =>
    updateWithFigures(change, record, await writeGround(change, ground), ground),
  );
}

/** `taps` are two points in plan. */
export function drawSection(app, captureId, taps) {
  return editCapture(app, captureId, (change, record) => {
    const { id, layout } = excavationOf(record);
    change.update("excavations", id, { sectionPoints: sectionPointsOfTaps(taps, layout) });
  });
}
