import { max } from "d3-array";
import { add2 } from "../../../geometry/vector2.js";
import { isAnnotation } from "../drawing.js";
import { trueBoundsOf, widenBounds } from "../layout/bounds.js";
import { boundsOfBox, RIGHT } from "../layout/boxes.js";
import { layOut } from "../layout/layOut.js";
import { textBlockOf, textsIn } from "../layout/textBlock.js";
import { scalesThatFit } from "../scales.js";
import { dimensionEntity, entitiesOf } from "./entities.js";
import { createFile, textOfFile } from "./file.js";

// Geometry is at true size. Text is sized for a plot of the main drawing on A3.
const PLOT_SHEET = { widthPt: 1100, heightPt: 780 };
const GAP_PT = 36;
const TITLE_DROP_PT = 14;
const TITLE_LAYER = { name: "TITLES" };

function withTitle(layout) {
  const { drawing, bounds, metresPerPt } = layout;
  if (!drawing.title) return layout;
  const item = { type: "label", lines: [drawing.title] };
  const block = textBlockOf(item, metresPerPt);
  const centre = [(bounds.min[0] + bounds.max[0]) / 2, bounds.min[1] - TITLE_DROP_PT * metresPerPt];
  const box = { centre, direction: RIGHT, widthM: block.widthM, heightM: block.heightM };
  const widened = boundsOfBox(box);
  widenBounds(widened, [bounds.min, bounds.max]);
  const title = { layer: TITLE_LAYER, item, box, parts: textsIn(box, block) };
  return { ...layout, annotations: [...layout.annotations, title], bounds: widened };
}

function* layoutEntities({ drawing, annotations, bounds }, shift, file) {
  widenBounds(file.bounds, [add2(bounds.min, shift), add2(bounds.max, shift)]);
  function placeOn(layer) {
    if (!file.layers.has(layer.name)) file.layers.set(layer.name, layer);
    return { file, owner: file.modelSpaceHandle, layerName: layer.name, shift };
  }

  const pieces = [];
  for (const layer of drawing.layers) {
    const geometry = layer.items.filter((item) => !isAnnotation(item));
    const isFilled = layer.fill === "solid";
    if (geometry.length > 0) pieces.push(yield* entitiesOf(geometry, { ...placeOn(layer), isFilled }));
  }
  for (const annotation of annotations) {
    const place = { ...placeOn(annotation.layer), isUndashed: annotation.layer.isDashed };
    const isDimension = annotation.item.type === "dimension";
    pieces.push(yield* isDimension ? dimensionEntity(annotation, place) : entitiesOf(annotation.parts, place));
  }
  return pieces.join("");
}

/** Sets drawings side by side under all that the file holds so far, with their y = 0 on one line. */
function* rowEntities(drawings, metresPerPt, file) {
  const layouts = [];
  for (const drawing of drawings) {
    layouts.push(withTitle(yield* layOut(drawing, yield* trueBoundsOf(drawing), metresPerPt)));
  }
  const gapM = GAP_PT * metresPerPt;
  const baseY = file.bounds.min[1] - gapM - max(layouts, ({ bounds }) => bounds.max[1]);
  let leftX = file.bounds.min[0];
  const pieces = [];
  for (const layout of layouts) {
    const shiftX = leftX - layout.bounds.min[0];
    pieces.push(yield* layoutEntities(layout, [shiftX, baseY], file));
    leftX = shiftX + layout.bounds.max[0] + gapM;
  }
  return pieces.join("");
}

/**
 * A job: the text of a DXF at true size, in millimetres or inches. `drawing` keeps its coordinates.
 * Each of `rowsBelow` is a list of further drawings, such as elevations or sections.
 */
export function* writeDxf(drawing, { unitSystem }, rowsBelow = []) {
  const trueBounds = yield* trueBoundsOf(drawing);
  const [{ metresPerPt }] = scalesThatFit([trueBounds], PLOT_SHEET, unitSystem);
  const layout = withTitle(yield* layOut(drawing, trueBounds, metresPerPt));
  const file = createFile(unitSystem, layout);

  const entities = [yield* layoutEntities(layout, [0, 0], file)];
  for (const row of rowsBelow) entities.push(yield* rowEntities(row, metresPerPt, file));
  return yield* textOfFile(file, entities.join(""));
}
