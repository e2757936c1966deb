// A tile is a handful of neighbouring faces that face the same way. Photos are culled and graded tile by tile.
import { groupIndices } from "../../geometry/groups.js";
import { facetsOf } from "../../geometry/samples/facets.js";
import { surfaceOf } from "../../geometry/samples/surface.js";
import { inChunks, stage } from "../../utils/jobs.js";

const TILE_M = 0.2;
const FACES_PER_CHUNK = 5000;
const FACES_PER_VISIT = 300;

function widenRadii({ positions, faces }, { centres, radiiM, tileOf }, start, end) {
  for (let face = start; face < end; face++) {
    const tile = tileOf[face];
    if (tile < 0) continue;
    for (let corner = 3 * face; corner < 3 * face + 3; corner++) {
      const at = 3 * faces[corner];
      const dx = positions[at] - centres[3 * tile];
      const dy = positions[at + 1] - centres[3 * tile + 1];
      const dz = positions[at + 2] - centres[3 * tile + 2];
      const squared = dx * dx + dy * dy + dz * dz;
      if (squared > radiiM[tile] * radiiM[tile]) radiiM[tile] = Math.sqrt(squared);
    }
  }
}

/** `faces` lists each tile's faces, as `groupIndices` gives them. They lie within `radiiM` of its centre. */
export function* tilesOf(mesh) {
  const facets = yield* stage(0.25, 0.6, facetsOf(yield* stage(0, 0.25, surfaceOf(mesh)), TILE_M));
  const { count, ofSample: tileOf } = facets;
  const tiles = {
    count,
    tileOf,
    centres: facets.positions.slice(0, 3 * count),
    normals: facets.normals.slice(0, 3 * count),
    areasM2: facets.weights.slice(0, count),
    radiiM: new Float32Array(count),
    faces: yield* stage(0.6, 0.7, groupIndices(tileOf, count)),
  };
  yield* inChunks(tileOf.length, FACES_PER_CHUNK, (start, end) => widenRadii(mesh, tiles, start, end));
  return tiles;
}

/** A job that calls `visit(tile, start, end)` for each chosen tile, whose faces are `faces.members[start…end]`. */
export function* eachTile({ faces: { starts } }, chosen, visit) {
  let next = 0;
  function visitSome() {
    let faceCount = 0;
    while (next < chosen.length && faceCount < FACES_PER_VISIT) {
      const tile = chosen[next++];
      visit(tile, starts[tile], starts[tile + 1]);
      faceCount += starts[tile + 1] - starts[tile];
    }
  }
  while (next < chosen.length) {
    visitSome();
    yield next / chosen.length;
  }
}
