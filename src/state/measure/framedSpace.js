import { Matrix4 } from "three";
import { createCameraSpace } from "./cameraSpace.js";

const multiply = (outer, inner) => new Matrix4().fromArray(outer).multiply(new Matrix4().fromArray(inner)).toArray();

/**
 * A space that is seen through the camera, but has a frame of its own, so its points need no anchors and its pictures
 * stay right wherever tracking moves it. `toWorld()` gives the transform to the session, or null while that is unknown.
 */
export function createFramedSpace(app, toWorld) {
  const camera = createCameraSpace(app);
  return {
    pin() {},
    unpin() {},
    locate: (items) => items,
    restsOnPatch: () => false,

    async writePicture(file) {
      // As it lies when the picture is taken, not when it has been written.
      const transform = toWorld();
      const view = transform && (await camera.writePicture(file));
      return view && { ...view, viewProjection: multiply(view.viewProjection, transform) };
    },
  };
}
