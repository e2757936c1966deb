import { surfaceOf } from "../../geometry/samples/surface.js";
import { floorBelow } from "../../measuring/tools/floorBelow.js";
import { restsOnPatch } from "../../measuring/tools/patches.js";
import { runJob } from "../../utils/jobs.js";
import { orRefuse } from "../../utils/orRefuse.js";

/**
 * A scan as a space to measure in, like the camera's in cameraSpace.js. Its points never move, so none is pinned.
 * `snapshot()` gives the viewer's picture with its colour scale, or null.
 */
export function createModelSpace({ services }, scan, snapshot) {
  return {
    pin() {},
    unpin() {},
    locate: (items) => items,
    floorBelow: async (point) => runJob(floorBelow(point, await runJob(surfaceOf(scan)))),
    restsOnPatch: (points) => runJob(restsOnPatch(scan, points)),

    async writePicture(file) {
      const picture = await snapshot();
      if (!picture) return null;
      const { bytes, ...view } = picture;
      await orRefuse("storage.writeFailed", () => services.files.write(file.path, bytes));
      return view;
    },
  };
}
