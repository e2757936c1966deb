import { transformScan } from "../geometry/scans/transformScan.js";
import { compose, invertRigid } from "../geometry/transform.js";
import { createDensePoints } from "../measuring/densePoints/createDensePoints.js";
import { runJob } from "../utils/jobs.js";

/**
 * Gathers depth frames into dense points, within `radiusM` of `centre` if those are given. The points are kept in the
 * world as it lay when the scan began, so that a jump in tracking does not double a surface.
 */
export function createPointGatherer(sensor, options) {
  const points = createDensePoints(options);

  async function gather({ shift, hasJumped }) {
    const depthFrame = await sensor.readDepth();
    if (!depthFrame || (await hasJumped())) return;
    await runJob(points.addFrame({ ...depthFrame, camera: compose(invertRigid(shift), depthFrame.camera) }));
  }

  function* readScan({ shift }) {
    return yield* transformScan(shift, yield* points.readPoints());
  }

  return { restS: 0.05, gather, size: points.size, readScan };
}
