import { Cancelled, pause } from "../utils/jobs.js";
import { Refusal } from "../utils/refusal.js";

const LOOK_EVERY_MS = 100;

async function until(isMet) {
  while (!isMet()) await pause(LOOK_EVERY_MS);
}

/** The system's photogrammetry. It needs the memory that AR uses, so it builds only while the camera is off. */
export function createReconstruction(sensor, session) {
  const isCameraOn = () => session.status.getState().phase !== "off";
  let isBuilding = false;

  /** Gives the sensor's `onBuildDone`, with the outcome "stopped" where the build was cancelled from here. */
  async function tryToBuild(imagesUri, outputUri, { signal, onProgress }) {
    let ending = null;
    const subscriptions = [
      sensor.addListener("onBuildProgress", ({ fraction }) => onProgress(fraction)),
      sensor.addListener("onBuildDone", (event) => (ending = event)),
    ];
    isBuilding = true;
    try {
      await sensor.reconstruct(imagesUri, outputUri);
      await until(() => ending || signal.aborted || isCameraOn());
      if (ending) return ending;
      await sensor.cancelBuild();
      await until(() => ending);
      return ending.outcome === "done" ? ending : { outcome: "stopped" };
    } catch ({ message }) {
      return { outcome: "failed", message };
    } finally {
      isBuilding = false;
      subscriptions.forEach((subscription) => subscription.remove());
    }
  }

  /**
   * Builds a model from a folder of photos, and gives their poses, which it also sends with `modelDone`. It waits for
   * any other build. If the camera is turned on meanwhile, it stops, and goes on from its checkpoint afterwards.
   */
  async function reconstruct(imagesUri, outputUri, control) {
    while (!control.signal.aborted) {
      if (isBuilding || isCameraOn()) {
        await pause(LOOK_EVERY_MS);
        continue;
      }
      const { outcome, message, poses } = await tryToBuild(imagesUri, outputUri, control);
      if (outcome === "failed") throw new Refusal("smallObject.buildFailed", { detail: message });
      if (outcome === "done") {
        session.emit("modelDone", { poses });
        return poses;
      }
    }
    throw new Cancelled();
  }

  return { canReconstruct: () => sensor.isPhotoModelSupported(), reconstruct };
}
