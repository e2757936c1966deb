import { max, min } from "d3-array";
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
const FIGURES_IN_ROW = { whole: 1, half: 2, third: 3 };

function sheetFor(share, unitSystem) {
  const { widthPt, heightPt, marginPt } = paperFor(unitSystem);
  const rowPt = widthPt - 2 * marginPt;
  if (share === "whole") return { widthPt: rowPt - 2 * RIM_PT, heightPt: heightPt - 2 * marginPt - HEADINGS_PT };
  const sidePt = rowPt / FIGURES_IN_ROW[share] - GUTTER_PT - 2 * RIM_PT;
  return { widthPt: sidePt, heightPt: sidePt };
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
function* figureSvg(layout, { scale, sheet, row, hasBar }, format) {
  const { bounds, metresPerPt } = layout;
  const middleM = (bounds.min[0] + bounds.max[0]) / 2;
  const halfWidthM = (sheet.widthPt / 2 + RIM_PT) * metresPerPt;
  const bottomM = min(row, (each) => each.bounds.min[1]) - (hasBar ? SCALE_BAR_HEIGHT_PT : RIM_PT) * metresPerPt;
  const topM = max(row, (each) => each.bounds.max[1]) + RIM_PT * metresPerPt;
  const shown = { min: [middleM - halfWidthM, bottomM], max: [middleM + halfWidthM, topM] };

  const content = [yield* geometrySvg(layout), yield* annotationsSvg(layout)];
  if (hasBar) content.push(yield* scaleBarSvg(shown.min, scale, format));
  return svgAround(content.join(""), shown, metresPerPt);
}

/** The layouts that share a row with the one at `index`, if they can all have their y = 0 on one line. */
function levelRowOf(layouts, index, share, sheet) {
  const first = index - (index % FIGURES_IN_ROW[share]);
  const row = layouts.slice(first, first + FIGURES_IN_ROW[share]);
  const heightM = max(row, ({ bounds }) => bounds.max[1]) - min(row, ({ bounds }) => bounds.min[1]);
  return heightM <= sheet.heightPt * row[0].metresPerPt ? row : [layouts[index]];
}

/**
 * A job: a report's figure for each drawing, all at the largest standard scale that fits the paper. A drawing's title
 * is its caption. `share` is "whole", "half" or "third" of the page's width. Figures that stand side by side have
 * the scale in their captions, and one scale bar under the last.
 */
export function* drawingFigures(drawings, format, share = "whole") {
  const sheet = sheetFor(share, format.unitSystem);
  const { scale, layouts } = yield* layOutAtLargestScale(drawings, sheet, format.unitSystem);
  const figures = [];
  for (const [index, layout] of layouts.entries()) {
    const hasBar = share === "whole" || layout === layouts.at(-1);
    const row = levelRowOf(layouts, index, share, sheet);
    const caption = [layout.drawing.title, !hasBar && scale.name].filter(Boolean).join(" · ");
    figures.push({ svg: yield* figureSvg(layout, { scale, sheet, row, hasBar }, format), caption, share });
  }
  return figures;
}
