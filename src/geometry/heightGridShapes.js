// What is drawn from a height grid: its surface, and its lines of equal height.
import { contours } from "d3-contour";
import { cellCountOf, eachCell, xOfColumn, zOfRow } from "./heightGrid.js";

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

/** The parts of a grid at or above `heightM`, in plan. Each is a list of rings: its outline, and then its holes. */
export function shapesAbove({ origin, cellM, columns, rows, heights }, heightM) {
  const { coordinates } = contours().size([columns, rows]).contour(heights, heightM);
  const inPlan = (point) => [origin[0] + point[0] * cellM, origin[1] + point[1] * cellM];
  return coordinates.map((rings) => rings.map((ring) => ring.slice(1).map(inPlan)));
}
