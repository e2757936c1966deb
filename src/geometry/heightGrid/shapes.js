// What is drawn from a height grid: its surface, and its lines of equal height.
import { contours } from "d3-contour";
import { inChunks } from "../../utils/jobs.js";
import { cellAt, cellCountOf, eachCell, xOfColumn, zOfRow } from "./heightGrid.js";

const VERTICES_PER_CHUNK = 10_000;

// On a steep slope a vertex lies up to this many cell widths above or below the centre of its cell.
const ON_SURFACE_CELLS = 1.5;

/** The mesh of a grid that has a height in every cell. Vertex i lies at the centre of cell i. */
export function* meshOfGrid(grid) {
  const { columns, rows, heights } = grid;
  const positions = new Float32Array(3 * cellCountOf(grid));
  const faces = new Uint32Array(6 * (columns - 1) * (rows - 1));
  let at = 0;

  function addFace(a, b, c) {
    faces[at++] = a;
    faces[at++] = b;
    faces[at++] = c;
  }

  yield* eachCell(grid, (near, column, row) => {
    positions[3 * near] = xOfColumn(grid, column);
    positions[3 * near + 1] = heights[near];
    positions[3 * near + 2] = zOfRow(grid, row);
    if (column === columns - 1 || row === rows - 1) return;
    const far = near + columns;
    addFace(near, far, near + 1);
    addFace(near + 1, far, far + 1);
  });
  return { positions, faces, classes: null };
}

/** The rings in plan around the parts of a grid at or above `heightM`, and around their holes. */
export function ringsAbove({ origin, cellM, columns, rows, heights }, heightM) {
  const { coordinates } = contours().size([columns, rows]).contour(heights, heightM);
  const inPlan = (point) => [origin[0] + point[0] * cellM, origin[1] + point[1] * cellM];
  return coordinates.flat().map((ring) => ring.slice(1).map(inPlan));
}

export const ringsAroundMarks = (frame, marks) => ringsAbove({ ...frame, heights: marks }, 0.5);

/** A value for each vertex of a scan: the height in `values` where the vertex lies on the grid `surface`, else NaN. */
export function* valuesAtVertices({ positions }, surface, values) {
  const atVertices = new Float32Array(positions.length / 3).fill(NaN);
  const toleranceM = ON_SURFACE_CELLS * surface.cellM;
  yield* inChunks(atVertices.length, VERTICES_PER_CHUNK, (start, end) => {
    for (let vertex = start; vertex < end; vertex++) {
      const cell = cellAt(surface, positions[3 * vertex], positions[3 * vertex + 2]);
      const offM = positions[3 * vertex + 1] - surface.heights[cell];
      if (offM < toleranceM && offM > -toleranceM) atVertices[vertex] = values.heights[cell];
    }
  });
  return atVertices;
}
