// Tells a pipe from a post, a ball or a heap that a cylinder has been forced onto.
import { flatGroup, mean, quantile, sum, variance } from "d3-array";
import { turnBetweenDeg } from "../../geometry/angles.js";
import { placesOn } from "../../geometry/fits/cylinderFit.js";
import { meanPoint2 } from "../../geometry/vector2.js";

const LEAST_ARC_DEG = 120;
const MOST_SPREAD_SHARE = 0.2;

// A share of the radius, but no less than the waves in any scan.
const MOST_OUT_OF_ROUND = { share: 0.035, leastM: 0.003 };

const TILE = { aroundDeg: 20, alongRadii: 0.4, leastAlongM: 0.06 };

function placesOf(cylinder) {
  const placeOf = placesOn(cylinder);
  const places = cylinder.points.map(({ position }) => placeOf(position));
  const middle = meanPoint2(places.map(({ cos, sin }) => [cos, sin]));
  return places.map(({ alongM, outM, cos, sin }) => {
    const aroundDeg = turnBetweenDeg(middle, [cos, sin]);
    return { alongM, outM, aroundDeg };
  });
}

/** How much of the way around was seen. Half of the points lie in half of the arc, whatever strays there are. */
function arcDegOf(places) {
  const [lowerDeg, upperDeg] = [0.25, 0.75].map((share) => quantile(places, share, (place) => place.aroundDeg));
  return Math.min(360, 2 * (upperDeg - lowerDeg));
}

export const seenArcDegOf = (cylinder) => arcDegOf(placesOf(cylinder));

/** How far whole tiles of the surface lie off the cylinder: all of the scatter, less the noise within the tiles. */
function outOfRoundM(places, radiusM) {
  const tileAlongM = Math.max(TILE.leastAlongM, TILE.alongRadii * radiusM);
  const tiles = flatGroup(
    places,
    (place) => Math.round(place.aroundDeg / TILE.aroundDeg),
    (place) => Math.round(place.alongM / tileAlongM),
  ).map(([, , inTile]) => inTile.map((place) => place.outM));
  const withinTilesM2 = sum(tiles, (outsM) => (outsM.length - 1) * variance(outsM));
  const noiseM2 = withinTilesM2 / Math.max(1, places.length - tiles.length);
  return Math.sqrt(Math.max(0, mean(places, (place) => place.outM ** 2) - noiseM2));
}

/** Whether a fitted cylinder, with the `points` that it was fitted to, is really there. */
export function isRound(cylinder) {
  const { radiusM, spreadM } = cylinder;
  const places = placesOf(cylinder);
  return (
    arcDegOf(places) >= LEAST_ARC_DEG &&
    spreadM <= MOST_SPREAD_SHARE * radiusM &&
    outOfRoundM(places, radiusM) <= Math.max(MOST_OUT_OF_ROUND.leastM, MOST_OUT_OF_ROUND.share * radiusM)
  );
}
