import { midpoint, moveAlong, UP } from "../../geometry/vector3.js";
import { isTaped, OPENING_RULES } from "../../measuring/tapedSizes.js";
import { colours } from "../../utils/theme.js";
import { nameOfSize, sizeShapes, sizesTable, tapedRemark } from "./sizes.js";

export const openingName = ({ kind }, { t }) => t(`elements.kinds.${kind ?? "unknown"}`);

export function remarkOnSize(opening, name, format) {
  if (isTaped(opening, name)) return tapedRemark(opening, name, format);
  return opening[name] === null ? format.t(`elements.unseen.${name}`) : "";
}

export function openingSection(opening, format) {
  const rows = Object.keys(OPENING_RULES).map((name) => [
    nameOfSize(opening, name, format),
    opening[name],
    remarkOnSize(opening, name, format),
  ]);
  const notes = [format.t("elements.openingNote")];
  return { title: openingName(opening, format), table: sizesTable(rows, format), notes };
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
