import { createGroundworker } from "../../../dev/drift/groundworker.js";
import { CONTROL_PLACES, PIN_PLACES, SLAB } from "../../../dev/drift/simulateDrift.js";
import { SCENES } from "../../../dev/scenes/index.js";
import { transformPoint } from "../../../src/geometry/transform.js";
import { fromPlan, toPlan } from "../../../src/geometry/vector2.js";
import { addControlPoint, pinLine } from "../../../src/state/stakeout/setup.js";
import { siteFrameOf } from "../../../src/state/stakeout/siteFrame.js";
import { appWithCapture, openCamera } from "../../support/testApp.js";

/** A new stake-out in the yard, with its camera open and a `worker` to do the walking and aiming. */
export async function inYard() {
  const site = await appWithCapture("stakeout", { scene: SCENES.yard(), meshEdgeM: 0.4, noise: { hitM: 0 } });
  return { ...site, closeCamera: await openCamera(site), worker: createGroundworker(site) };
}

export async function withSlab() {
  const site = await inYard();
  for (const place of CONTROL_PLACES) await site.worker.sight(place, addControlPoint);
  for (const place of PIN_PLACES) await site.worker.sight(place, pinLine);
  return { ...site, layoutId: await site.worker.layOut("rect_offsets", SLAB) };
}

/** Where in the yard the app now shows the targets. */
export function shownCorners({ app, captureId, simulator, record }) {
  const inYardPlan = (place) =>
    toPlan(simulator.toScene(transformPoint(siteFrameOf(app, captureId), fromPlan(place, 0))));
  return record().stakeTargets.map((target) => inYardPlan(target.designPos));
}

/** Walks about 14 m with drift on, to where both control points can be reached. */
export function gatherDrift({ simulator, worker }) {
  simulator.setFaults({ drift: true });
  worker.walkTo([8, 8]);
  worker.walkTo([3.7, 3]);
  simulator.setFaults({ drift: false });
}
