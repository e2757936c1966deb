import { writeDxf } from "../../exports/drawings/dxf/writeDxf.js";
import { drawingFigures } from "../../exports/drawings/figures.js";
import { excavationSections } from "../../exports/excavation/excavationSections.js";
import { planDrawing } from "../../exports/excavation/planDrawing.js";
import { sectionDrawing, sectionKey } from "../../exports/excavation/sectionDrawing.js";
import { hasFigures } from "../../measuring/excavation/figures.js";
import { runJob } from "../../utils/jobs.js";
import { excavationOf } from "../excavation/edits.js";
import { loadPlanAndSection } from "../excavation/views.js";
import { failureSection } from "../exporting/failureSection.js";

/** The key of the amount that Materials starts from. */
export const LOOSE_VOLUME = "looseVolume";

function summary(record, format) {
  const excavation = excavationOf(record);
  if (!excavation) return format.t("stakeout.noLayoutYet");
  if (!hasFigures(excavation)) return format.t("excavation.noSizesYet");
  return `${format.show("volume", excavation.cutM3)} · ${format.t("excavation.loads", { count: excavation.truckloads })}`;
}

async function drawingsOf(app, excavation, format) {
  const drawn = await loadPlanAndSection(app, excavation);
  return [planDrawing(excavation, drawn, format), sectionDrawing(excavation, drawn, format)];
}

async function drawingSections(app, excavation, format) {
  const { t } = format;
  async function sectionOf({ title, layers }, key) {
    return { title, figures: await runJob(drawingFigures([{ layers }], format)), notes: [key] };
  }
  try {
    const [plan, section] = await drawingsOf(app, excavation, format);
    return [await sectionOf(plan, t("excavation.plan.key")), await sectionOf(section, sectionKey(excavation, format))];
  } catch (error) {
    return [failureSection(error, format)];
  }
}

async function sections(app, record, format, { withPictures }) {
  const excavation = excavationOf(record);
  if (!hasFigures(excavation)) return [];
  const drawings = withPictures ? await drawingSections(app, excavation, format) : [];
  return [...excavationSections(excavation, format), ...drawings];
}

const dxf = {
  extension: "dxf",
  async write(app, record, format, run) {
    const [plan, section] = await drawingsOf(app, excavationOf(record), format);
    return run(writeDxf(plan, format, [[section]]));
  },
};

function amounts(record, { t }) {
  if (!hasFigures(excavationOf(record))) return [];
  const { looseM3, truckCapacityM3, basis, scannedShare } = excavationOf(record);
  const loose = {
    key: LOOSE_VOLUME,
    name: t("excavation.figures.looseM3"),
    quantity: "volume",
    value: looseM3,
    inputs: { truckCapacityM3 },
    isInferred: basis === "scanned" && scannedShare < 1,
  };
  return [loose];
}

export const excavation = {
  type: "excavation",
  screenFor: (record) => (excavationOf(record) || record.layouts.length > 0 ? "Excavation" : "StakeoutSetup"),
  summary,
  sections,
  files: (record) => (hasFigures(excavationOf(record)) ? { dxf } : {}),
  amounts,
};
