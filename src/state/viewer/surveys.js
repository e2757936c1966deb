// What the kinds "terrain" and "site" have in common. Each keeps one survey: see measuring/survey.js.
import { writeDxf } from "../../exports/drawings/dxf/writeDxf.js";
import { itemValue } from "../../exports/measurements/itemShapes.js";
import { surveyAmounts } from "../../exports/surveys/surveyAmounts.js";
import { surveyDrawing } from "../../exports/surveys/surveyDrawing.js";
import { surveySections } from "../../exports/surveys/surveySections.js";
import { surveyScan } from "../../measuring/terrain/survey.js";
import { itemsOf } from "../../measuring/tools/items.js";
import { runJob } from "../../utils/jobs.js";
import { Refusal } from "../../utils/refusal.js";
import { amount } from "../../utils/units.js";
import { failureSection } from "../exporting/failureSection.js";
import { editCapture } from "../records.js";
import { assetOf, RAW_SCAN } from "../scanning/scanFiles.js";
import { currentScanPath, loadCurrentScan, modelFiles } from "./models.js";

const removalIdOf = (record) => record.removals.at(-1)?.id ?? null;

/** The saved survey, or a new one if that was made in other units or before an object was removed or put back. */
async function currentSurvey(app, record, unitSystem, run = runJob) {
  const [saved] = record.surveys;
  const removalId = removalIdOf(record);
  if (saved?.unitSystem === unitSystem && saved.removalId === removalId) return saved;
  const scan = await loadCurrentScan(app, record);
  return { ...(await run(surveyScan(scan, record.capture.subType, unitSystem))), unitSystem, removalId };
}

const storeSurvey = (survey) => (change, record) => {
  const [saved] = record.surveys;
  if (saved) change.update("surveys", saved.id, survey);
  else change.insert("surveys", survey);
};

export async function refreshSurvey(app, record, unitSystem, signal) {
  const survey = await currentSurvey(app, record, unitSystem, (job) => runJob(job, { signal }));
  if (survey !== record.surveys[0]) await editCapture(app, record.capture.id, storeSurvey(survey));
}

async function process(app, record, { run }) {
  const [{ unitSystem }] = await app.store.select("projects", "id", record.capture.projectId);
  return storeSurvey(await currentSurvey(app, record, unitSystem, run));
}

function summary(record, format) {
  const { t } = format;
  const [{ planes, heightM }] = record.surveys;
  const count = record.measurements.length;
  const volume = itemsOf(record).findLast(({ tool }) => tool === "volume");
  const size =
    planes.length > 0
      ? t("models.planeCount", { count: planes.length })
      : t("models.heightOfScan", { height: amount("length", heightM) });
  const main = volume ? itemValue(volume, format) : size;
  return count > 0 ? `${main} · ${t("measure.measurementCount", { count })}` : main;
}

async function sections(app, record, format) {
  const sectionsOf = (survey) => runJob(surveySections(survey, record, format));
  try {
    return await sectionsOf(await currentSurvey(app, record, format.unitSystem));
  } catch (error) {
    // Without the scan, a survey that was made in other units still holds.
    const saved = record.surveys.find(({ removalId }) => removalId === removalIdOf(record));
    return saved ? sectionsOf(saved) : [failureSection(error, format)];
  }
}

async function writePlan(app, record, format, run) {
  const survey = await currentSurvey(app, record, format.unitSystem, run);
  const drawing = surveyDrawing(survey, record, format);
  if (!drawing) throw new Refusal("models.nothingToDraw");
  return run(writeDxf(drawing, format));
}

function files(record) {
  const formats = assetOf(record, RAW_SCAN)?.format === "points" ? ["ply"] : ["ply", "obj", "usdz"];
  return { dxf: { extension: "dxf", write: writePlan }, ...modelFiles(formats, loadCurrentScan) };
}

export const surveyedKind = {
  type: "scan",
  screenFor: (record) => (currentScanPath(record) ? "Model" : "Scan"),
  hasResults: (record) => Boolean(currentScanPath(record)),
  process,
  summary,
  sections,
  amounts: surveyAmounts,
  files,
};
