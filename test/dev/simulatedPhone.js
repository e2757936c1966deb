import { strToU8 } from "fflate";
import { SCENES } from "../../dev/scenes/index.js";
import { createSimulator } from "../../dev/sensor/createSimulator.js";

export const NO_NOISE = { hitM: 0, depthM: 0, meshM: 0 };

export const near = (point, digits = 3) => point.map((value) => expect.closeTo(value, digits));

function createMemoryFiles() {
  const contents = new Map();
  return {
    write: async (path, content) => contents.set(path, typeof content === "string" ? strToU8(content) : content),
    read: async (path) => contents.get(path),
    list: async () => [...contents.keys()],
  };
}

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
