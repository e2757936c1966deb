import { joinMeshes } from "../geometry/mesh.js";
import { positionOf, transformPositions } from "../geometry/transform.js";
import { distance2, toPlan } from "../geometry/vector2.js";
import { inChunks, runJob } from "../utils/jobs.js";

// No part of a block lies farther than this from its origin.
const BLOCK_REACH_M = 3;
const VERTICES_PER_CHUNK = 10_000;

export function* meshInWorld({ transform, vertices, faces, classes }) {
  const local = new Float32Array(vertices.buffer, vertices.byteOffset, vertices.length / 4);
  const positions = new Float32Array(local.length);
  yield* inChunks(local.length / 3, VERTICES_PER_CHUNK, (start, end) =>
    transformPositions(transform, local, positions, start, end),
  );
  return {
    positions,
    faces: new Uint32Array(faces.buffer, faces.byteOffset, faces.length / 4),
    classes: classes.length > 0 ? classes : null,
  };
}

/** The sensor's mesh as it is now. With a point to be `near`, only the blocks that come `withinM` of it in plan. */
export async function readMesh(sensor, { near, withinM } = {}) {
  const isWanted = ({ transform }) =>
    !near || distance2(toPlan(positionOf(transform)), toPlan(near)) <= withinM + BLOCK_REACH_M;
  const meshes = [];
  for (const { id } of (await sensor.listMesh()).filter(isWanted)) {
    const block = await sensor.readMesh(id);
    if (block) meshes.push(await runJob(meshInWorld(block)));
  }
  return runJob(joinMeshes(meshes));
}
