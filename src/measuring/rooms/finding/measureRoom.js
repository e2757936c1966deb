import { max, sum } from "d3-array";
import { findPlanes } from "../../../geometry/fits/planeFinder.js";
import { boundsOfScan } from "../../../geometry/mesh.js";
import { crossesItself, edgesOf, signedAreaOf } from "../../../geometry/polygon.js";
import { fineSurfaceOf } from "../../../geometry/samples/fineSurface.js";
import { distance2, toPlan } from "../../../geometry/vector2.js";
import { stage } from "../../../utils/jobs.js";
import { Refusal } from "../../../utils/refusal.js";
import { lineOfWall, outlineOf } from "../room.js";
import { findFaces } from "./faces.js";
import { findCeilings } from "./findCeilings.js";
import { floorAbove, floorBelow, floorWithin } from "./floor.js";
import { findFreeSpace } from "./freeSpace.js";
import { findOpenings } from "./openings.js";
import { traceOutline } from "./outline.js";
import { planViewOf } from "./planView.js";
import { liesOn } from "./stretches.js";
import { tidyOutline } from "./tidyOutline.js";
import { fitSides } from "./wallFit.js";
import { findWallLines } from "./wallLines.js";
import { seenShareOf, wallsOfSides } from "./walls.js";

const LEAST_FLOOR_M2 = 0.5;
const LOWEST_SEAT_M = 0.25;
const SAME_CORNER_M = 0.05;
// With less of its outline on scanned walls, a room would be more guess than measurement.
const LEAST_SEEN_SHARE = 0.4;

/** If most walls go on below it, what was taken for the floor is a table or a bed. */
function reachBelowFloor(faces) {
  return sum(faces, (face) => (face.bottomM < -LOWEST_SEAT_M ? face.areaM2 : -face.areaM2)) > 0;
}

function* surveyOf(scan, standpoint) {
  const surface = yield* stage(0, 0.2, fineSurfaceOf(scan));
  const planes = yield* stage(0.2, 0.75, findPlanes(surface));
  if (planes.length === 0) throw new Refusal("roomFinding.nothingScanned");
  const floorY = yield* stage(0.75, 0.75, floorBelow(standpoint, planes, surface));
  const nextFloorY = yield* stage(0.75, 0.75, floorAbove(standpoint, planes, surface, floorY));
  const bounds = yield* stage(0.75, 0.8, boundsOfScan(scan));
  const plan = yield* stage(0.8, 0.9, planViewOf(surface, bounds, standpoint, { floorY, nextFloorY }));
  const faces = yield* stage(0.9, 1, findFaces(plan, planes));
  if (reachBelowFloor(faces)) throw new Refusal("roomFinding.noFloor");
  return { plan, planes, faces };
}

function* sidesAround(standpoint, { plan, faces }) {
  const space = yield* findFreeSpace(plan, faces, toPlan(standpoint));
  const lines = yield* findWallLines(plan, faces, space);
  if (lines.length === 0) throw new Refusal("roomFinding.noWalls");
  const traced = yield* traceOutline(plan, space, lines);
  const fitted = yield* fitSides({ plan, faces }, yield* tidyOutline(traced));
  return yield* tidyOutline(fitted);
}

function enclosesRoom(corners) {
  return signedAreaOf(corners) >= LEAST_FLOOR_M2 && !crossesItself(corners);
}

function* roomWithin(sides, survey) {
  const floorY = yield* floorWithin(outlineOf({ walls: sides }), survey.planes, survey.plan);
  const plan = { ...survey.plan, floorY };
  const walls = yield* wallsOfSides(plan, sides);
  const openings = yield* stage(0, 0.7, findOpenings(plan, walls));
  const seenHeightM = max([
    ...survey.faces.map((face) => face.topM),
    ...openings.map(({ sillM, heightM }) => sillM + heightM),
  ]);
  const ceilings = yield* stage(0.7, 1, findCeilings(plan, survey.planes, walls, seenHeightM));
  return { floorY, walls, openings, ceilings };
}

/** The room, as room.js describes it, in which the phone was at `standpoint`. The scan is a mesh or dense points. */
export function* measureRoom(scan, standpoint) {
  const survey = yield* stage(0, 0.7, surveyOf(scan, standpoint));
  const sides = yield* stage(0.7, 0.8, sidesAround(standpoint, survey));
  const isRoom = enclosesRoom(outlineOf({ walls: sides })) && seenShareOf(sides) >= LEAST_SEEN_SHARE;
  if (!isRoom) throw new Refusal("roomFinding.noOutline");
  return yield* stage(0.8, 1, roomWithin(sides, survey));
}

/** The room whose corners the user has tapped, in order either way round. A side near a scanned wall settles on it. */
export function* measureRoomWithin(scan, tappedPoints, standpoint) {
  const corners = edgesOf(tappedPoints.map(toPlan))
    .filter((edge) => distance2(...edge) > SAME_CORNER_M)
    .map(([corner]) => corner);
  if (signedAreaOf(corners) < 0) corners.reverse();
  if (!enclosesRoom(corners)) throw new Refusal("roomFinding.badCorners");

  const survey = yield* stage(0, 0.7, surveyOf(scan, standpoint));
  const tapped = edgesOf(corners).map(([start, end]) => ({ start, end, faces: [] }));
  const fitted = yield* stage(0.7, 0.8, fitSides(survey, tapped));
  const sides = (enclosesRoom(outlineOf({ walls: fitted })) ? fitted : tapped).map((side) => {
    const line = lineOfWall(side);
    return { ...side, faces: survey.faces.filter((face) => liesOn(line, face)) };
  });
  return yield* stage(0.8, 1, roomWithin(sides, survey));
}
