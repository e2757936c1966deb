// A scan sees only a wall's face. Between two rooms the wall fills the gap, and elsewhere it gets a nominal thickness.
import { growRing } from "../../geometry/offset.js";
import { signedAreaOf } from "../../geometry/polygon.js";
import { overlapOfShapes, subtractShape, uniteShapes } from "../../geometry/shapes.js";
import { moveAlong2 } from "../../geometry/vector2.js";
import { inwardOf, outlineOf, planPointOnWall, wallLengthM } from "../rooms/room.js";
import { gapBehind, THICKEST_WALL_M } from "./neighbours.js";

export const NOMINAL_WALL_M = 0.12;
// Where two rooms have drifted into each other, the wall between them still shows.
const THINNEST_WALL_M = 0.04;
// A cut reaches this far past both faces, so that it leaves no sliver where they are not quite parallel.
const OVERCUT_M = 0.05;

/** The stretch of a wall from `fromM` to `toM` along it, with the depths behind its face where it starts and ends. */
function stretchOf(wall, fromM, toM, walls) {
  const gapM = gapBehind(wall, (fromM + toM) / 2, walls);
  const backM = gapM <= THICKEST_WALL_M ? Math.max(gapM, THINNEST_WALL_M) : NOMINAL_WALL_M;
  return { wall, fromM, toM, frontM: Math.min(0, gapM), backM };
}

/** It starts with the two corners at the back. */
function ringOf({ wall, fromM, toM, frontM, backM }, overcutM = 0) {
  const at = (alongM, depthM) => moveAlong2(planPointOnWall(wall, alongM), inwardOf(wall), -depthM);
  const [nearM, farM] = [frontM - overcutM, backM + overcutM];
  return [at(fromM, farM), at(toM, farM), at(toM, nearM), at(fromM, nearM)];
}

/** The rooms with their walls. Growing them until they merge, and shrinking them again, closes the gaps between them. */
function* footprintOf(outlines) {
  const reachM = THICKEST_WALL_M / 2;
  const grown = outlines.flatMap((outline) => growRing(outline, reachM));
  yield;
  const merged = uniteShapes(grown, []);
  yield;
  const outers = merged.filter((ring) => signedAreaOf(ring) > 0);
  const holes = merged.filter((ring) => signedAreaOf(ring) < 0);
  return subtractShape(
    outers.flatMap((ring) => growRing(ring, NOMINAL_WALL_M - reachM)),
    holes.flatMap((ring) => growRing(ring, reachM - NOMINAL_WALL_M)),
  );
}

function* uncutWallsOf(rooms) {
  const outlines = rooms.map(outlineOf);
  const linings = [];
  for (const outline of outlines) {
    linings.push(...subtractShape(growRing(outline, THINNEST_WALL_M), [outline]));
    yield;
  }
  const aroundRooms = subtractShape(yield* footprintOf(outlines), outlines);
  yield;
  return uniteShapes(aroundRooms, linings);
}

/**
 * A job: the walls of one storey in plan, as the shapes `scannedWalls` and `inferredWalls`, and its distinct `openings`,
 * each with the `ring` that it takes out of its wall.
 */
export function* wallBodiesOf(rooms, distinctOpenings) {
  const walls = rooms.flatMap((room) => room.walls);
  const cutOfWall = (wall) => ringOf(stretchOf(wall, 0, wallLengthM(wall), walls), OVERCUT_M);
  const cuts = walls.filter((wall) => wall.open).map(cutOfWall);
  const inferredCuts = walls.filter((wall) => wall.inferred && !wall.open).map(cutOfWall);

  const openings = [];
  for (const distinct of distinctOpenings) {
    const [{ wall, opening }] = distinct.sides;
    const stretch = stretchOf(wall, opening.offsetM, opening.offsetM + opening.widthM, walls);
    openings.push({ ...distinct, ring: ringOf(stretch) });
    cuts.push(ringOf(stretch, OVERCUT_M));
    yield;
  }

  const uncut = yield* uncutWallsOf(rooms);
  yield;
  const bodies = subtractShape(uncut, cuts);
  yield;
  const scannedWalls = subtractShape(bodies, inferredCuts);
  yield;
  return { scannedWalls, inferredWalls: overlapOfShapes(bodies, inferredCuts), openings };
}
