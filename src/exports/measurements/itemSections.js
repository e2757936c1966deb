import { distance } from "../../geometry/vector3.js";
import { itemsOf, takeoffOf } from "../../measuring/tools/items.js";
import { amount } from "../../utils/units.js";
import { itemShape } from "./itemShapes.js";
import { pictureSvg } from "./pictureSvg.js";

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
export function itemSections({ measurements, markers }, format) {
  const sections = [
    measurementsSection(measurements, format),
    markersSection(markers, format),
    takeoffSection(markers, format),
  ];
  return sections.filter((section) => section.table.rows.length > 0);
}

/** The shapes of the items that a snapshot shows, where they lay when it was taken. */
export function shapesInSnapshot({ pointsById }, items, format) {
  return items.filter((item) => item.id in pointsById).map((item) => itemShape(item, format, pointsById[item.id]));
}

export function snapshotFigure(snapshot, shapes, jpegBase64) {
  return { svg: pictureSvg(snapshot, shapes, jpegBase64), share: snapshot.width > snapshot.height ? "half" : "third" };
}
