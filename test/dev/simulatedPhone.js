import { range } from "d3-array";
import { SCENES } from "../../dev/scenes/index.js";
import { createSimulator } from "../../dev/sensor/createSimulator.js";
import { joinMeshes } from "../../src/geometry/mesh.js";
import { surfaceOf } from "../../src/geometry/samples/surface.js";
import { transformPositions } from "../../src/geometry/transform.js";
import { pointAt } from "../../src/geometry/vector3.js";
import { finishJob } from "../../src/utils/jobs.js";
import { createMemoryFiles } from "../support/memoryStorage.js";

const NO_NOISE = { hitM: 0, depthM: 0, meshM: 0 };

export const near = (point, digits = 3) => point.map((value) => expect.closeTo(value, digits));

/** A simulator with a session running, and `heard(name)`, which lists the events of that name so far. */
export async function startPhone({ mesh = false, ...options } = {}) {
  const files = createMemoryFiles();
  const simulator = createSimulator({ scene: SCENES.room(), files, noise: NO_NOISE, meshEdgeM: 0.1, ...options });
  const events = { onFrame: [], onTracking: [], onAnchorsMoved: [], onBuildProgress: [], onBuildDone: [] };
  for (const [name, list] of Object.entries(events)) simulator.sensor.addListener(name, (event) => list.push(event));
  await simulator.sensor.startSession({ mesh });
  simulator.tick();

  function tickForASecond() {
    for (let count = 0; count < 30; count++) simulator.tick();
  }
  return { simulator, sensor: simulator.sensor, files, heard: (name) => events[name], tickForASecond };
}

/** The middle of each face of the live mesh, in the scene, with its area and its area seen from above. */
export async function seenFaces({ simulator, sensor }) {
  const meshes = [];
  for (const { id } of await sensor.listMesh()) {
    const block = await sensor.readMesh(id);
    const positions = new Float32Array(block.vertices.buffer);
    transformPositions(block.transform, positions, positions, 0, positions.length / 3);
    meshes.push({ positions, faces: new Uint32Array(block.faces.buffer) });
  }
  const surface = finishJob(surfaceOf(finishJob(joinMeshes(meshes))));
  return range(surface.count).map((face) => {
    const [x, y, z] = simulator.toScene(pointAt(surface.positions, face));
    const areaM2 = surface.weights[face];
    return { x, y, z, areaM2, planM2: areaM2 * surface.normals[3 * face + 1] };
  });
}
