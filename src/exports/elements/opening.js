import { midpoint, moveAlong, UP } from "../../geometry/vector3.js";
import { isTaped, OPENING_RULES } from "../../measuring/tapedSizes.js";
import { colours } from "../../utils/theme.js";
import { dimension, label, line, polygon } from "../drawings/drawing.js";
import { sizeShapes, sizeText, tapedRemark } from "./sizes.js";

// How far the floor and the wall are drawn past the opening, and the room between the two views.
const OVERHANG_M = 0.25;
const VIEW_GAP_M = 0.3;

export const openingName = ({ kind }, { t }) => t(`elements.kinds.${kind ?? "unknown"}`);

export function remarkOnSize(opening, name, format) {
  if (isTaped(opening, name)) return tapedRemark(opening, name, format);
  return opening[name] === null ? format.t(`elements.unseen.${name}`) : "";
}

export function openingSection(opening, format) {
  const { t } = format;
  const columns = [
    { heading: t("report.quantity") },
    { heading: t("report.value"), quantity: "joinery" },
    { heading: t("elements.remark") },
  ];
  const rows = Object.keys(OPENING_RULES).map((name) => [
    t(`elements.sizes.${name}`),
    opening[name],
    remarkOnSize(opening, name, format),
  ]);
  return { title: openingName(opening, format), table: { columns, rows }, notes: [t("elements.openingNote")] };
}

export function openingShapes(opening, format) {
  const { corners, normal, sillM, revealM } = opening;
  const [bottomLeft, bottomRight, topRight, topLeft] = corners;
  const sill = midpoint(bottomLeft, bottomRight);
  const jamb = midpoint(bottomRight, midpoint(bottomRight, topRight));
  const sizes = [
    { name: "widthM", ends: [topLeft, topRight] },
    { name: "heightM", ends: [bottomLeft, topLeft] },
    { name: "sillM", ends: [sill, moveAlong(sill, UP, -sillM)] },
    { name: "revealM", ends: [jamb, moveAlong(jamb, normal, -revealM)] },
  ].filter(({ name }) => opening[name] > 0);
  return [
    { colour: colours.white, line: [...corners, bottomLeft], dashed: true },
    ...sizeShapes(opening, sizes, format),
  ];
}

/** Seen from the room, over the floor if the sill's height is known. */
function frontView(opening, dimensionOf) {
  const { widthM, heightM, sillM } = opening;
  if (heightM === null) return {};
  const bottomM = sillM ?? 0;
  const topM = bottomM + heightM;
  return {
    frame: [
      polygon([
        [0, bottomM],
        [widthM, bottomM],
        [widthM, topM],
        [0, topM],
      ]),
    ],
    walls:
      sillM === null
        ? []
        : [
            line([
              [-OVERHANG_M, 0],
              [widthM + OVERHANG_M, 0],
            ]),
          ],
    sizes: [
      dimensionOf("heightM", [widthM, topM], [widthM, bottomM]),
      ...(sillM > 0 ? [dimensionOf("sillM", [widthM, bottomM], [widthM, 0])] : []),
    ],
  };
}

/** Seen from above, under the front view, with the room at the bottom. */
function planView({ widthM, revealM }, dimensionOf, { t }) {
  const faceM = -VIEW_GAP_M - (revealM ?? 0);
  const jamb = (x, outwards) =>
    line([
      [x, -VIEW_GAP_M],
      [x, faceM],
      [x + outwards * OVERHANG_M, faceM],
    ]);
  const rightM = widthM + OVERHANG_M;
  return {
    frame:
      revealM === null
        ? []
        : [
            line([
              [0, -VIEW_GAP_M],
              [widthM, -VIEW_GAP_M],
            ]),
          ],
    walls: [jamb(0, -1), jamb(widthM, 1)],
    sizes: [
      dimensionOf("widthM", [widthM, faceM], [0, faceM]),
      ...(revealM > 0 ? [dimensionOf("revealM", [rightM, -VIEW_GAP_M], [rightM, faceM])] : []),
      label([-OVERHANG_M, faceM], t("elements.fromAbove"), { towards: [-1, 0], isSmall: true }),
    ],
  };
}

export function openingDrawing(opening, format) {
  const dimensionOf = (name, start, end) => dimension(start, end, sizeText(opening, name, format));
  const views = [frontView(opening, dimensionOf), planView(opening, dimensionOf, format)];
  const itemsOf = (part) => views.flatMap((view) => view[part] ?? []);
  return {
    title: openingName(opening, format),
    layers: [
      { name: "OPENING", tone: "blue", stroke: "medium", fill: "tint", items: itemsOf("frame") },
      { name: "WALLS", stroke: "thick", items: itemsOf("walls") },
      { name: "DIMENSIONS", items: itemsOf("sizes") },
    ],
  };
}
