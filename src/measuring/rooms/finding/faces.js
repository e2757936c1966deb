// Sorts the upright planes into faces: stretches in plan with `{ kind, topM, bottomM, areaM2 }`.
//
//   wall       stands tall, and nothing shows that the room goes on behind it
//   lintel     hangs over a doorway, or over furniture that hides the wall's foot
//   doubtful   too low or too folded to tell: a half-scanned wall, a sofa's back, a curtain
//
// Furniture with ceiling above it and the sides of soffits and beams are left out.
import { greatest, median, sum } from "d3-array";
import { toRadians } from "../../../geometry/angles.js";
import { distanceToSegment } from "../../../geometry/lines.js";
import { distance2, dot2, midpoint2, normalize2, toPlan } from "../../../geometry/vector2.js";
import { inChunks } from "../../../utils/jobs.js";
import { directionOfWall, wallLengthM } from "../room.js";
import { isOnStorey, shareAlong } from "./planView.js";
import { liesOn, lineOf, quarterTurnsOf, stretchOfLine } from "./stretches.js";

const UPRIGHT_NORMAL_Y = Math.sin(toRadians(12));
const COLUMN_M = 0.1;
const SAMPLES_PER_CHUNK = 8000;

const HANGING_ABOVE_M = 1.7;
const LEAST_WALL_TOP_M = 1.1;
const LEAST_WALL_SPAN_M = 0.5;
const HIGHEST_DOOR_M = 2.15;
export const WIDEST_DOOR_M = 1.3;
// A plane stops short of the ceiling by the mesh's rounded corner.
const ROUNDED_EDGE_M = 0.12;
const SEEN_SHARE = 0.4;

// A curtain's normals swing from side to side but not up and down. This is the difference of their variances.
const FOLDED_VARIANCE = 0.045;

// A narrow face is mostly rounded corner, so its own direction is not to be trusted.
const NARROW_M = 0.45;
const MOST_GUIDES = 200;
const SLIVER_M = 0.25;
const NEARLY_SQUARE_COSINE = Math.cos(toRadians(25));

function addToColumns({ surface, floorY }, members, { point, direction }, profile, start, end) {
  const { positions, normals, weights } = surface;
  const [dx, dz] = direction;
  const originM = dot2(point, direction);
  const { columns } = profile;
  let swing = 0;
  for (let index = start; index < end; index++) {
    const sample = members[index];
    const at = 3 * sample;
    const alongM = dx * positions[at] + dz * positions[at + 2] - originM;
    const heightM = positions[at + 1] - floorY;
    const key = Math.floor(alongM / COLUMN_M);
    let column = columns.get(key);
    if (column === undefined) {
      column = { fromM: alongM, toM: alongM, bottomM: heightM, topM: heightM, areaM2: 0 };
      columns.set(key, column);
    }
    if (alongM < column.fromM) column.fromM = alongM;
    else if (alongM > column.toM) column.toM = alongM;
    if (heightM < column.bottomM) column.bottomM = heightM;
    else if (heightM > column.topM) column.topM = heightM;
    column.areaM2 += weights[sample];
    const sideways = dx * normals[at] + dz * normals[at + 2];
    swing += sideways * sideways - normals[at + 1] * normals[at + 1];
  }
  profile.swing += swing / members.length;
}

/** Neighbouring columns that all hang, or all stand. */
function runsOf(columns) {
  const runs = [];
  for (const column of columns) {
    const hangs = column.bottomM > HANGING_ABOVE_M;
    if (runs.at(-1)?.hangs !== hangs) runs.push({ hangs, columns: [] });
    runs.at(-1).columns.push(column);
  }
  return runs;
}

function isOverheadAt(plan, face, inwardM, leastM, mostM = Infinity) {
  const isCounted = (cell) => plan.overheadM[cell] > Math.max(0, leastM) && plan.overheadM[cell] < mostM;
  return shareAlong(plan, face, inwardM, isCounted) > SEEN_SHARE;
}

/** The next room's ceiling begins a wall's thickness behind. Only over furniture does it run on without a break. */
function hasCeilingAbove(plan, face) {
  return [-0.03, -0.08, -0.15].every((inwardM) => isOverheadAt(plan, face, inwardM, face.topM + ROUNDED_EDGE_M));
}

/** Behind a lintel the ceiling rises again or is out of sight. Behind a soffit's side its underside runs on. */
function isSideOfSoffit(plan, face) {
  const [lowM, highM] = [face.bottomM - 2 * ROUNDED_EDGE_M, face.bottomM + ROUNDED_EDGE_M / 2];
  if (isOverheadAt(plan, face, -0.6, lowM, highM)) return true;
  return (
    face.bottomM > HIGHEST_DOOR_M &&
    isOverheadAt(plan, face, -0.25, lowM, highM) &&
    !isOverheadAt(plan, face, -0.6, highM)
  );
}

