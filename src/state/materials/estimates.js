import { itemAmounts } from "../../exports/materials/itemAmounts.js";
import { shoppingSection } from "../../exports/materials/materialSections.js";
import { materialsFor, suggestedAmounts } from "../../measuring/materials/amounts.js";
import { followAmounts, workOut } from "../../measuring/materials/estimates.js";
import { MATERIALS, startingInputs } from "../../measuring/materials/materials.js";
import { runJob } from "../../utils/jobs.js";
import { hasResults, kindOf } from "../captureKinds/index.js";
import { editCapture } from "../records.js";

const ROOM_MATERIALS = ["paint", "flooring", "skirting"];

/** A job: all that an estimate can start from in a capture. measuring/materials/amounts.js describes an amount. */
export function* amountsOf(record, format) {
  // A kind gives a list, or a job where the list takes long to work out.
  const ofKind = (hasResults(record) && kindOf(record.capture).amounts?.(record, format)) || [];
  const own = Array.isArray(ofKind) ? ofKind : yield* ofKind;
  return [...own, ...itemAmounts(record, format)].filter(({ value }) => value > 0);
}

/** A job: a capture's estimates, worked out from its present sizes. */
export function* estimatesOf(record, format) {
  if (record.materialEstimates.length === 0) return [];
  const amounts = yield* amountsOf(record, format);
  return record.materialEstimates.map((estimate) => followAmounts(estimate, amounts));
}

/** A job: the section on what to buy for a project. Null unless several of its captures have estimates. */
export function* projectShoppingSection(allRecords, format) {
  const records = allRecords.filter((record) => record.materialEstimates.length > 0);
  if (records.length < 2) return null;
  const estimates = [];
  for (const record of records) {
    const own = yield* estimatesOf(record, format);
    estimates.push(...own.map((estimate) => ({ ...estimate, captureName: record.capture.name })));
  }
  return shoppingSection(estimates, format);
}

/** An estimate with the usual inputs, not yet saved. */
export function newEstimate(app, material, sources) {
  const { unitSystem } = app.projects.getState().project;
  const inputs = startingInputs(material, { ...app.settings.getState(), unitSystem });
  return { id: app.store.newId(), material, label: "", sources, ...inputs, ...sources[0]?.inputs };
}

const suggestedEstimate = (app, material, amounts) => newEstimate(app, material, suggestedAmounts(material, amounts));

/** What a form opens with. An area may be for paint or for flooring, so a `sourceKey` can give several to choose from. */
export function estimatesToStartFrom(app, record, amounts, { estimateId, material, sourceKey }) {
  const saved = record.materialEstimates.find(({ id }) => id === estimateId);
  if (saved) return [followAmounts(saved, amounts)];
  const source = amounts.find(({ key }) => key === sourceKey);
  if (source) return materialsFor(source).map((name) => newEstimate(app, name, [source]));
  return (material ? [material] : Object.keys(MATERIALS)).map((name) => suggestedEstimate(app, name, amounts));
}

function rowOf(estimate) {
  const { toBuy, ...row } = workOut(estimate);
  return { ...row, truckloads: estimate.material === "earthworks" ? toBuy.value : null };
}

export function saveEstimate(app, captureId, estimate) {
  return editCapture(app, captureId, (change, { materialEstimates }) => {
    const isSaved = materialEstimates.some(({ id }) => id === estimate.id);
    if (isSaved) change.update("materialEstimates", estimate.id, rowOf(estimate));
    else change.insert("materialEstimates", rowOf(estimate));
  });
}

/** Saves the usual paint, flooring and skirting together, for a capture that has no estimates yet. */
export async function estimateRooms(app, record, format) {
  const amounts = await runJob(amountsOf(record, format));
  const suggested = ROOM_MATERIALS.map((material) => suggestedEstimate(app, material, amounts));
  const estimates = suggested.filter(({ sources }) => sources.length > 0);
  return editCapture(app, record.capture.id, (change, { materialEstimates }) => {
    if (materialEstimates.length > 0) return;
    for (const estimate of estimates) change.insert("materialEstimates", rowOf(estimate));
  });
}

export function deleteEstimate(app, captureId, estimateId) {
  return editCapture(app, captureId, (change) => change.remove("materialEstimates", estimateId));
}
