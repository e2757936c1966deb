import { sum } from "d3-array";
import { faceCountOf, joinMeshes } from "../geometry/mesh.js";
import { distance, pointAt } from "../geometry/vector3.js";
import { runJob } from "../utils/jobs.js";
import { meshInWorld } from "./readMesh.js";

const MOST_TRIANGLES = 2_000_000;

// Tracking can move a block without changing its revision.
const versionOf = ({ revision, transform }) => `${revision} ${transform}`;

/**
 * Keeps a copy of the sensor's mesh. `onBlock(id, mesh)` hears of each change, with null for a removed block.
 * The sensor also holds what the session saw before the scan, so `reachM` leaves out blocks that the phone never came near.
 */
export function createMeshGatherer(sensor, { onBlock, reachM, mostTriangles = MOST_TRIANGLES } = {}) {
  const blocks = new Map();
  const reachedIds = new Set();

  function forgetAllBut(listed) {
    const ids = new Set(listed.map((entry) => entry.id));
    for (const id of [...blocks.keys()].filter((known) => !ids.has(known))) {
      blocks.delete(id);
      onBlock?.(id, null);
    }
  }

  function noteReached(position) {
    for (const [id, { mesh }] of blocks) {
      if (!reachM || distance(pointAt(mesh.positions, 0), position) <= reachM) reachedIds.add(id);
    }
  }

  async function gather({ position } = {}) {
    const listed = await sensor.listMesh();
    // An empty list means that the session has stopped, not that the room is gone.
    if (listed.length === 0) return;
    for (const { id } of listed.filter((entry) => blocks.get(entry.id)?.version !== versionOf(entry))) {
      const block = await sensor.readMesh(id);
      if (!block) continue;
      const mesh = await runJob(meshInWorld(block));
      blocks.set(id, { version: versionOf(block), mesh });
      await onBlock?.(id, mesh);
    }
    forgetAllBut(listed);
    noteReached(position);
  }

  const meshes = () => [...blocks].filter(([id]) => reachedIds.has(id)).map(([, block]) => block.mesh);

  return {
    restS: 0.5,
    gather,
    size: () => ({ count: sum(meshes(), faceCountOf), limit: mostTriangles }),
    readScan: () => joinMeshes(meshes()),
  };
}
