// Scans of rooms for the room finder, as a sensor would give them: in small noisy faces, and with no labels.
import { emptyRoom } from "../../dev/scenes/roomShapes.js";
import { meshOfShape } from "../../dev/scenes/sampling.js";
import { rectangle } from "../../dev/scenes/shapes.js";
import { surfaceOf } from "../../src/geometry/samples/surface.js";
import { pointAt } from "../../src/geometry/vector3.js";
import { measureRoom } from "../../src/measuring/rooms/finding/measureRoom.js";
import { finishJob } from "../../src/utils/jobs.js";

export const STANDPOINT = [1.5, 1.4, 1.5];

/** 4 × 3 × 2.5 m unless told otherwise. */
export function shellOf({ outline = rectangle([0, 0], [4, 3]), heightM = 2.5, openings = [] } = {}) {
  return emptyRoom({ outline, heightM, openings });
}

/** Leaves out the faces whose centres pass `isMissed([x, y, z])`. `labelAt([x, y, z])` gives each face a class. */
export function scanOf(shape, { isMissed = () => false, labelAt } = {}) {
  const { positions, faces } = meshOfShape(shape, { edgeM: 0.07, noiseM: 0.002 });
  const centres = finishJob(surfaceOf({ positions, faces })).positions;
  const kept = Array.from({ length: faces.length / 3 }, (_, face) => face).filter(
    (face) => !isMissed(pointAt(centres, face)),
  );
  return {
    positions,
    faces: Uint32Array.from(kept.flatMap((face) => pointAt(faces, face))),
    classes: labelAt ? Uint8Array.from(kept, (face) => labelAt(pointAt(centres, face))) : null,
  };
}

export const roomIn = (scan, standpoint = STANDPOINT) => finishJob(measureRoom(scan, standpoint));

/** Matches a length to within a centimetre and a half. */
export const about = (metres) => expect.closeTo(metres, 1.5);
