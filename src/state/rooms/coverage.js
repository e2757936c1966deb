import { createStore } from "zustand/vanilla";
import { repeatWhileTracking } from "../../ar/whileTracking.js";
import { positionOf } from "../../geometry/transform.js";
import { summariseCoverage } from "../../measuring/rooms/coverage.js";
import { coverageOfBlock } from "../../measuring/rooms/coverageCells.js";
import { runJob } from "../../utils/jobs.js";

const SUMMARY_REST_S = 0.7;
const NOTHING_SEEN = { floorCells: [], wallCells: [], progress: 0, missing: [{ kind: "floor" }] };

/** What a running room scan has seen. Hand `onBlock` to the scan. `status` holds what `summariseCoverage` gives. */
export function createCoverage({ ar }) {
  const status = createStore(() => NOTHING_SEEN);
  const blocks = new Map();

  async function onBlock(id, mesh) {
    if (mesh) blocks.set(id, await runJob(coverageOfBlock(mesh)));
    else blocks.delete(id);
  }

  async function summarise({ camera }) {
    if (blocks.size > 0) status.setState(await runJob(summariseCoverage([...blocks.values()], positionOf(camera))));
  }

  return { status, onBlock, start: () => repeatWhileTracking(ar, SUMMARY_REST_S, summarise) };
}
