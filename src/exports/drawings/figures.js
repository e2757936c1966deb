import { paperFor } from "../report/paper.js";
import { trueBoundsOf } from "./layout/bounds.js";
import { layOut } from "./layout/layOut.js";
import { SCALE_BAR_HEIGHT_PT, scaleBarSvg } from "./scaleBar.js";
import { fitsWithin, scalesThatFit } from "./scales.js";
import { annotationsSvg, geometrySvg, svgAround } from "./svg.js";

// The report's style leaves this beside a figure that shares its row.
const GUTTER_PT = 6;
// A drawing this high still fits on the first page, under the report's headings.
const HEADINGS_PT = 235;
const RIM_PT = 2;

function sheetFor(share, unitSystem) {
  const { widthPt, heightPt, marginPt } = paperFor(unitSystem);
  const rowPt = widthPt - 2 * marginPt;
  const figurePt = { whole: rowPt, half: rowPt / 2 - GUTTER_PT, third: rowPt / 3 - GUTTER_PT }[share];
  return { widthPt: figurePt - 2 * RIM_PT, heightPt: heightPt - 2 * marginPt - HEADINGS_PT };
}

function* layOutAtLargestScale(drawings, sheet, unitSystem) {
  const trueBounds = [];
  for (const drawing of drawings) trueBounds.push(yield* trueBoundsOf(drawing));

  const scales = scalesThatFit(trueBounds, sheet, unitSystem);
  for (const scale of scales) {
    const layouts = [];
    for (const [index, drawing] of drawings.entries()) {
      layouts.push(yield* layOut(drawing, trueBounds[index], scale.metresPerPt));
    }
    const allFit = layouts.every(({ bounds }) => fitsWithin(bounds, scale.metresPerPt, sheet));
    if (allFit || scale === scales.at(-1)) return { scale, layouts };
  }
}

// Printers differ in how large they make a CSS point. So the SVG spans its figure, whose width on paper is known.
function* figureSvg(layout, scale, sheet, format) {
  const { bounds, metresPerPt } = layout;
  const middleM = (bounds.min[0] + bounds.max[0]) / 2;
  const halfWidthM = (sheet.widthPt / 2 + RIM_PT) * metresPerPt;
  const min = [middleM - halfWidthM, bounds.min[1] - SCALE_BAR_HEIGHT_PT * metresPerPt];
  const max = [middleM + halfWidthM, bounds.max[1] + RIM_PT * metresPerPt];
  const content = [yield* geometrySvg(layout), yield* annotationsSvg(layout), yield* scaleBarSvg(min, scale, format)];
  return svgAround(content.join(""), { min, max }, metresPerPt);
}

/**
 * A job: a report's figure for each drawing, all at the largest standard scale that fits the paper, with a scale bar.
 * A drawing's title is its caption. `share` is "whole", "half" or "third" of the page's width.
 */
export function* drawingFigures(drawings, format, share = "whole") {
  const sheet = sheetFor(share, format.unitSystem);
  const { scale, layouts } = yield* layOutAtLargestScale(drawings, sheet, format.unitSystem);
  const figures = [];
  for (const layout of layouts) {
    figures.push({ svg: yield* figureSvg(layout, scale, sheet, format), caption: layout.drawing.title, share });
  }
  return figures;
}
