// An opening from the room, and under that from above. Each view gives its `frame`, `walls` and `sizes`.
import { dimension, label, line, polygon } from "../drawings/drawing.js";
import { openingName } from "./opening.js";
import { sizeText } from "./sizes.js";

// How far the floor and the wall are drawn past the opening, and the room between the two views.
const OVERHANG_M = 0.25;
const VIEW_GAP_M = 0.3;

const levelEnds = (fromM, toM, heightM) => [fromM, toM].map((alongM) => [alongM, heightM]);

/** The floor is drawn only if the sill's height is known. */
function frontView({ widthM, heightM, sillM }, dimensionOf) {
  const [bottomLeft, bottomRight] = levelEnds(0, widthM, sillM ?? 0);
  const [topLeft, topRight] = levelEnds(0, widthM, (sillM ?? 0) + heightM);
  return {
    frame: [polygon([bottomLeft, bottomRight, topRight, topLeft])],
    walls: sillM === null ? [] : [line(levelEnds(-OVERHANG_M, widthM + OVERHANG_M, 0))],
    sizes: [
      dimensionOf("heightM", topRight, bottomRight),
      ...(sillM > 0 ? [dimensionOf("sillM", bottomRight, [widthM, 0])] : []),
    ],
  };
}

/** The room is at the bottom. */
function planView({ widthM, revealM }, dimensionOf, { t }) {
  const frameM = -VIEW_GAP_M;
  const faceM = frameM - (revealM ?? 0);
  const rightM = widthM + OVERHANG_M;
  const jamb = (alongM, wallEndM) => line([[alongM, frameM], ...levelEnds(alongM, wallEndM, faceM)]);
  return {
    frame: revealM === null ? [] : [line(levelEnds(0, widthM, frameM))],
    walls: [jamb(0, -OVERHANG_M), jamb(widthM, rightM)],
    sizes: [
      dimensionOf("widthM", ...levelEnds(widthM, 0, faceM)),
      ...(revealM > 0 ? [dimensionOf("revealM", [rightM, frameM], [rightM, faceM])] : []),
      label([-OVERHANG_M, faceM], t("elements.fromAbove"), { towards: [-1, 0], isSmall: true }),
    ],
  };
}

export function openingDrawing(opening, format) {
  const dimensionOf = (name, start, end) => dimension(start, end, sizeText(opening, name, format));
  const plan = planView(opening, dimensionOf, format);
  const views = opening.heightM === null ? [plan] : [frontView(opening, dimensionOf), plan];
  const itemsOf = (part) => views.flatMap((view) => view[part]);
  return {
    title: openingName(opening, format),
    layers: [
      { name: "OPENING", tone: "blue", stroke: "medium", fill: "tint", items: itemsOf("frame") },
      { name: "WALLS", stroke: "thick", items: itemsOf("walls") },
      { name: "DIMENSIONS", items: itemsOf("sizes") },
    ],
  };
}
