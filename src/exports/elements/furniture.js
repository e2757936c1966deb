import { add, midpoint, scale, subtract } from "../../geometry/vector3.js";
import { colours } from "../../utils/theme.js";
import { sizeShapes, sizesTable } from "./sizes.js";

export const BOX_SIZES = ["widthM", "depthM", "heightM"];

// One line along all twelve edges, through the four corners on the floor and the four over them.
const EDGE_WALK = [0, 1, 2, 3, 0, 4, 5, 1, 5, 6, 2, 6, 7, 3, 7, 4];
// A wide box fills the screen, so a label at its very side would be cut off.
const LABEL_INSET_SHARE = 0.14;

export function boxSection(box, format) {
  const { t } = format;
  const rows = BOX_SIZES.map((name) => [
    t(`elements.sizes.${name}`),
    box[name],
    box.unseen.includes(name) ? t("furniture.sideUnseen") : "",
  ]);
  return { title: t("furniture.outerSizes"), table: sizesTable(rows, format) };
}

/** The sizes lie on the front and the left side, clear of the viewer's buttons. */
export function boxShapes(box, format) {
  const { corners } = box;
  const inset = scale(subtract(corners[1], corners[0]), LABEL_INSET_SHARE);
  const onLeftSide = (name, ...ends) => ({ name, ends, labelPoint: add(midpoint(...ends), inset) });
  const sizes = [
    { name: "widthM", ends: [corners[0], corners[1]] },
    onLeftSide("depthM", corners[4], corners[7]),
    onLeftSide("heightM", corners[0], corners[4]),
  ];
  const edges = { colour: colours.ink.faint, line: EDGE_WALK.map((index) => corners[index]) };
  return [edges, ...sizeShapes(box, sizes, format)];
}
