import { drawingFigures } from "../../exports/drawings/figures.js";
import { progressOf } from "../../exports/stakeout/names.js";
import { drawingOfRecord } from "../../exports/stakeout/siteDrawing.js";
import { asMarkedShapes, referenceShapes } from "../../exports/stakeout/siteShapes.js";
import { stakeoutSections } from "../../exports/stakeout/stakeoutSections.js";
import { layoutsOf } from "../../measuring/stakeout/layouts.js";
import { arePinned } from "../../measuring/stakeout/referenceLines.js";
import { runJob } from "../../utils/jobs.js";
import { dxfFile } from "../exporting/dxfFile.js";

function summary({ referenceLines, stakeTargets }, format) {
  if (stakeTargets.length > 0) return progressOf(stakeTargets, format);
  return format.t(arePinned(referenceLines) ? "stakeout.noLayoutYet" : "stakeout.notPinnedYet");
}

async function sections(app, record, format) {
  if (!arePinned(record.referenceLines)) return [];
  const figures = await runJob(drawingFigures([drawingOfRecord(record, format)], format));
  const plan = { title: format.t("stakeout.report.plan"), figures, notes: [format.t("stakeout.report.key")] };
  return [plan, ...stakeoutSections(record, format)];
}

export const stakeout = {
  type: "stakeout",
  screenFor: (record) => (arePinned(record.referenceLines) ? "Stakeout" : "StakeoutSetup"),
  summary,
  sections,
  snapshotShapes: (record, format) => [
    ...referenceShapes(record, format),
    ...layoutsOf(record).flatMap(asMarkedShapes),
  ],
  files: (record) => (arePinned(record.referenceLines) ? { dxf: dxfFile(drawingOfRecord) } : {}),
};
