import { colours } from "../../utils/theme.js";
import { sizeShapes, sizesTable } from "./sizes.js";

export const BOX_SIZES = ["widthM", "depthM", "heightM"];

// One line along all twelve edges, through the four corners on the floor and the four over them.
const EDGE_WALK = [0, 1, 2, 3, 0, 4, 5, 1, 5, 6, 2, 6, 7, 3, 7, 4];

export function boxSection(box, format) {
  const { t } = format;
  const rows = BOX_SIZES.map((name) => [
    t(`elements.sizes.${name}`),
    box[name],
    box.unseen.includes(name) ? t("furniture.sideUnseen") : "",
  ]);
  return { title: t("furniture.outerSizes"), table: sizesTable(rows, format) };
}

export function boxShapes(box, format) {
  const { corners } = box;
  const sizes = [
    { name: "widthM", ends: [corners[0], corners[1]] },
    { name: "depthM", ends: [corners[5], corners[6]] },
    { name: "heightM", ends: [corners[3], corners[7]] },
  ];
  const edges = { colour: colours.ink.faint, line: EDGE_WALK.map((index) => corners[index]) };
  return [edges, ...sizeShapes(box, sizes, format)];
}
