import { angleBetweenDeg } from "../geometry/angles.js";
import { transformScan } from "../geometry/scans/transformScan.js";
import { compose, forwardOf, invertRigid, positionOf, transformPoint } from "../geometry/transform.js";
import { distance } from "../geometry/vector3.js";
import { runJob } from "../utils/jobs.js";
import { createQueue } from "../utils/queue.js";
import { createMeshGatherer } from "./meshGatherer.js";
import { createPointGatherer } from "./pointGatherer.js";
import { pinScan, SCAN_ANCHOR } from "./scanAnchor.js";
import { canMeasure } from "./session.js";
import { repeatWhileTracking } from "./whileTracking.js";

const GATHERERS = { mesh: createMeshGatherer, points: createPointGatherer };
// A turn counts like a step, so that standpoints crowd where the user has looked around and not just passed.
const STANDPOINT_SPACING_M = 0.25;
const STANDPOINT_SPACING_DEG = 25;

function isNewStandpoint(pose, lastPose) {
  return (
    !lastPose ||
    distance(positionOf(pose), positionOf(lastPose)) >= STANDPOINT_SPACING_M ||
    angleBetweenDeg(forwardOf(pose), forwardOf(lastPose)) >= STANDPOINT_SPACING_DEG
  );
}

function* inFrame(transform, { scan, standpoints, centre, anchor }) {
  return {
    scan: yield* transformScan(transform, scan),
    standpoints: standpoints.map((point) => transformPoint(transform, point)),
    centre: centre && transformPoint(transform, centre),
    anchor: compose(transform, anchor),
  };
}

/**
 * Gathers a "mesh" or dense "points" until `stop`, and sends `meshProgress` with `{ count, limit }` as it grows.
 * The scan lies in the world as that lay when it last grew, unless `frameOf(anchors, lastStandpoint)` gives the
 * transform into another frame. The other options are the gatherer's.
 */
export function startMeshScan(sensor, session, mode, { frameOf, ...options } = {}) {
  const gatherer = GATHERERS[mode](sensor, options);
  const inTurn = createQueue();
  // In the world as it lay when the scan began.
  const poses = [];
  let takeBearing;
  let bearing;

  async function gatherRound() {
    const frame = session.latestFrame();
    if (!frame || !canMeasure(session.status.getState())) return;
    takeBearing ??= await pinScan(session, positionOf(frame.camera));
    bearing = await takeBearing();
    const pose = compose(invertRigid(bearing.shift), frame.camera);
    if (isNewStandpoint(pose, poses.at(-1))) poses.push(pose);
    await gatherer.gather({ ...bearing, position: positionOf(frame.camera) });
  }

  async function gather() {
    await gatherRound();
    // A jump in the middle of a round leaves some of its blocks where the world used to lie.
    if (await bearing?.hasJumped()) await gatherRound();
    session.emit("meshProgress", gatherer.size());
  }

  function* read() {
    const standpoints = poses.map((pose) => transformPoint(bearing.shift, positionOf(pose)));
    const centre = options.centre && transformPoint(bearing.shift, options.centre);
    const inWorld = {
      scan: yield* gatherer.readScan(bearing),
      standpoints,
      centre,
      anchor: bearing.anchors[SCAN_ANCHOR],
    };
    return frameOf ? yield* inFrame(frameOf(bearing.anchors, standpoints.at(-1)), inWorld) : inWorld;
  }

  return {
    stop: repeatWhileTracking(session, gatherer.restS, () => inTurn(gather)),
    /** Takes in what the sensor has seen since the last round. */
    catchUp: () => inTurn(gather),
    /** `{ scan, standpoints, centre, anchor }` so far, once something has been gathered. */
    read: () => inTurn(() => runJob(read())),
  };
}
