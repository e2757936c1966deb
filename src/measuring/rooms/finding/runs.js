// Cuts an upright plane into runs: stretches in plan that either stand, or hang above head height.
// A run is `{ start, end, hangs, bottomM, topM, areaM2, isWholePlane, isFolded }`.
import { median, sum } from "d3-array";
import { dot2, normalize2, toPlan } from "../../../geometry/vector2.js";
import { inChunks } from "../../../utils/jobs.js";
import { splitIntoRuns } from "../../../utils/lists.js";
import { wallLengthM } from "../room.js";
import { ROUNDED_EDGE_M } from "./buildingSizes.js";
import { isOverheadAt } from "./planView.js";
import { stretchOfLine } from "./stretches.js";

const COLUMN_M = 0.1;
const HALF_SAMPLE_M = 0.02;
const SAMPLES_PER_CHUNK = 8000;
const HANGING_ABOVE_M = 1.7;
const NARROW_M = 0.45;
const END_COLUMNS = 3;

// The next room's ceiling begins a wall's thickness behind. Only over furniture is there ceiling at all these depths.
const OVER_FURNITURE_M = [0.03, 0.08, 0.15];

// A curtain's normals swing from side to side but not up and down. This is the difference of their variances.
const FOLDED_SWING = 0.045;

/** A narrow run is mostly rounded corner, so its direction is not to be trusted. */
export const isNarrow = (run) => run.isWholePlane && wallLengthM(run) < NARROW_M;

function addToColumns({ surface, floorY }, members, { point, direction }, columns, start, end) {
  const { positions, normals, weights } = surface;
  const [dx, dz] = direction;
  const originM = dot2(point, direction);
  for (let index = start; index < end; index++) {
    const sample = members[index];
    const at = 3 * sample;
    const alongM = dx * positions[at] + dz * positions[at + 2] - originM;
    const heightM = positions[at + 1] - floorY;
    const key = Math.floor(alongM / COLUMN_M);
    let column = columns.get(key);
    if (column === undefined) {
      column = { fromM: alongM, toM: alongM, bottomM: heightM, topM: heightM, areaM2: 0, swingM2: 0 };
      columns.set(key, column);
    }
    if (alongM < column.fromM) column.fromM = alongM;
    else if (alongM > column.toM) column.toM = alongM;
    if (heightM < column.bottomM) column.bottomM = heightM;
    else if (heightM > column.topM) column.topM = heightM;
    column.areaM2 += weights[sample];
    const sideways = dx * normals[at] + dz * normals[at + 2];
    column.swingM2 += weights[sample] * (sideways * sideways - normals[at + 1] * normals[at + 1]);
  }
}

const hangs = (column) => column.bottomM > HANGING_ABOVE_M;

/** The columns at either end have no say, since a rounded corner swings too. */
function isFolded(columns) {
  const inner = columns.slice(1, -1);
  const swing = sum(inner, (column) => column.swingM2) / sum(inner, (column) => column.areaM2);
  return columns.at(-1).toM - columns[0].fromM > NARROW_M && swing > FOLDED_SWING;
}

function runOf(line, columns) {
  return {
    ...stretchOfLine(line, columns[0].fromM - HALF_SAMPLE_M, columns.at(-1).toM + HALF_SAMPLE_M),
    hangs: hangs(columns[0]),
    bottomM: median(columns, (column) => column.bottomM),
    topM: median(columns, (column) => column.topM),
    areaM2: sum(columns, (column) => column.areaM2),
  };
}

/** Takes furniture off either end too, since a piece may stand flush with the end of a wall. */
function withoutFurniture(plan, line, columns) {
  const isFurniture = (some) => {
    const run = runOf(line, some);
    return OVER_FURNITURE_M.every((behindM) => isOverheadAt(plan, run, -behindM, run.topM + ROUNDED_EDGE_M));
  };
  if (isFurniture(columns)) {
    const topM = runOf(line, columns).topM;
    const taller = columns.filter((column) => column.topM > topM + ROUNDED_EDGE_M);
    return taller.length >= END_COLUMNS && !isFurniture(taller) ? taller : [];
  }
  const kept = [...columns];
  while (kept.length > END_COLUMNS && isFurniture(kept.slice(0, END_COLUMNS))) kept.shift();
  while (kept.length > END_COLUMNS && isFurniture(kept.slice(-END_COLUMNS))) kept.pop();
  return kept;
}

export function* runsOfPlane(plan, { normal, centre, members }) {
  const line = { point: toPlan(centre), direction: normalize2([normal[2], -normal[0]]) };
  const columnsByKey = new Map();
  yield* inChunks(members.length, SAMPLES_PER_CHUNK, (start, end) =>
    addToColumns(plan, members, line, columnsByKey, start, end),
  );

  const inOrder = [...columnsByKey.values()].sort((a, b) => a.fromM - b.fromM);
  const groups = splitIntoRuns(inOrder, (first, column) => hangs(first) === hangs(column));
  return groups
    .map((columns) => withoutFurniture(plan, line, columns))
    .filter((columns) => columns.length > 0)
    .map((columns) => ({ ...runOf(line, columns), isWholePlane: groups.length === 1, isFolded: isFolded(columns) }));
}
