// A shape is something drawn over the camera, a model or a picture: `{ colour, line, dots, labels, filled, dashed }`,
// of which only the colour is needed. `line` and `dots` are points in space, and a label is `{ point, text, number }`.
import { distance, meanPoint, midpoint } from "../../geometry/vector3.js";
import { TOOLS } from "../../measuring/tools/tools.js";
import { colourOfNumber } from "../../utils/theme.js";

const LONGEST_PILL_LABEL = 18;

export function itemName(item, { t }) {
  return item.label || t(`measure.tools.${item.tool}`);
}

/** A sign alone would not tell whether cut or fill is the larger. */
function readingText({ name, quantity, value }, { t, show }) {
  if (name !== "cutFill") return show(quantity, value);
  return t(value < 0 ? "models.cutFill.netCut" : "models.cutFill.netFill", { volume: show(quantity, Math.abs(value)) });
}

/** One of an item's readings, the main one unless another is given. "≈" marks what rests on surface that was not seen. */
export function itemValue({ readings, isInferred }, format, reading = readings[0]) {
  return `${isInferred ? "≈ " : ""}${readingText(reading, format)}`;
}

function shortened(text) {
  const characters = [...text];
  return characters.length > LONGEST_PILL_LABEL ? `${characters.slice(0, LONGEST_PILL_LABEL - 1).join("")}…` : text;
}

/** A picture has no list beside it, so there a marker's pill also gives its height. */
function spotText(item, format, withHeight) {
  const name = shortened(itemName(item, format));
  if (!withHeight || !Number.isFinite(item.readings[0].value)) return name;
  return `${name}, ${format.t("plans.height", { height: itemValue(item, format) })}`;
}

function sideLabels(measuredPoints, points, format) {
  return points.slice(1).map((end, index) => ({
    point: midpoint(points[index], end),
    text: format.show("length", distance(measuredPoints[index], measuredPoints[index + 1])),
  }));
}

/** An item drawn at `points`, which tracking may have moved. Its figures are always the saved ones. */
export function itemShape(item, format, points = item.points, { withHeight } = {}) {
  const { tool, number } = item;
  const { outline } = TOOLS[tool];
  const isChain = (tool === "distance" || tool === "pipe") && points.length > 2;
  const isSpot = item.table === "markers" && points.length === 1;
  const text = isSpot ? spotText(item, format, withHeight) : itemValue(item, format);
  const labels = isChain
    ? [{ point: points.at(-1), number, text: `Σ ${text}` }, ...sideLabels(item.points, points, format)]
    : [{ point: item.figure?.labelAt ?? meanPoint(points), number, text }];
  return {
    colour: colourOfNumber(number),
    line: outline?.(points) ?? points,
    filled: Boolean(outline),
    dots: points,
    labels,
    ...item.figure,
  };
}

export function draftShape({ tool, points }, number, format) {
  const labels = tool === "volume" ? [] : sideLabels(points, points, format);
  return { colour: colourOfNumber(number), line: points, dots: points, labels };
}
