import { itemAmounts } from "../../exports/materials/itemAmounts.js";
import { shoppingSection } from "../../exports/materials/materialSections.js";
import { followAmounts, workOut } from "../../measuring/materials/estimates.js";
import { startingInputs } from "../../measuring/materials/materials.js";
import { hasResults, kindOf } from "../captureKinds/index.js";
import { editCapture } from "../records.js";

/** All that an estimate can start from in a capture. measuring/materials/amounts.js describes an amount. */
export function amountsOf(record, format) {
  const own = hasResults(record) ? kindOf(record.capture).amounts?.(record, format) : null;
  return [...(own ?? []), ...itemAmounts(record, format)].filter(({ value }) => value > 0);
}

/** A capture's estimates, worked out from its present sizes. */
export function estimatesOf(record, format) {
  if (record.materialEstimates.length === 0) return [];
  const amounts = amountsOf(record, format);
  return record.materialEstimates.map((estimate) => followAmounts(estimate, amounts));
}

/** The section on what to buy for a project. Null unless several of its captures have estimates. */
export function projectShoppingSection(allRecords, format) {
  const records = allRecords.filter((record) => record.materialEstimates.length > 0);
  if (records.length < 2) return null;
  const named = (record) => estimatesOf(record, format).map((each) => ({ ...each, captureName: record.capture.name }));
  return shoppingSection(records.flatMap(named), format);
}

/** An estimate with the usual inputs, not yet saved. */
export function newEstimate(app, material, sources) {
  const { unitSystem } = app.projects.getState().project;
  const inputs = startingInputs(material, { ...app.settings.getState(), unitSystem });
  return { id: app.store.newId(), material, label: "", sources, ...inputs };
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

/** Saves several estimates together, for a capture that has none yet. */
export function saveFirstEstimates(app, captureId, estimates) {
  return editCapture(app, captureId, (change, { materialEstimates }) => {
    if (materialEstimates.length > 0) return;
    for (const estimate of estimates) change.insert("materialEstimates", rowOf(estimate));
  });
}

export function deleteEstimate(app, captureId, estimateId) {
  return editCapture(app, captureId, (change) => change.remove("materialEstimates", estimateId));
}
