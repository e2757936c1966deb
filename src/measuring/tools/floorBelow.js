import { sum } from "d3-array";
import { FACE_CLASS } from "../../geometry/mesh.js";
import { inChunks } from "../../utils/jobs.js";

// The floor right under a point may be hidden by a worktop or a bed, so the search widens in steps.
const SEARCH_RADII_M = [0.2, 0.4, 0.8, 1.4, 2.2];
const FARTHEST_M = SEARCH_RADII_M.at(-1);
const LEAST_FLOOR_M2 = 0.04;
const LEAST_UPWARD_NORMAL = 0.9;
// A point on the floor itself may lie a little under the noisy mesh.
const BELOW_SLACK_M = 0.03;
const LEVEL_BAND_M = 0.03;
// Without labels, whatever is this far above the lowest level around is taken for furniture.
const LOWEST_FURNITURE_M = 0.3;
const FURNITURE_CLASSES = [FACE_CLASS.table, FACE_CLASS.seat];
const SAMPLES_PER_CHUNK = 4000;

/** Adds the upward samples below the point to patches, one for each height band and search radius. */
function addToPatches(patches, point, { positions, normals, weights, classes }, start, end) {
  for (let sample = start; sample < end; sample++) {
    const at = 3 * sample;
    if (!(normals[at + 1] >= LEAST_UPWARD_NORMAL && positions[at + 1] <= point[1] + BELOW_SLACK_M)) continue;
    const awayM = Math.hypot(positions[at] - point[0], positions[at + 2] - point[2]);
    if (awayM > FARTHEST_M || FURNITURE_CLASSES.includes(classes?.[sample])) continue;

    let ring = 0;
    while (awayM > SEARCH_RADII_M[ring]) ring++;
    const band = Math.round(positions[at + 1] / LEVEL_BAND_M);
    const key = band * SEARCH_RADII_M.length + ring;
    if (!patches.has(key)) patches.set(key, { band, ring, areaM2: 0, labelledM2: 0, heightSum: 0 });
    const patch = patches.get(key);
    patch.areaM2 += weights[sample];
    patch.heightSum += weights[sample] * positions[at + 1];
    if (classes?.[sample] === FACE_CLASS.floor) patch.labelledM2 += weights[sample];
  }
}

/** The levels that are large enough to be a floor, from the highest. A level is a band with its two neighbours. */
function levelsOf(patches) {
  const areaOfBand = (band) => sum(patches, (patch) => (patch.band === band ? patch.areaM2 : 0));
  return [...new Set(patches.map((patch) => patch.band))]
    .filter((band) => areaOfBand(band) >= Math.max(areaOfBand(band - 1), areaOfBand(band + 1)))
    .sort((a, b) => b - a)
    .map((band) => patches.filter((patch) => Math.abs(patch.band - band) <= 1))
    .filter((level) => sum(level, (patch) => patch.areaM2) >= LEAST_FLOOR_M2)
    .map((level) => sum(level, (patch) => patch.heightSum) / sum(level, (patch) => patch.areaM2));
}

function nearestLevelOf(patches) {
  for (let ring = 0; ring < SEARCH_RADII_M.length; ring++) {
    const levels = levelsOf(patches.filter((patch) => patch.ring <= ring));
    if (levels.length > 0) return levels[0];
  }
  return null;
}

/** The height of the floor below a point, or null if none has been seen near it. */
export function* floorBelow(point, surface) {
  const found = new Map();
  yield* inChunks(surface.count, SAMPLES_PER_CHUNK, (start, end) => addToPatches(found, point, surface, start, end));
  const patches = [...found.values()];

  const labelledLevel = nearestLevelOf(patches.filter((patch) => patch.labelledM2 > patch.areaM2 / 2));
  if (labelledLevel !== null) return labelledLevel;
  const furnitureStartsAt = levelsOf(patches).at(-1) + LOWEST_FURNITURE_M;
  return nearestLevelOf(patches.filter((patch) => patch.band * LEVEL_BAND_M < furnitureStartsAt));
}
