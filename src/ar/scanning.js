import { positionOf } from "../geometry/transform.js";
import { distance } from "../geometry/vector3.js";
import { runJob } from "../utils/jobs.js";
import { createQueue } from "../utils/queue.js";
import { createMeshGatherer } from "./meshGatherer.js";
import { canMeasure } from "./session.js";
import { repeatWhileTracking } from "./whileTracking.js";

const GATHERERS = { mesh: createMeshGatherer };
const STANDPOINT_SPACING_M = 0.25;

/** Gathers a scan until `stop`, and sends `meshProgress` with `{ count, limit }` as it grows. */
export function startMeshScan(sensor, session, mode, options) {
  const gatherer = GATHERERS[mode](sensor, options);
  const inTurn = createQueue();
  const standpoints = [];

  async function gather({ camera }) {
    const position = positionOf(camera);
    const hasMoved = standpoints.length === 0 || distance(position, standpoints.at(-1)) >= STANDPOINT_SPACING_M;
    if (hasMoved) standpoints.push(position);
    await inTurn(gatherer.gather);
    session.emit("meshProgress", gatherer.size());
  }

  return {
    stop: repeatWhileTracking(session, gatherer.restS, gather),

    /** Takes in what the sensor has seen since the last round. */
    async catchUp() {
      const frame = session.latestFrame();
      if (frame && canMeasure(session.status.getState())) await gather(frame);
    },

    /** `{ scan, standpoints }` so far. */
    read: () => inTurn(async () => ({ scan: await runJob(gatherer.readScan()), standpoints: [...standpoints] })),
  };
}
