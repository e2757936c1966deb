import { Buffer } from "node:buffer";
import { createElement } from "react";
import { SCENES } from "../../dev/scenes/index.js";
import { pathOf } from "../../dev/sensor/createSensor.js";
import { createSimulator } from "../../dev/sensor/createSimulator.js";
import { createMemoryStorage } from "./memoryStorage.js";
import { createTestGl } from "./testGl.js";

/** A native view that only shows its props, under this test id. */
const viewWithId = (testID) =>
  function NativeView(props) {
    return createElement("View", { testID, ...props });
  };

function createKeyValues() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/**
 * A device with nothing on it: its `services`, the `simulator` behind its sensor, and the files it has `shared`.
 * Its printer's "PDF" is the report's HTML, so that a test can read it.
 */
export async function createTestDevice({
  scene = SCENES.room(),
  language = "en",
  usesImperial = false,
  ...options
} = {}) {
  const storage = await createMemoryStorage();
  const simulator = createSimulator({ scene, files: storage.files, meshEdgeM: 0.08, ...options });
  const shared = [];

  async function share(uri) {
    const bytes = await storage.files.read(pathOf(uri));
    shared.push({ name: uri.split("/").at(-1), bytes, text: Buffer.from(bytes).toString() });
  }

  const services = {
    ...storage,
    sensor: { ...simulator.sensor, CameraView: viewWithId("camera"), LoupeView: viewWithId("loupe-view") },
    keyValues: createKeyValues(),
    deviceLocale: () => ({ languages: [language], usesImperial }),
    cameraPermission: { request: async () => !simulator.state().faults.permissionDenied, openSettings: jest.fn() },
    printToPdf: jest.fn(async (html) => Buffer.from(html)),
    share,
    captureView: async () => Buffer.from("a captured view"),
    haptics: { tap: jest.fn(), success: jest.fn() },
    keepAwake: { start: jest.fn(), stop: jest.fn() },
    orientation: { allowTurning: jest.fn(), lockUpright: jest.fn() },
    splash: { hide: jest.fn() },
    PageView: viewWithId("page"),
    gl: createTestGl(),
  };
  return { services, simulator, shared };
}
