import { canMeasure } from "../../ar/session.js";
import { surfaceOf } from "../../geometry/samples/surface.js";
import { positionOf, translation } from "../../geometry/transform.js";
import { floorBelow } from "../../measuring/tools/floorBelow.js";
import { runJob } from "../../utils/jobs.js";

// A little more than floorBelow searches. The mesh of a whole house would take seconds to read.
const FLOOR_SEARCH_M = 2.5;

const anchorId = (item, index) => `${item.id}:${index}`;

/** An item or draft with its points where their anchors now lie. Its saved values stay as they are. */
export function onAnchors(item, anchors) {
  const points = item.points.map((point, index) => {
    const anchor = anchors[anchorId(item, index)];
    return anchor ? positionOf(anchor) : point;
  });
  return { ...item, points };
}

/** The camera's world as a space to measure in. Every point has an anchor, so that it follows jumps in tracking. */
export function createCameraSpace({ ar }) {
  return {
    pin: (item) =>
      Promise.all(item.points.map((point, index) => ar.addAnchor(anchorId(item, index), translation(point)))),
    unpin: (item) => Promise.all(item.points.map((_, index) => ar.removeAnchor(anchorId(item, index)))),

    async locate(items) {
      const anchors = await ar.readAnchors();
      return items.map((item) => onAnchors(item, anchors));
    },

    async floorBelow(point) {
      const surface = await runJob(surfaceOf(await ar.readMesh({ near: point, withinM: FLOOR_SEARCH_M })));
      return runJob(floorBelow(point, surface));
    },

    restsOnPatch: () => false,

    /** Writes a JPEG of the view and gives its `{ width, height, viewProjection }`, or null if there is none to take. */
    async writePicture(file) {
      return canMeasure(ar.status.getState()) ? ar.snapshot(file.uri).catch(() => null) : null;
    },
  };
}
