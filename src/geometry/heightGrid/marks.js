// Marks are a Uint8Array with a 0 or a 1 for each cell of a frame.
import { ascending, range } from "d3-array";
import { inChunks } from "../../utils/jobs.js";
import { clamp } from "../../utils/limits.js";
import { edgesOf } from "../polygon.js";
import { cellAt, cellCountOf, eachCell, zOfRow } from "./heightGrid.js";

const STEPS_PER_CHUNK = 6000;

export function* markCells(frame, isMarked) {
  const marks = new Uint8Array(cellCountOf(frame));
  yield* inChunks(marks.length, STEPS_PER_CHUNK, (start, end) => {
    for (let cell = start; cell < end; cell++) if (isMarked(cell)) marks[cell] = 1;
  });
  return marks;
}

/** A 1 for each cell of a frame whose centre lies inside a shape: a list of rings, which may be holes. */
export function* cellsInside(frame, shape) {
  const { origin, cellM, columns, rows } = frame;
  const isInside = new Uint8Array(cellCountOf(frame));
  const edges = shape.flatMap(edgesOf);
  for (let row = 0; row < rows; row++) {
    const z = zOfRow(frame, row);
    const crossings = edges
      .filter((edge) => edge[0][1] > z !== edge[1][1] > z)
      .map(([a, b]) => a[0] + ((b[0] - a[0]) * (z - a[1])) / (b[1] - a[1]))
      .map((x) => row * columns + clamp(Math.round((x - origin[0]) / cellM), 0, columns))
      .sort(ascending);
    for (let index = 0; index < crossings.length; index += 2) isInside.fill(1, crossings[index], crossings[index + 1]);
    yield row / rows;
  }
  return isInside;
}

/** A copy in which every cell within `steps` of a marked one is marked too. */
export function* widenMarks({ columns }, marks, steps) {
  const widened = marks.slice();
  yield* inChunks(marks.length, STEPS_PER_CHUNK, (start, end) => {
    for (let cell = start; cell < end; cell++) {
      if (!marks[cell]) continue;
      const isWithinMarks = marks[cell - 1] && marks[cell + 1] && marks[cell - columns] && marks[cell + columns];
      if (isWithinMarks) continue;
      const toLeft = Math.min(steps, cell % columns);
      const toRight = Math.min(steps, columns - 1 - (cell % columns));
      for (let middle = cell + steps * columns; middle >= Math.max(0, cell - steps * columns); middle -= columns) {
        widened.fill(1, middle - toLeft, middle + toRight + 1);
      }
    }
  });
  return widened;
}

/** A 1 for each cell that one of the `positions` lies over or under, no higher than `mostHeightM`. */
export function* cellsUnder(frame, positions, mostHeightM = Infinity) {
  const isUnder = new Uint8Array(cellCountOf(frame));
  yield* inChunks(positions.length / 3, STEPS_PER_CHUNK, (start, end) => {
    for (let at = 3 * start; at < 3 * end; at += 3) {
      const cell = cellAt(frame, positions[at], positions[at + 2]);
      if (cell >= 0 && positions[at + 1] <= mostHeightM) isUnder[cell] = 1;
    }
  });
  return isUnder;
}

/** A 1 for each cell that has marked cells on both sides of it, along its row or along its column. */
export function* cellsBetween(frame, marks) {
  const spansOf = (count) => range(count).map(() => ({ first: Infinity, last: -1 }));
  const [inRow, inColumn] = [spansOf(frame.rows), spansOf(frame.columns)];
  yield* eachCell(frame, (cell, column, row) => {
    if (!marks[cell]) return;
    inRow[row] = { first: Math.min(inRow[row].first, cell), last: cell };
    inColumn[column] = { first: Math.min(inColumn[column].first, cell), last: cell };
  });
  const isIn = ({ first, last }, cell) => cell >= first && cell <= last;
  const { columns } = frame;
  return yield* markCells(
    frame,
    (cell) => isIn(inRow[Math.floor(cell / columns)], cell) || isIn(inColumn[cell % columns], cell),
  );
}
