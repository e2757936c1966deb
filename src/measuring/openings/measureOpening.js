import { max } from "d3-array";
import { isMesh } from "../../geometry/mesh.js";
import { samplesNear } from "../../geometry/samples/samples.js";
import { between, facing, samplesThatAre } from "../../geometry/samples/slabs.js";
import { peaksOf, spreadAlong } from "../../geometry/samples/spread.js";
import { surfaceOf } from "../../geometry/samples/surface.js";
import { moveAlong, UP } from "../../geometry/vector3.js";
import { stage } from "../../utils/jobs.js";
import { Refusal } from "../../utils/refusal.js";
import { chooseOpening } from "./chooseOpening.js";
import { revealOf } from "./revealDepth.js";
import { planesFacing } from "./walls.js";

const SEARCH_RADIUS_M = 6;

const FLOOR_OUT_FROM_WALL_M = [0.1, 2];
const FLOOR_BESIDE_M = 0.5;
const FLOOR_REACH_M = 0.02;
const LEAST_FLOOR_M2 = 0.04;
const LEAST_SHARE_OF_LARGEST_LEVEL = 0.15;
// A worktop or a bed is not the floor. That lies well below the hand, or a door's height below the head.
const FLOOR_BELOW_HAND_M = 0.95;
const LOWEST_DOOR_M = 1.7;

const FLUSH_SILL_M = 0.012;
const HIGHEST_THRESHOLD_M = 0.2;

/** The height of the floor in front of an opening, or null if it was not seen. */
function* floorBefore(surface, samples, { wall, edges }, standpoint) {
  const highestM = Math.max(standpoint[1] - FLOOR_BELOW_HAND_M, edges.topM - LOWEST_DOOR_M);
  const floor = yield* samplesThatAre(
    surface,
    samples,
    between(UP, -Infinity, Math.min(highestM, edges.bottomM + FLOOR_REACH_M)),
    between(wall.out, ...FLOOR_OUT_FROM_WALL_M.map((outM) => wall.faceM + outM)),
    between(wall.right, edges.leftM - FLOOR_BESIDE_M, edges.rightM + FLOOR_BESIDE_M),
    facing(UP),
  );
  const levels = peaksOf(yield* spreadAlong(surface, floor, UP), FLOOR_REACH_M, LEAST_FLOOR_M2);
  const largestM2 = max(levels, (level) => level.areaM2);
  return levels.find((level) => level.areaM2 >= LEAST_SHARE_OF_LARGEST_LEVEL * largestM2)?.atM ?? null;
}

function sillHeightOf({ bottomM, hasSill }, floorM) {
  if (!hasSill || floorM === null) return null;
  return bottomM - floorM > FLUSH_SILL_M ? bottomM - floorM : 0;
}

function kindOf({ bottomM, topM, hasSill }, floorM) {
  const isDoor = floorM === null ? topM - bottomM >= LOWEST_DOOR_M : bottomM - floorM <= HIGHEST_THRESHOLD_M;
  if (isDoor) return "door";
  return hasSill ? "window" : null;
}

/**
 * Measures the door or window that someone at `standpoint` faces, and gives
 * `{ kind, widthM, heightM, sillM, revealM, corners, normal }`. `kind` is "door" or "window". Kind, height, sill and
 * reveal are null where the scan does not show them. The corners lie in the wall's face, anticlockwise from the bottom
 * left, and `normal` points out of that face.
 */
export function* measureOpening(scan, standpoint) {
  const surface = yield* stage(0, 0.05, surfaceOf(scan));
  const samples = yield* stage(0.05, 0.1, samplesNear(surface, standpoint, SEARCH_RADIUS_M));
  const planes = yield* stage(0.1, 0.5, planesFacing(surface, standpoint));
  if (planes.length === 0) throw new Refusal("elementFinding.noWall");

  const opening = yield* stage(0.5, 0.9, chooseOpening(surface, samples, planes, standpoint));
  if (!opening) throw new Refusal("elementFinding.noOpening");

  const { wall, edges } = opening;
  const { leftM, rightM, bottomM, topM } = edges;
  const floorM = yield* stage(0.9, 0.9, floorBefore(surface, samples, opening, standpoint));
  const { faceM, revealM } = yield* stage(0.95, 0.95, revealOf(surface, samples, opening, isMesh(scan)));
  const cornerAt = (alongM, heightM) => moveAlong(moveAlong([0, heightM, 0], wall.out, faceM), wall.right, alongM);
  return {
    kind: kindOf(edges, floorM),
    widthM: rightM - leftM,
    heightM: edges.hasSill && edges.hasHead ? topM - bottomM : null,
    sillM: sillHeightOf(edges, floorM),
    revealM,
    corners: [cornerAt(leftM, bottomM), cornerAt(rightM, bottomM), cornerAt(rightM, topM), cornerAt(leftM, topM)],
    normal: wall.out,
  };
}
