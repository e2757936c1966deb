import { Matrix4 } from "three";
import { createCameraSpace } from "../measure/cameraSpace.js";
import { takeSnapshot } from "../measure/snapshots.js";
import { assetOf, RAW_SCAN, scanToWorld } from "../scanning/scanFiles.js";

const matrixOf = (numbers) => new Matrix4().fromArray(numbers);

/** Keeps the camera's picture for the report, with a projection from the scan's frame, where the fitted sizes lie. */
export function photographElement(app, record) {
  const space = createCameraSpace(app);

  async function takePicture(file) {
    const view = await space.takePicture(file);
    const toWorld = scanToWorld(assetOf(record, RAW_SCAN), await app.ar.readAnchors());
    if (!view || !toWorld) return null;
    return { ...view, viewProjection: matrixOf(view.viewProjection).multiply(matrixOf(toWorld)).toArray() };
  }
  return takeSnapshot(app, record.capture.id, { ...space, takePicture });
}
