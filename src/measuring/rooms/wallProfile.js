// A wall's face as seen from inside the room, in places [alongM, heightM].
import { extent } from "d3-array";
import { areaOf } from "../../geometry/polygon.js";
import { areaOfShape, subtractShape } from "../../geometry/shapes.js";
import { distance2 } from "../../geometry/vector2.js";
import { ceilingHeightM, ceilingsAlong } from "./ceilings.js";
import { openingsIn, profileOfOpening, wallLengthM } from "./room.js";

const SAME_PLACE_M = 0.002;

function topOfWall(room, wall) {
  const places = ceilingsAlong(room, [wall.start, wall.end]).flatMap(({ start, end, ceiling }) =>
    [start, end].map((point) => [distance2(wall.start, point), Math.max(0, ceilingHeightM(room, ceiling, point))]),
  );
  return places.filter((place, index) => index === 0 || distance2(place, places[index - 1]) > SAME_PLACE_M);
}

/** The wall's ring, anticlockwise from its bottom left. Its top follows the ceilings, so a gable has its peak. */
export function profileOfWall(room, wall) {
  return [[0, 0], [wallLengthM(wall), 0], ...topOfWall(room, wall).reverse()];
}

/** `netAreaM2` is `areaM2` less the wall's doors and windows. */
export function sizesOfWall(room, wall) {
  const profile = profileOfWall(room, wall);
  const [minHeightM, maxHeightM] = extent(profile.slice(2), ([, heightM]) => heightM);
  const netAreaM2 = areaOfShape(subtractShape([profile], openingsIn(room, wall).map(profileOfOpening)));
  return { lengthM: wallLengthM(wall), minHeightM, maxHeightM, areaM2: areaOf(profile), netAreaM2 };
}
