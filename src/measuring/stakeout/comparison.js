// A span is a distance that can be taped: `{ name, kind, numbers, designedM, markedM, tapedM }`. It is named after its
// ends, "1–2" or "1–A", and `numbers` are those of its targets. The last two are null until there is such a value.
import { pairs, range } from "d3-array";
import { edgesOf } from "../../geometry/polygon.js";
import { distance2 } from "../../geometry/vector2.js";
import { isOnTarget } from "./guidance.js";
import { isMarked } from "./layouts.js";
import { offsetFrom } from "./referenceLines.js";

// The longest span is a diagonal of the largest outline.
export const TAPE_RULE = { quantity: "length", above: 0, most: 1200, whenEmpty: null };

const spanBetween = (kind) => (ends) => ({
  name: ends.map((target) => target.number).join("–"),
  kind,
  numbers: ends.map((target) => target.number),
  designedM: distance2(...ends.map((target) => target.designPos)),
  markedM: ends.every(isMarked) ? distance2(...ends.map((target) => target.markedPos)) : null,
});

/** Each corner and the one across from it. */
function diagonalsOf(corners) {
  if (corners.length < 4) return [];
  const half = Math.floor(corners.length / 2);
  const count = corners.length % 2 === 0 ? half : corners.length;
  return range(count).map((index) => [corners[index], corners[(index + half) % corners.length]]);
}

function spansWithin({ targets, isClosed }) {
  if (isClosed) {
    return [...edgesOf(targets).map(spanBetween("side")), ...diagonalsOf(targets).map(spanBetween("diagonal"))];
  }
  const bays = pairs(targets).map(spanBetween("bay"));
  return bays.length > 1 ? [...bays, spanBetween("overall")([targets[0], targets.at(-1)])] : bays;
}

// A layout that has drifted as a whole keeps its sides and diagonals. Only a tape to the real lines shows that.
function spansToLines(target, lines) {
  const spans = lines.map((line) => ({
    name: `${target.number}–${line.name}`,
    kind: "offset",
    numbers: [target.number],
    designedM: Math.abs(offsetFrom(line, target.designPos)),
    markedM: isMarked(target) ? Math.abs(offsetFrom(line, target.markedPos)) : null,
  }));
  return spans.filter((span) => !isOnTarget(span.designedM));
}

export function spansOf(layout, lines) {
  const spans = [...spansWithin(layout), ...spansToLines(layout.targets[0], lines)];
  return spans.map((span) => ({ ...span, tapedM: layout.tapedM[span.name] ?? null }));
}

export const hasDrifted = ({ driftM }) => driftM !== null && !isOnTarget(driftM);

/** The marks that may be wrong however small their error: drift was found after them, or was never looked for. */
export function doubtfulMarksOf({ targets }) {
  const marks = targets.filter(isMarked);
  return {
    drifted: marks.filter(hasDrifted),
    unchecked: marks.filter((mark) => mark.driftM === null),
  };
}
