import { extent } from "d3-array";
import { angleBetweenDeg } from "../../geometry/angles.js";
import { coordinatesOfPlane } from "../../geometry/plane.js";
import { directionsAround, scale2 } from "../../geometry/vector2.js";
import { add, cross, distance, dot, moveAlong, normalize, scale, subtract } from "../../geometry/vector3.js";
import { Refusal } from "../../utils/refusal.js";
import { closedOutline } from "./area.js";

// A triangle with a wider corner than this spans under 30° of its circle, and a millimetre swings the diameter.
const WIDEST_CORNER_DEG = 165;
// With a sharper corner, two of the points are as good as one.
const SHARPEST_CORNER_DEG = 3;
const OUTLINE_SEGMENTS = 36;

function circleThrough([a, b, c]) {
  const ab = subtract(b, a);
  const ac = subtract(c, a);
  const normal = cross(ab, ac);
  const towardsCentre = add(scale(cross(normal, ab), dot(ac, ac)), scale(cross(ac, normal), dot(ab, ab)));
  const centre = moveAlong(a, towardsCentre, 1 / (2 * dot(normal, normal)));
  return { centre, normal: normalize(normal), radiusM: distance(centre, a) };
}

function cornersDegOf(points) {
  return points.map((point, index) =>
    angleBetweenDeg(subtract(points[(index + 1) % 3], point), subtract(points[(index + 2) % 3], point)),
  );
}

export function measureCircle(points) {
  const [sharpestDeg, widestDeg] = extent(cornersDegOf(points));
  if (sharpestDeg < SHARPEST_CORNER_DEG || widestDeg > WIDEST_CORNER_DEG) throw new Refusal("measure.circleInLine");
  const { radiusM } = circleThrough(points);
  return { value: 2 * radiusM, extras: { circumference: 2 * Math.PI * radiusM, area_circle: Math.PI * radiusM ** 2 } };
}

export function outlineOfCircle(circle) {
  const { toSpace } = coordinatesOfPlane(circle);
  const ring = directionsAround(OUTLINE_SEGMENTS).map((direction) => toSpace(scale2(direction, circle.radiusM)));
  return closedOutline(ring);
}

export const circleOutline = (points) => outlineOfCircle(circleThrough(points));
