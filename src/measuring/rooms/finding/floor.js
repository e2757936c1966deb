import { max, min, sum } from "d3-array";
import { toRadians } from "../../../geometry/angles.js";
import { ringContains } from "../../../geometry/polygon.js";
import { thinOut } from "../../../utils/lists.js";
import { Refusal } from "../../../utils/refusal.js";

const LEVEL_NORMAL_Y = Math.cos(toRadians(6));
const MOST_SAMPLES = 800;
const LEAST_HOLD_M = 0.4;
const MOST_HOLD_M = 2.4;
const NEARBY_M = 3;
const LOWEST_STOREY_M = 2.3;
const LEAST_STOREY_M2 = 3;
const SAME_FLOOR_M = 0.06;
// A bed may show more than the floor round it does, while the steps of a stair going down show far less.
const LEAST_SHARE_OF_LARGEST = 0.25;

/** The `{ areaM2, y }` of the part of each level plane between two heights that passes `isWanted(x, z)`. */
function* levelsBetween([lowY, highY], planes, { positions, weights }, isWanted) {
  const levels = [];
  for (const { normal, centre, members, areaM2 } of planes) {
    if (normal[1] < LEVEL_NORMAL_Y || centre[1] < lowY || centre[1] > highY) continue;
    let [total, wanted, ySum] = [0, 0, 0];
    for (const sample of thinOut(members, MOST_SAMPLES)) {
      total += weights[sample];
      if (!isWanted(positions[3 * sample], positions[3 * sample + 2])) continue;
      wanted += weights[sample];
      ySum += weights[sample] * positions[3 * sample + 1];
    }
    if (wanted > 0) levels.push({ areaM2: (areaM2 * wanted) / total, y: ySum / wanted });
    yield;
  }
  return levels;
}

const isNearTo = (standpoint) => (x, z) => Math.hypot(x - standpoint[0], z - standpoint[2]) < NEARBY_M;

function lowestOfAtLeast(leastAreaM2, levels) {
  const large = levels.filter((level) => level.areaM2 >= leastAreaM2);
  return min(large, (level) => level.y);
}

/** The y of the lowest large level surface under the phone. */
export function* floorBelow(standpoint, planes, surface) {
  const heights = [standpoint[1] - MOST_HOLD_M, standpoint[1] - LEAST_HOLD_M];
  const levels = yield* levelsBetween(heights, planes, surface, isNearTo(standpoint));
  if (levels.length === 0) throw new Refusal("roomFinding.noFloor");
  return lowestOfAtLeast(LEAST_SHARE_OF_LARGEST * max(levels, (level) => level.areaM2), levels);
}

/** The y of the floor of the storey above the phone, or Infinity if the scan shows none. */
export function* floorAbove(standpoint, planes, surface, floorY) {
  const levels = yield* levelsBetween([floorY + LOWEST_STOREY_M, Infinity], planes, surface, isNearTo(standpoint));
  return lowestOfAtLeast(LEAST_STOREY_M2, levels) ?? Infinity;
}

/** The mean y of that floor over the whole room, so that heights do not depend on where the phone was. */
export function* floorWithin(outline, planes, { surface, floorY }) {
  const isInside = (x, z) => ringContains(outline, x, z);
  const levels = yield* levelsBetween([floorY - SAME_FLOOR_M, floorY + SAME_FLOOR_M], planes, surface, isInside);
  if (levels.length === 0) return floorY;
  return sum(levels, (level) => level.areaM2 * level.y) / sum(levels, (level) => level.areaM2);
}
