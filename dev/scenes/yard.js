import { toRadians } from "../../src/geometry/angles.js";
import { add2, rotate2 } from "../../src/geometry/vector2.js";
import { add } from "../../src/geometry/vector3.js";
import { CONCRETE, GRASS } from "./looks.js";
import { ground, rectangle, solidBetween } from "./shapes.js";
import { sweep, through } from "./walks.js";

const KERB_ANGLE_DEG = 88;
const KERB = { lengthM: 12, widthM: 0.15, heightM: 0.12 };
const PAINT = { sizeM: 0.08, thicknessM: 0.001 };

const heightAt = (x, z) => 0.04 * x + 0.02 * z;
const onGround = ([x, z]) => [x, heightAt(x, z), z];
const alongA = (distanceM) => [distanceM, 0];
const alongB = (distanceM) => rotate2([distanceM, 0], toRadians(KERB_ANGLE_DEG));

/** The kerbs' feet meet at the origin. `lineA` and `lineB` are points on them, and the control points are painted. */
export const YARD = {
  heightAt,
  kerbAngleDeg: KERB_ANGLE_DEG,
  lineA: [1, 5].map(alongA).map(onGround),
  lineB: [1, 5].map(alongB).map(onGround),
  controlPoints: [
    [1.5, 1.5],
    [6, 4.5],
  ].map(onGround),
};

function slabOn(outline, thicknessM, look) {
  const foot = outline.map(onGround);
  return solidBetween(
    foot,
    foot.map((corner) => add(corner, [0, thicknessM, 0])),
    look,
  );
}

function kerb(along, across) {
  const [start, end] = [along(-KERB.widthM), along(KERB.lengthM)];
  return slabOn([start, end, add2(end, across), add2(start, across)], KERB.heightM, CONCRETE);
}

function paintMark([x, , z]) {
  const half = PAINT.sizeM / 2;
  return slabOn(rectangle([x - half, z - half], [x + half, z + half]), PAINT.thicknessM, { colour: "#FF4FA3" });
}

export function yard() {
  const aimingAt = (towards) => ({ at: add(towards, [0.6, 1.4, 0.6]), towards });
  return {
    place: "yard",
    facets: [
      ...ground({ min: [-2, -2], max: [14, 14], cellM: 2, heightAt }, GRASS),
      ...kerb(alongA, [0, -KERB.widthM]),
      ...kerb(alongB, [-KERB.widthM, 0]),
      ...YARD.controlPoints.flatMap(paintMark),
    ],
    posters: [],
    start: { at: [2.8, 1.55, 2.8], towards: onGround([0.8, 0.8]) },
    walks: {
      ground: sweep({ min: [0, 0], max: [10, 10], heightAt }),
      kerbs: through([...YARD.lineA, ...YARD.lineB].map(aimingAt)),
    },
  };
}
