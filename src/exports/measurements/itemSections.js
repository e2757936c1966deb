import { distance } from "../../geometry/vector3.js";
import { itemsOf, takeoffOf } from "../../measuring/tools/items.js";
import { amount } from "../../utils/units.js";
import { itemShape } from "./itemShapes.js";
import { pictureSvg } from "./pictureSvg.js";

// A picture that is over this many times as high as it is wide goes three to a row.
const TALL_PICTURE = 1.3;

/** Everything known of an item, as rows of `[name, amount]`. A chain lists each of its stretches. */
export function itemFacts({ tool, points, readings }, { t }) {
  if (tool === "distance" && points.length > 2) {
    const stretches = points
      .slice(1)
      .map((end, index) => [
        t("measure.stretch", { number: index + 1 }),
        amount("length", distance(points[index], end)),
      ]);
    return [[t("measure.totalDistance"), readings[0]], ...stretches];
  }
  return readings.map((reading) => [t(`measure.readings.${reading.name}`), reading]);
}

/** What a reader should know of an item beside its figures, as sentences. */
export function itemRemarks({ remarks = [], isInferred }, { t }) {
  return [...remarks.map(({ key, values }) => t(key, values)), ...(isInferred ? [t("analysis.remarks.inferred")] : [])];
}

/** As a table, so that the CSV has them too. */
function remarksSection(items, format) {
  const { t } = format;
  const rows = items.map((item) => [item.number, itemRemarks(item, format).join(" ")]).filter(([, text]) => text);
  const columns = [{ heading: t("report.number") }, { heading: t("analysis.remark") }];
  return { title: t("analysis.remarksTitle"), table: { columns, rows } };
}

function measurementsSection(measurements, format) {
  const { t } = format;
  const rows = itemsOf({ measurements, markers: [] }).flatMap((item) =>
    itemFacts(item, format).map((fact) => [item.number, item.label, ...fact]),
  );
  const columns = ["number", "label", "quantity", "value"].map((name) => ({ heading: t(`report.${name}`) }));
  return { title: t("measure.measurements"), table: { columns, rows } };
}

function markersSection(markers, { t }) {
  const columns = [
    { heading: t("report.number") },
    { heading: t("report.label") },
    { heading: t("measure.tools.marker") },
    { heading: t("measure.readings.height"), quantity: "length" },
    { heading: t("measure.readings.pipe"), quantity: "length" },
  ];
  const rows = markers.map(({ number, label, category, heightM, lengthM }) => [
    number,
    label,
    t(`measure.tools.${category}`),
    heightM,
    lengthM,
  ]);
  const notes = markers.some((marker) => marker.heightM === null) ? [t("measure.noHeightNote")] : [];
  return { title: t("measure.markers"), table: { columns, rows }, notes };
}

export function takeoffSection(markers, { t }) {
  const columns = [
    { heading: t("measure.tools.marker") },
    { heading: t("measure.count"), quantity: "count" },
    { heading: t("measure.readings.pipe"), quantity: "length" },
  ];
  const rows = takeoffOf(markers).map(({ category, count, lengthM }) => [
    t(`measure.tools.${category}`),
    count,
    lengthM,
  ]);
  return { title: t("measure.takeoff"), table: { columns, rows } };
}

/** The tables of a capture's measurements and markers. */
export function itemSections({ measurements, markers, rooms = [] }, format) {
  // A plan has a fuller table of its own for every marker but a pipe.
  const unlisted = rooms.length > 0 ? markers.filter((marker) => marker.run) : markers;
  const sections = [
    measurementsSection(measurements, format),
    markersSection(unlisted, format),
    remarksSection(itemsOf({ measurements, markers }), format),
    takeoffSection(markers, format),
  ];
  return sections.filter((section) => section.table.rows.length > 0);
}

/** A model's colour scale in words. One of heights counts from its lowest point, `zeroM`. */
export function describeScale({ name, ramp, from, to, quantity, zeroM = 0 }, { t }) {
  return { title: t(`analysis.scales.${name}`), ramp, quantity, from: from - zeroM, to: to - zeroM };
}

function scaleShape(scale, format) {
  const { title, ramp, quantity, from, to } = describeScale(scale, format);
  return { colourKey: { ramp, texts: [format.show(quantity, from), title, format.show(quantity, to)] } };
}

/** The shapes of the items that a snapshot shows, where they lay when it was taken, and the key to its colours. */
export function shapesInSnapshot({ pointsById, scale }, items, format) {
  const shown = items.filter((item) => item.id in pointsById);
  return [
    ...shown.map((item) => itemShape(item, format, pointsById[item.id], { withHeight: true })),
    ...(scale ? [scaleShape(scale, format)] : []),
  ];
}

export function snapshotFigure(snapshot, shapes, jpegBase64) {
  return {
    svg: pictureSvg(snapshot, shapes, jpegBase64),
    share: snapshot.height > TALL_PICTURE * snapshot.width ? "third" : "half",
  };
}
