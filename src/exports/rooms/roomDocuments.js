import { group } from "d3-array";
import { planOf } from "../../measuring/plans/plan.js";
import { runJob } from "../../utils/jobs.js";
import { writeDxf } from "../drawings/dxf/writeDxf.js";
import { drawingFigures } from "../drawings/figures.js";
import { isSloped } from "./ceilingLayers.js";
import { elevationOf, facesOf } from "./elevation.js";
import { ceilingPlan, planForCad, planForPaper } from "./planDrawings.js";
import { ceilingsTable, fixturesTable, roomsTable, scheduleTable, soffitEdgesTable, wallsTable } from "./roomTables.js";

// A longer wall would come out too small beside another.
const LONGEST_HALF_PAGE_WALL_M = 7;

function* elevationsOf(plan, faces, format) {
  const elevations = [];
  for (const face of faces) {
    elevations.push(elevationOf(plan, face, format));
    yield;
  }
  return elevations;
}

function* elevationFigures(plan, format) {
  const shareOf = ({ room }) =>
    room.walls.some(({ sizes }) => sizes.lengthM > LONGEST_HALF_PAGE_WALL_M) ? "whole" : "half";
  const figures = [];
  for (const [share, faces] of group(facesOf(plan.rooms), shareOf)) {
    figures.push(...(yield* drawingFigures(yield* elevationsOf(plan, faces, format), format, share)));
  }
  return figures;
}

function* figuresOf(plan, format) {
  const ofStoreys = (draw) => plan.storeys.map((storey) => draw(plan, storey, format));
  const hasShapedCeiling = plan.rooms.some(({ ceilings }) => ceilings.length > 1 || isSloped(ceilings[0]));
  return {
    floorPlan: yield* drawingFigures(ofStoreys(planForPaper), format),
    ceiling: hasShapedCeiling ? yield* drawingFigures(ofStoreys(ceilingPlan), format) : [],
    elevations: yield* elevationFigures(plan, format),
  };
}

/** A job. */
export function* sectionsOfRooms(record, format, { withPictures }) {
  const { t } = format;
  const plan = yield* planOf(record);
  const figures = withPictures ? yield* figuresOf(plan, format) : {};
  const unitNotes = format.unitSystem === "metric" ? [t("plans.notes.millimetres")] : [];
  const contents = [
    { name: "floorPlan", notes: [t("plans.notes.plan"), t("plans.notes.signs")] },
    { name: "rooms", tableOf: roomsTable },
    { name: "schedule", tableOf: scheduleTable, notes: [t("plans.notes.schedule")] },
    { name: "ceiling", tableOf: ceilingsTable },
    { name: "soffitEdges", tableOf: soffitEdgesTable },
    { name: "elevations", notes: [[t("plans.notes.elevations"), ...unitNotes].join(" ")] },
    { name: "walls", tableOf: wallsTable },
    { name: "fixtures", tableOf: fixturesTable },
  ];

  const sections = [];
  for (const { name, tableOf, notes } of contents) {
    yield;
    sections.push({
      title: t(`plans.sections.${name}`),
      figures: figures[name],
      table: tableOf?.(plan, format),
      notes,
    });
  }
  return sections.filter((section) => section.table?.rows.length > 0 || section.figures?.length > 0);
}

/** A room capture's part of the report and the CSV. */
export const roomSections = (_app, record, format, options) => runJob(sectionsOfRooms(record, format, options));

/** A job: the lowest storey's plan, with any others and a row of elevations for each room below it. */
export function* roomDxf(record, format) {
  const plan = yield* planOf(record);
  const [lowest, ...upper] = plan.storeys.map((storey) => planForCad(plan, storey, format));
  const rows = upper.map((drawing) => [drawing]);
  for (const room of plan.rooms) rows.push(yield* elevationsOf(plan, facesOf([room]), format));
  return yield* writeDxf(lowest, format, rows);
}

export function roomFiles({ rooms }) {
  const dxf = { extension: "dxf", write: (_app, record, format, run) => run(roomDxf(record, format)) };
  return rooms.length > 0 ? { dxf } : {};
}
