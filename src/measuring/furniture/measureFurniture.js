import { findPlanes } from "../../geometry/fits/planeFinder.js";
import { heightAbovePlane } from "../../geometry/plane.js";
import { partOfSurface, samplesNear } from "../../geometry/samples/samples.js";
import { between, samplesThatAre } from "../../geometry/samples/slabs.js";
import { medianOf, spreadAlong } from "../../geometry/samples/spread.js";
import { surfaceOf } from "../../geometry/samples/surface.js";
import { cross, moveAlong, UP } from "../../geometry/vector3.js";
import { stage } from "../../utils/jobs.js";
import { Refusal } from "../../utils/refusal.js";
import { amount } from "../../utils/units.js";
import { CLEARANCE_M, isolatePiece } from "./isolatePiece.js";
import { findFloor, isOnWall } from "./surroundings.js";
import { reachOf, spansOfPiece } from "./turnedBox.js";

/** Only what lies this near to the picked point is measured, so no more need be gathered. */
export const FURNITURE_RADIUS_M = 3.5;

const PLANE_OPTIONS = { cellM: 0.1, toleranceM: 0.02, leastAreaM2: 0.1 };
// Parts hang together across this much more than the spacing of the samples.
const GAP_M = 0.015;
const SMALLEST_SIZE_M = 0.05;
const FEWEST_SAMPLES = 50;
const FLOOR_AROUND_M = 0.4;
const PICK_REACH_M = 0.25;
const RIM_M = 0.05;

const noPiece = () => new Refusal("elementFinding.noPiece");

/** The floor's height just round the piece, since no floor is quite level. */
function* floorHeightAt(surface, floor, spans) {
  const around = spans.map(({ direction, middleM, sizeM }) => {
    const reachM = sizeM / 2 + FLOOR_AROUND_M;
    return between(direction, middleM - reachM, middleM + reachM);
  });
  const near = yield* samplesThatAre(surface, floor.members, ...around);
  return near.length >= FEWEST_SAMPLES ? medianOf(yield* spreadAlong(surface, near, UP)) : floor.centre[1];
}

function cornersOf([width, depth], heightsM) {
  const middle = moveAlong(moveAlong([0, 0, 0], width.direction, width.middleM), depth.direction, depth.middleM);
  const across = cross(width.direction, UP);
  const cornerAt = (alongSign, acrossSign) =>
    moveAlong(
      moveAlong(middle, width.direction, (alongSign * width.sizeM) / 2),
      across,
      (acrossSign * depth.sizeM) / 2,
    );
  const ring = [cornerAt(-1, 1), cornerAt(1, 1), cornerAt(1, -1), cornerAt(-1, -1)];
  return heightsM.flatMap((heightM) => ring.map((corner) => moveAlong(corner, UP, heightM)));
}

function* boxOf(surface, piece, floor) {
  const spans = yield* spansOfPiece(surface, piece);
  const top = yield* reachOf(surface, piece, UP);
  const floorM = yield* floorHeightAt(surface, floor, spans);
  const [width, depth] = spans;
  const isSeen = { widthM: width.isSeen, depthM: depth.isSeen, heightM: top.isFace };
  return {
    widthM: width.sizeM,
    depthM: depth.sizeM,
    heightM: top.atM - floorM,
    corners: cornersOf(spans, [floorM, top.atM]),
    unseen: Object.keys(isSeen).filter((size) => !isSeen[size]),
  };
}

function* checkPiece(surface, piece, planes, picked) {
  const atPick = yield* samplesNear(surface, picked, PICK_REACH_M, piece);
  if (atPick.length === 0 || piece.length < FEWEST_SAMPLES) throw noPiece();
  if (yield* isOnWall(surface, piece, planes, picked)) throw noPiece();

  const withinRim = yield* samplesNear(surface, picked, FURNITURE_RADIUS_M - RIM_M, piece);
  if (withinRim.length < piece.length) {
    throw new Refusal("elementFinding.pieceTooLarge", { reach: amount("length", FURNITURE_RADIUS_M) });
  }
}

/**
 * Measures the piece that `picked` lies on, and gives `{ box, points }`. `points` are its own dense points.
 * `box` is `{ widthM, depthM, heightM, corners, unseen }`, where width is the longer side. The corners are four on the
 * floor and the four over them; the first two span the width, and the second and third the depth. `unseen` names the
 * sizes that end at a side which the scan does not show, such as a back against the wall.
 */
export function* measureFurniture(scan, picked) {
  const surface = yield* stage(0, 0.05, surfaceOf(scan));
  const samples = yield* stage(0.05, 0.1, samplesNear(surface, picked, FURNITURE_RADIUS_M));
  const planes = yield* stage(0.1, 0.4, findPlanes(surface, PLANE_OPTIONS));
  const floor = yield* stage(0.4, 0.4, findFloor(surface, samples, planes));
  if (!floor) throw new Refusal("elementFinding.noFloor");
  if (heightAbovePlane(picked, floor) < CLEARANCE_M) throw noPiece();

  const gapM = GAP_M + Math.sqrt(floor.areaM2 / floor.members.length);
  const piece = yield* stage(0.4, 0.8, isolatePiece(surface, samples, { planes, floor, picked, gapM }));
  yield* stage(0.8, 0.8, checkPiece(surface, piece, planes, picked));

  const box = yield* stage(0.8, 0.9, boxOf(surface, piece, floor));
  if (box.depthM < SMALLEST_SIZE_M) throw noPiece();
  const { positions, normals } = yield* stage(0.9, 1, partOfSurface(surface, piece));
  return { box, points: { positions, normals } };
}
