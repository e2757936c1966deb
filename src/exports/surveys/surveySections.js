import { subtract } from "../../geometry/vector3.js";
import { amount } from "../../utils/units.js";
import { drawingFigures } from "../drawings/figures.js";
import { factsTable } from "../table.js";
import { namedPlanes } from "./planeNames.js";
import { surveyDrawing } from "./surveyDrawing.js";

const PLANE_COLUMNS = {
  lengthM: "length",
  widthM: "length",
  heightM: "length",
  levelM: "length",
  slopeDeg: "angle",
  areaM2: "area",
};

/** The sizes that one plane has, each as `{ nameKey, quantity, value }`. */
export function planeFacts(plane) {
  return Object.entries(PLANE_COLUMNS)
    .map(([size, quantity]) => ({ nameKey: `models.planeSizes.${size}`, quantity, value: plane[size] }))
    .filter(({ value }) => value !== null);
}

function planesSection(planes, format) {
  const { t } = format;
  const sizes = Object.keys(PLANE_COLUMNS);
  const columns = sizes.map((size) => ({ heading: t(`models.planeSizes.${size}`), quantity: PLANE_COLUMNS[size] }));
  const rows = planes.map((plane) => [plane.name, ...sizes.map((size) => plane[size])]);
  return {
    title: t("models.looks.planes"),
    table: { columns: [{ heading: t("common.name") }, ...columns], rows },
    notes: [...new Set(planes.map(({ kind }) => t(`models.planeNotes.${kind}`)))],
  };
}

function clipNote({ box }, { t, show }) {
  const [width, height, depth] = subtract(box.max, box.min).map((sideM) => show("length", sideM));
  return t("models.clip.note", { width, depth, height });
}

function scanSection({ heightM, contours }, { removals, clipBoxes }, format) {
  const { t } = format;
  const hasContours = contours?.lines.length > 0;
  const lengths = { heightM, ...(hasContours && { reliefM: contours.reliefM, intervalM: contours.intervalM }) };
  const rows = Object.entries(lengths).map(([name, value]) => [t(`models.facts.${name}`), amount("length", value)]);
  const notes = [
    ...(hasContours ? [t("models.datumNote")] : []),
    ...(removals.length > 0 ? [t("models.remove.note", { count: removals.length })] : []),
    ...clipBoxes.map((clip) => clipNote(clip, format)),
  ];
  return { title: t("models.scan"), table: factsTable(rows, format), notes };
}

/** A job: the report's sections on a terrain or site scan itself. */
export function* surveySections(survey, record, format) {
  const drawing = surveyDrawing(survey, record, format);
  return [
    ...(drawing ? [{ title: format.t("models.plan"), figures: yield* drawingFigures([drawing], format) }] : []),
    scanSection(survey, record, format),
    ...(survey.planes.length > 0 ? [planesSection(namedPlanes(survey.planes, format), format)] : []),
  ];
}
