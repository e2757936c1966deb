// A drawing as a page for the web view, which does the zooming. The annotations are laid out for several zooms, and the
// page shows the set that suits: text keeps about its size, and labels that had no room appear on zooming in.
import { add2, subtract2 } from "../../geometry/vector2.js";
import { colours } from "../../utils/theme.js";
import { escapeMarkup } from "../markup.js";
import { idOfItemAt } from "./itemAt.js";
import { sizeOf, trueBoundsOf } from "./layout/bounds.js";
import { layOut } from "./layout/layOut.js";
import { STROKE_WIDTHS_PT } from "./pens.js";
import { annotationsSvg, geometrySvg, svgAround } from "./svg.js";

const NO_NETWORK_POLICY = "default-src 'none'; style-src 'unsafe-inline'; script-src 'unsafe-inline'";
// A screen is read at arm's length, so 8 pt text on paper is 12 pixels here.
const PIXELS_PER_PT = 1.5;
const RIM_PT = 6;
const ZOOMS = [1, 1.7, 3, 5];
const MOST_ZOOM = 8;
const FINGER_REACH_PT = 22 / PIXELS_PER_PT;
const FITTING_ROUNDS = 2;
// However much room the annotations ask for, the drawing itself keeps this share of the view.
const LEAST_SHARE = 0.4;
const LEAST_SIZE_M = 0.1;

const STYLE = `
  html, body, svg { display: block; width: 100%; height: 100%; margin: 0; background: ${colours.white}; --zoom: 1; }
  svg { cursor: pointer; user-select: none; -webkit-user-select: none; -webkit-tap-highlight-color: transparent; }
  ${Object.values(STROKE_WIDTHS_PT)
    .map((width) => `.geometry > [stroke-width="${width}"] { stroke-width: calc(${width}px / var(--zoom)); }`)
    .join("\n")}
`;

const scriptFor = (unitM) => `
  const svg = document.querySelector("svg");
  let zoom = 1;
  visualViewport.addEventListener("resize", () => {
    zoom = ${JSON.stringify(ZOOMS)}.findLast((step) => step <= visualViewport.scale) ?? 1;
    svg.style.setProperty("--zoom", zoom);
    for (const set of svg.querySelectorAll("[data-zoom]")) {
      set.setAttribute("display", Number(set.dataset.zoom) === zoom ? "inline" : "none");
    }
  });
  svg.addEventListener("click", ({ clientX, clientY }) => {
    const { x, y } = new DOMPoint(clientX, clientY).matrixTransform(svg.getScreenCTM().inverse());
    window.ReactNativeWebView.postMessage(JSON.stringify({ point: [x * ${unitM}, -y * ${unitM}], zoom }));
  });
`;

/** The room that annotations take around a drawing depends on its scale, so the two are worked out in turns. */
function* layOutToFit(drawing, trueBounds, { width, height }) {
  const viewPt = [width, height].map((pixels) => Math.max(RIM_PT, pixels / PIXELS_PER_PT - 2 * RIM_PT));
  const trueSizeM = sizeOf(trueBounds);
  function scaleLeaving(aroundPt) {
    const roomPt = viewPt.map((lengthPt, axis) => Math.max(lengthPt - aroundPt[axis], LEAST_SHARE * lengthPt));
    return Math.max(...trueSizeM.map((lengthM, axis) => Math.max(lengthM, LEAST_SIZE_M) / roomPt[axis]));
  }

  let layout = yield* layOut(drawing, trueBounds, scaleLeaving([0, 0]));
  for (let round = 0; round < FITTING_ROUNDS; round++) {
    const { bounds, metresPerPt } = layout;
    const aroundPt = subtract2(sizeOf(bounds), trueSizeM).map((lengthM) => lengthM / metresPerPt);
    layout = yield* layOut(drawing, trueBounds, scaleLeaving(aroundPt));
  }
  return layout;
}

function* zoomableSvg(layouts) {
  const [{ bounds, metresPerPt }] = layouts;
  const content = [yield* geometrySvg(layouts[0])];
  for (const [index, layout] of layouts.entries()) {
    const annotations = yield* annotationsSvg(layout, metresPerPt);
    content.push(`<g data-zoom="${ZOOMS[index]}" display="${index === 0 ? "inline" : "none"}">${annotations}</g>`);
  }
  const rim = [RIM_PT * metresPerPt, RIM_PT * metresPerPt];
  return svgAround(content.join(""), { min: subtract2(bounds.min, rim), max: add2(bounds.max, rim) }, metresPerPt);
}

/** A job: the `html` that fits a drawing into a view, and `tapOf(message)`, which reads its taps as `{ point, id }`. */
export function* drawingPage(drawing, viewSize) {
  const trueBounds = yield* trueBoundsOf(drawing);
  const fitted = yield* layOutToFit(drawing, trueBounds, viewSize);
  const layouts = [fitted];
  for (const zoom of ZOOMS.slice(1)) layouts.push(yield* layOut(drawing, trueBounds, fitted.metresPerPt / zoom));

  const html = [
    `<!DOCTYPE html><html><head><meta charset="utf-8">`,
    `<meta http-equiv="Content-Security-Policy" content="${NO_NETWORK_POLICY}">`,
    `<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=${MOST_ZOOM}">`,
    `<title>${escapeMarkup(drawing.title ?? "")}</title><style>${STYLE}</style></head><body>`,
    yield* zoomableSvg(layouts),
    `<script>${scriptFor(fitted.metresPerPt)}</script></body></html>`,
  ].join("");

  function tapOf(message) {
    const { point, zoom } = JSON.parse(message);
    const layout = layouts[ZOOMS.indexOf(zoom)];
    return { point, id: idOfItemAt(layout, point, FINGER_REACH_PT * layout.metresPerPt) };
  }
  return { html, tapOf };
}
