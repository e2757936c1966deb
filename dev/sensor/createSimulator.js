import { invertRigid, transformPoint } from "../../src/geometry/transform.js";
import { add, subtract } from "../../src/geometry/vector3.js";
import { seededRandom } from "../seededRandom.js";
import { createSensor } from "./createSensor.js";
import { blankJpeg } from "./pictures.js";
import { eyeOf, lensOfView, screenPlaceOf } from "./optics.js";
import { createSession } from "./session.js";
import { createWorld } from "./world.js";

export const TICK_S = 1 / 30;
export const PHONE_SIZE = { width: 390, height: 844 };

const TICKS_PER_POSE = 3;
const USUAL_NOISE = { hitM: 0.002, depthM: 0.004, meshM: 0.002 };
const NO_FAULTS = {
  noLidar: false,
  permissionDenied: false,
  trackingLost: false,
  interrupted: false,
  relocalisingFails: false,
  lowStorage: false,
  drift: false,
  thermal: "nominal",
  noPhotogrammetry: false,
  buildFails: false,
};

function createEvents() {
  const subscriptions = new Set();
  return {
    addListener(name, listener) {
      const subscription = { name, listener };
      subscriptions.add(subscription);
      return { remove: () => void subscriptions.delete(subscription) };
    },
    emit(name, event) {
      for (const subscription of [...subscriptions]) if (subscription.name === name) subscription.listener(event);
    },
  };
}

/** A phone in a scene: its sensor, and the means to carry it about. docs/preview.md describes them. */
export function createSimulator({ scene, seed = 1, files, noise, meshEdgeM = 0.05, jpegOfView = blankJpeg }) {
  const deviations = { ...USUAL_NOISE, ...noise };
  const worldOf = (newScene) => createWorld(newScene, { edgeM: meshEdgeM, noiseM: deviations.meshM, seed });
  const { addListener, emit } = createEvents();
  const phone = {
    world: worldOf(scene),
    pose: scene.start,
    viewLens: lensOfView(PHONE_SIZE),
    faults: NO_FAULTS,
    timeS: 0,
    random: seededRandom(seed),
    // Origins have a stream of their own, so that they don't depend on how many frames were read.
    originRandom: seededRandom(seed),
    emit,
  };
  phone.session = createSession(phone, {});
  const sensor = createSensor(phone, { files, noise: deviations, jpegOfView });

  function tick() {
    phone.timeS += TICK_S;
    sensor.tick();
  }

  function takePose(pose) {
    if (phone.faults.drift) phone.session.tracking.drift(phone.pose.at, pose.at);
    phone.pose = pose;
  }

  async function walk(name, betweenPoses) {
    const { world } = phone;
    const { walks } = world.scene;
    const poses = walks[name ?? Object.keys(walks)[0]];
    if (!poses) throw new Error(`The scene has no walk "${name}", only: ${Object.keys(walks).join(", ")}`);
    for (const pose of poses) {
      if (phone.world !== world) return;
      takePose(pose);
      for (let count = 0; count < TICKS_PER_POSE; count++) tick();
      await betweenPoses?.(pose);
    }
  }

  return {
    sensor: { ...sensor.calls, addListener },
    tick,
    walk: (name, betweenPoses) => (typeof name === "function" ? walk(undefined, name) : walk(name, betweenPoses)),
    standAt: (at) => takePose({ at, towards: add(at, subtract(phone.pose.towards, phone.pose.at)) }),
    lookAt: (towards) => takePose({ at: phone.pose.at, towards }),
    jumpPose: () => phone.session.jump(),

    toSession: (point) => transformPoint(phone.session.tracking.frame(), point),
    toScene: (point) => transformPoint(invertRigid(phone.session.tracking.frame()), point),
    screenPlaceOf: (point) => screenPlaceOf(point, eyeOf(phone.pose), phone.viewLens),

    setScene(newScene) {
      phone.world = worldOf(newScene);
      phone.pose = newScene.start;
    },

    setFaults(faults) {
      const unknown = Object.keys(faults).find((name) => !(name in NO_FAULTS));
      if (unknown) throw new Error(`There is no fault "${unknown}"`);
      phone.faults = { ...phone.faults, ...faults };
    },

    setViewSize(size) {
      phone.viewLens = lensOfView(size);
    },

    /** How things stand now, for the preview to draw. */
    state() {
      const { world, pose, viewLens, faults, session } = phone;
      return { scene: world.scene, pose, viewLens, faults, frame: session.tracking.frame(), mesh: session.mesh() };
    },
  };
}