function kindOfHanging(plan, face, isPartOfWall) {
  const isBeam = !isPartOfWall && distance2(face.start, face.end) > WIDEST_DOOR_M && isOverheadAt(plan, face, -0.6, 0);
  return isBeam || isSideOfSoffit(plan, face) ? null : "lintel";
}

function kindOfStanding(plan, face) {
  const meetsCeiling = isOverheadAt(plan, face, 0.15, face.topM - ROUNDED_EDGE_M, face.topM + 3 * ROUNDED_EDGE_M);
  const isTall = face.topM > LEAST_WALL_TOP_M && face.topM - face.bottomM > LEAST_WALL_SPAN_M;
  return (isTall || meetsCeiling) && !face.isFolded ? "wall" : "doubtful";
}

function* facesOfPlane(plan, { normal, centre, members }) {
  const line = { point: toPlan(centre), direction: normalize2([normal[2], -normal[0]]) };
  const profile = { columns: new Map(), swing: 0 };
  yield* inChunks(members.length, SAMPLES_PER_CHUNK, (start, end) =>
    addToColumns(plan, members, line, profile, start, end),
  );

  const runs = runsOf([...profile.columns.values()].sort((a, b) => a.fromM - b.fromM));
  return runs.flatMap(({ hangs, columns }) => {
    const face = {
      ...stretchOfLine(line, columns[0].fromM - 0.02, columns.at(-1).toM + 0.02),
      topM: median(columns, (column) => column.topM),
      bottomM: median(columns, (column) => column.bottomM),
      areaM2: sum(columns, (column) => column.areaM2),
      isWholePlane: runs.length === 1,
    };
    face.isFolded = profile.swing > FOLDED_VARIANCE && !isNarrow(face);
    if (hasCeilingAbove(plan, face)) return [];
    const kind = hangs ? kindOfHanging(plan, face, runs.length > 1) : kindOfStanding(plan, face);
    return kind ? [{ ...face, kind }] : [];
  });
}

const isNarrow = (face) => face.isWholePlane && distance2(face.start, face.end) < NARROW_M;

/** The face turned square to the large face that bears most on it, and the cosine of that turn. */
function squared(face, flatFaces) {
  const middle = midpoint2(face.start, face.end);
  const halfM = wallLengthM(face) / 2;
  const bearingOf = ({ areaM2, start, end }) => areaM2 / (NARROW_M + distanceToSegment(middle, [start, end])) ** 2;
  const turns = quarterTurnsOf(directionOfWall(greatest(flatFaces, bearingOf) ?? face));
  const direction = greatest(turns, (turn) => dot2(turn, directionOfWall(face)));
  return {
    face: { ...face, ...stretchOfLine({ point: middle, direction }, -halfM, halfM) },
    cosine: dot2(direction, directionOfWall(face)),
  };
}

/** A face as it looks in the light of its neighbours, or null if it is only a rounded corner. */
function inContext(face, { flat, folded }) {
  const isWithin = (reachM) => (other) =>
    [face.start, face.end].some((end) => distanceToSegment(end, [other.start, other.end]) < reachM);
  if (face.isFolded) return squared(face, flat).face;
  if (isNarrow(face)) {
    const turned = squared(face, flat);
    const kind = folded.some(isWithin(SLIVER_M)) ? "doubtful" : face.kind;
    if (turned.cosine > NEARLY_SQUARE_COSINE) return { ...turned.face, kind };
    return wallLengthM(face) < SLIVER_M || kind === "doubtful" ? null : face;
  }
  const carriesOn = (other) => other.kind === "wall" && liesOn(lineOf(other), face) && isWithin(WIDEST_DOOR_M)(other);
  return face.kind === "doubtful" && flat.some(carriesOn) ? { ...face, kind: "wall" } : face;
}

export function* findFaces(plan, planes) {
  const found = [];
  for (const plane of planes) {
    const isUpright = Math.abs(plane.normal[1]) < UPRIGHT_NORMAL_Y;
    if (isUpright && isOnStorey(plan, plane.centre)) found.push(...(yield* facesOfPlane(plan, plane)));
  }
  const context = {
    flat: found.filter((face) => !isNarrow(face) && !face.isFolded).slice(0, MOST_GUIDES),
    folded: found.filter((face) => face.isFolded).slice(0, MOST_GUIDES),
  };
  const faces = [];
  for (const face of found) {
    faces.push(inContext(face, context));
    yield;
  }
  return faces.filter(Boolean);
}
