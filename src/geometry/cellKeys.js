// Space cut into cells that go by one number each. Places are counted in cells, and need not be whole.
// A cell in plan is one with a y of 0.
import { cross, range } from "d3-array";

// Keys repeat after this many cells along x or z: 100 m for the finest cells in use. It is odd, and chosen so
// that cells near each other differ in the low bits of their keys too, which can then serve as a hash.
const CELLS_ACROSS = 4663;
// Added before truncating, so that negative places round down too. It is quicker than Math.floor without a JIT.
const FAR_CELLS = 2 ** 20;

/** Keys add up as places do, so the key of a step from cell to cell can be added to that of a cell. */
export function keyOfCell(x, y, z) {
  const column = ((x + FAR_CELLS) | 0) - FAR_CELLS;
  const layer = ((y + FAR_CELLS) | 0) - FAR_CELLS;
  const row = ((z + FAR_CELLS) | 0) - FAR_CELLS;
  return (layer * CELLS_ACROSS + row) * CELLS_ACROSS + column;
}

const stepsWithin = (reach) => range(-reach, reach + 1);

/** What to add to a cell's key to reach itself and each of the 26 cells round it. */
export const NEARBY_CELLS = cross(stepsWithin(1), stepsWithin(1), stepsWithin(1), keyOfCell);

/** The steps `{ x, z, key }` from a cell in plan to itself and to those up to `reach` cells away. */
export function planStepsWithin(reach) {
  return cross(stepsWithin(reach), stepsWithin(reach), (x, z) => ({ x, z, key: keyOfCell(x, 0, z) }));
}
