import { inChunks } from "../../../utils/jobs.js";
import { thinOut } from "../../../utils/lists.js";
import { directionOfWall } from "../room.js";

const SAMPLES_PER_CHUNK = 4000;

/**
 * Up to `mostCount` samples as someone who faces a stretch sees them. Each place has its position (`alongM`,
 * `heightM`, `inFrontM`), its normal (`facesRight`, `facesUp`, `facesIn`) and its `areaM2`.
 */
export function* placesOf({ surface, floorY }, stretch, allSamples, mostCount) {
  const samples = thinOut(allSamples, mostCount);
  const standsFor = allSamples.length / samples.length;
  const { positions, normals, weights } = surface;
  const [dx, dz] = directionOfWall(stretch);
  const [startX, startZ] = stretch.start;
  const places = [];
  yield* inChunks(samples.length, SAMPLES_PER_CHUNK, (start, end) => {
    for (let index = start; index < end; index++) {
      const at = 3 * samples[index];
      const x = positions[at] - startX;
      const z = positions[at + 2] - startZ;
      places.push({
        alongM: dx * x + dz * z,
        heightM: positions[at + 1] - floorY,
        inFrontM: dx * z - dz * x,
        facesRight: dx * normals[at] + dz * normals[at + 2],
        facesUp: normals[at + 1],
        facesIn: dx * normals[at + 2] - dz * normals[at],
        areaM2: standsFor * weights[samples[index]],
      });
    }
  });
  return places;
}
