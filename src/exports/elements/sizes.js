import { midpoint } from "../../geometry/vector3.js";
import { isTaped } from "../../measuring/tapedSizes.js";
import { colourOfNumber } from "../../utils/theme.js";
import { amount } from "../../utils/units.js";

/** A door has a threshold where a window has a sill. */
export function nameOfSize({ kind }, name, { t }) {
  return t(kind === "door" && name === "sillM" ? "elements.threshold" : `elements.sizes.${name}`);
}

/** A size as drawings write it, with a star if it was taped. */
export function sizeText(row, name, format) {
  return format.show("joinery", row[name]) + (isTaped(row, name) ? "*" : "");
}

/** The note that explains the star, if any of these rows has one. */
export function starNotes(rows, { t }) {
  return rows.some(({ scanned }) => Object.keys(scanned).length > 0) ? [t("elements.starNote")] : [];
}

export function tapedRemark(row, name, { t }) {
  const scanned = row.scanned[name];
  return scanned === null ? t("elements.taped") : t("elements.tapedOver", { scanned: amount("joinery", scanned) });
}

/** A table from rows of `[name, sizeM, remark]`. */
export function sizesTable(rows, { t }) {
  const columns = [
    { heading: t("report.quantity") },
    { heading: t("report.value"), quantity: "joinery" },
    { heading: t("elements.remark") },
  ];
  return { columns, rows };
}

/** Shapes for the camera or a model, from `{ name, ends }` of each size, in a colour each. */
export function sizeShapes(row, sizes, format) {
  return sizes.map(({ name, ends, labelPoint = midpoint(...ends) }, index) => ({
    colour: colourOfNumber(index + 1),
    line: ends,
    dots: ends,
    labels: [{ point: labelPoint, text: `${format.t(`elements.short.${name}`)} ${sizeText(row, name, format)}` }],
  }));
}
