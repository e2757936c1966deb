// Growing a ring outwards with mitred corners: as an outline, and as the growth that it takes to reach a point.
import { EndType, inflatePathsD, JoinType } from "clipper2-ts";
import { edgesOf, ringContains, signedAreaOf } from "./polygon.js";
import { cross2, direction2, distance2 } from "./vector2.js";

// Clipper works in whole numbers, here tenths of a micrometre.
const DECIMALS = 7;

// Rounding can put a point on the ring just to the wrong side of an edge, or just past its end.
const SLACK_M = 1e-9;

const withPositiveArea = (ring) => (signedAreaOf(ring) < 0 ? [...ring].reverse() : ring);

/**
 * The rings around a ring that has grown by `growthM` on every side. Where it runs into itself it can close around
 * holes, whose signed area is negative.
 */
export function growRing(ring, growthM) {
  const path = withPositiveArea(ring).map(([x, y]) => ({ x, y }));
  const grown = inflatePathsD([path], growthM, JoinType.Miter, EndType.Polygon, Infinity, DECIMALS);
  return grown.map((points) => points.map(({ x, y }) => [x, y]));
}

function sidesOf(ring) {
  const edges = edgesOf(withPositiveArea(ring)).filter((edge) => distance2(...edge) > 0);
  return edges.map(([start, end], index) => {
    const direction = direction2(start, end);
    const startsConvex = cross2(direction2(...edges.at(index - 1)), direction) > 0;
    return {
      x: start[0],
      y: start[1],
      dx: direction[0],
      dy: direction[1],
      lengthM: distance2(start, end),
      startsConvex,
    };
  });
}

/** Gives `growthTo(x, y)`: how far the ring must grow to reach a point. It is negative inside the ring. */
export function mitredDistanceFrom(ring) {
  const sides = sidesOf(ring);
  const last = sides.at(-1);
  return function growthTo(x, y) {
    const isOutside = !ringContains(ring, x, y);
    const sign = isOutside ? 1 : -1;
    let leastM = Infinity;
    let isPastPrevious = (x - last.x) * last.dx + (y - last.y) * last.dy > last.lengthM;
    let offPreviousM = sign * ((x - last.x) * last.dy - (y - last.y) * last.dx);
    for (let index = 0; index < sides.length; index++) {
      const side = sides[index];
      const alongM = (x - side.x) * side.dx + (y - side.y) * side.dy;
      const offM = sign * ((x - side.x) * side.dy - (y - side.y) * side.dx);
      const isPast = alongM > side.lengthM;
      const isBesideSide = alongM > -SLACK_M && !isPast && offM > -SLACK_M;
      const isInMitre = alongM < 0 && isPastPrevious && side.startsConvex === isOutside;
      if (isBesideSide && offM < leastM) leastM = offM;
      if (isInMitre) leastM = Math.min(leastM, Math.max(offM, offPreviousM));
      isPastPrevious = isPast;
      offPreviousM = offM;
    }
    return sign * leastM;
  };
}
