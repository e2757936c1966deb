// The ring that guides a walk round a piece. It is a list that says, for each sector, whether the piece has been seen
// from there. Sector i of n starts at the angle 2πi / n in plan, counted from +x towards +z.
import { angleBetweenDeg } from "../../geometry/angles.js";
import { forwardOf, positionOf } from "../../geometry/transform.js";
import { length2, toPlan } from "../../geometry/vector2.js";
import { subtract } from "../../geometry/vector3.js";

const SECTORS = 12;
const IN_VIEW_DEG = 40;
// From right over the piece no side of it is seen, and from far off too little.
const NEAREST_M = 0.3;
const FARTHEST_M = 3.5;

export const EMPTY_RING = new Array(SECTORS).fill(false);

/** The ring after a frame from `camera` was taken in. It is the same list if nothing changed. */
export function ringAfter(ring, picked, camera) {
  const toPiece = subtract(picked, positionOf(camera));
  const distanceM = length2(toPlan(toPiece));
  const isInView = angleBetweenDeg(forwardOf(camera), toPiece) <= IN_VIEW_DEG;
  if (!isInView || distanceM < NEAREST_M || distanceM > FARTHEST_M) return ring;

  const turns = Math.atan2(toPiece[2], toPiece[0]) / (2 * Math.PI) + 0.5;
  const sector = Math.floor(turns * SECTORS) % SECTORS;
  return ring[sector] ? ring : ring.map((isWalked, index) => isWalked || index === sector);
}
