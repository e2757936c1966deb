// An excavation's site is the capture in which its layout was made: a stake-out, or its own when started from the picker.
import { DEFAULT_BULK_FACTOR } from "../../measuring/excavation/measureExcavation.js";
import { layoutOf } from "../../measuring/stakeout/layouts.js";
import { groundOf } from "../../measuring/terrain/ground.js";
import { Cancelled, runJob } from "../../utils/jobs.js";
import { createCapture } from "../captures.js";
import { editCapture, readRecord } from "../records.js";
import { loadGround } from "../stakeout/ground.js";
import { excavationOf, replaceGround } from "./edits.js";
import { writeGround } from "./groundFile.js";

async function groundOfSite(app, siteId) {
  const scan = await loadGround(app, siteId);
  return scan && runJob(groundOf(scan));
}

/** Does the long work, and gives `insert(change)`, which adds an excavation with copies of a layout and the ground. */
async function prepareExcavation(app, siteId, layoutId) {
  const { points, targets } = layoutOf(await readRecord(app, siteId), layoutId);
  // The level cut needs no ground, so a scan that cannot be read must not stand in its way.
  const ground = await groundOfSite(app, siteId).catch(() => null);
  return async (change) =>
    change.insert("excavations", {
      sourceLayoutId: layoutId,
      layout: points,
      firstCornerNumber: targets[0].number,
      bulkFactor: DEFAULT_BULK_FACTOR,
      truckCapacityM3: app.settings.getState().truckCapacityM3,
      ...(ground && (await writeGround(change, ground))),
    });
}

/** Gives the id of the capture that excavates a stake-out's closed layout, and creates it if there is none. */
export async function excavateLayout(app, stakeoutId, layoutId, format) {
  const isOfLayout = (record) => excavationOf(record)?.sourceLayoutId === layoutId;
  const existing = () => Object.values(app.projects.getState().records).find(isOfLayout);
  if (existing()) return existing().capture.id;
  const insert = await prepareExcavation(app, stakeoutId, layoutId);
  return createCapture(app, "excavation", format, (change) => {
    if (existing()) throw new Cancelled();
    return insert(change);
  });
}

/** For a capture that was started from the picker, once its layout is typed. */
export async function excavateOwnLayout(app, captureId) {
  const { layouts } = await readRecord(app, captureId);
  const insert = await prepareExcavation(app, captureId, layouts[0].id);
  await editCapture(app, captureId, (change, record) => excavationOf(record) ?? insert(change));
}

/** Works the excavation out anew, against all the ground that its site has seen by now. */
export async function takeGroundAgain(app, captureId, siteId) {
  const ground = await groundOfSite(app, siteId);
  if (ground) await replaceGround(app, captureId, ground);
}

/** Among a project's records. Undefined once the layout, or its whole stake-out, has been deleted. */
export function siteIdOf({ sourceLayoutId }, records) {
  return Object.values(records).find(({ layouts }) => layouts.some(({ id }) => id === sourceLayoutId))?.capture.id;
}
