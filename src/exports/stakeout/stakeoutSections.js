import { toPlan } from "../../geometry/vector2.js";
import { accuracyOf, warningsFor } from "../../measuring/stakeout/accuracy.js";
import { doubtfulMarksOf, spansOf } from "../../measuring/stakeout/comparison.js";
import { ON_TARGET_M } from "../../measuring/stakeout/guidance.js";
import { layoutsOf } from "../../measuring/stakeout/layouts.js";
import { angleOfLinesDeg, offsetFrom, pinGapOf } from "../../measuring/stakeout/referenceLines.js";
import { amount } from "../../utils/units.js";
import { factsTable } from "../table.js";
import { controlPointName, layoutName, progressOf, spanName } from "./names.js";

export const differenceFromDesign = ({ designedM }, lengthM) => (lengthM === null ? null : lengthM - designedM);

/** Why a layout's pegs may be wrong although its table looks right. */
export function doubtsAbout(record, layout, { t }) {
  const marksInDoubt = Object.entries(doubtfulMarksOf(layout)).filter(([, marks]) => marks.length > 0);
  return [
    ...marksInDoubt.map(([doubt, marks]) =>
      t(`stakeout.warnings.${doubt}`, {
        numbers: marks.map((mark) => mark.number).join(", "),
        limit: amount("joinery", ON_TARGET_M),
      }),
    ),
    ...warningsFor(record, layout.points).map(({ key, values }) => t(key, values)),
  ];
}

/** Columns from their quantities by name. A column of text has null. */
function columnsOf(quantities, { t }) {
  return Object.entries(quantities).map(([name, quantity]) => ({ heading: t(`stakeout.columns.${name}`), quantity }));
}

const offsetsOf = (lines, place) => lines.map((line) => Math.abs(offsetFrom(line, place)));

function pointsSection(record, layout, format) {
  const quantities = { point: null, fromA: "length", fromB: "length", error: "joinery", driftAfter: "joinery" };
  const rows = layout.targets.map(({ number, designPos, errorM, driftM }) => [
    number,
    ...offsetsOf(record.referenceLines, designPos),
    errorM,
    driftM,
  ]);
  return {
    title: format.t("stakeout.report.points", { name: layoutName(layout, format) }),
    table: { columns: columnsOf(quantities, format), rows },
    notes: [`${progressOf(layout.targets, format)}.`, ...doubtsAbout(record, layout, format)],
  };
}

function comparisonSection(record, layout, format) {
  const quantities = {
    span: null,
    designed: "length",
    marked: "length",
    markedOff: "joinery",
    taped: "length",
    tapedOff: "joinery",
  };
  const rows = spansOf(layout, record.referenceLines).map((span) => [
    spanName(span, format),
    span.designedM,
    ...[span.markedM, span.tapedM].flatMap((lengthM) => [lengthM, differenceFromDesign(span, lengthM)]),
  ]);
  return {
    title: format.t("stakeout.report.comparison", { name: layoutName(layout, format) }),
    table: { columns: columnsOf(quantities, format), rows },
    notes: [format.t("stakeout.comparison.sharedDrift")],
  };
}

export function accuracySection(record, format) {
  const { t } = format;
  const { pinRmsM, driftM, estimateM } = accuracyOf(record);
  const facts = [
    [t("stakeout.accuracy.angle"), amount("angle", angleOfLinesDeg(record.referenceLines))],
    [t("stakeout.accuracy.pinRms"), amount("joinery", pinRmsM)],
    [t("stakeout.accuracy.drift"), driftM === null ? t("stakeout.accuracy.notChecked") : amount("joinery", driftM)],
    [t(`stakeout.accuracy.${driftM === null ? "estimateWithoutDrift" : "estimate"}`), amount("joinery", estimateM)],
  ];
  return { title: t("stakeout.accuracy.title"), table: factsTable(facts, format) };
}

function linesSection({ referenceLines }, format) {
  const columns = columnsOf({ line: null, pinGap: "length", samples: "count", rms: "joinery" }, format);
  const rows = referenceLines.map((line) => [line.name, pinGapOf(line), line.sampleCount, line.rmsM]);
  return { title: format.t("stakeout.report.lines"), table: { columns, rows } };
}

function controlSection({ referenceLines, controlPoints }, format) {
  const columns = columnsOf({ point: null, fromA: "length", fromB: "length", deviation: "joinery" }, format);
  const rows = controlPoints.map((point) => [
    controlPointName(point, format),
    ...offsetsOf(referenceLines, toPlan(point.position)),
    point.lastDeviationM,
  ]);
  return { title: format.t("stakeout.control.title"), table: { columns, rows } };
}

/** The tables of a stake-out whose lines are pinned. */
export function stakeoutSections(record, format) {
  const sections = [
    ...layoutsOf(record).flatMap((layout) => [
      pointsSection(record, layout, format),
      comparisonSection(record, layout, format),
    ]),
    accuracySection(record, format),
    linesSection(record, format),
    controlSection(record, format),
  ];
  return sections.filter((section) => section.table.rows.length > 0);
}
