import { selectObject } from "../../../src/measuring/terrain/removeObject.js";
import { settleCapture } from "../../../src/state/captures.js";
import { createModelSpace } from "../../../src/state/measure/modelSpace.js";
import { takeSnapshot } from "../../../src/state/measure/snapshots.js";
import { loadScan } from "../../../src/state/scanning/scanFiles.js";
import { addCylinder, addFlatness, finishVolume } from "../../../src/state/viewer/analyses.js";
import { addCutFill, pickCommonPoint, SIDES, undoCommonPoint } from "../../../src/state/viewer/cutFill.js";
import { removeObject, saveClipBox, undoRemoval } from "../../../src/state/viewer/edits.js";
import { openModel } from "../../../src/state/viewer/models.js";
import { refreshSurvey } from "../../../src/state/viewer/surveys.js";
import { runJob } from "../../../src/utils/jobs.js";
import { addScan } from "../../support/scannedApp.js";
import { FINISHED } from "../samples.js";
import { call, draftOf, on, PEGS, PICTURE } from "./parts.js";

const modelOf = ({ app, record }) => openModel(app, record());

async function selectBox(context) {
  const model = await modelOf(context);
  return [model, await runJob(selectObject(model.scan, [0, 0.6, 0])), runJob];
}

const removeBox = call(removeObject, (_, selected) => selected);

async function pairWithCopy(context) {
  const { app, captureId, record } = context;
  const copy = await addScan(app, await loadScan(app, record()));
  await settleCapture(app, copy.id);
  const pair = { captureId, otherId: copy.id };
  for (const peg of PEGS) for (const side of SIDES) await pickCommonPoint(app, pair, side, peg);
  return { pair, models: { earlier: await modelOf(context), later: await copy.model() } };
}

export const ANALYSIS_ACTIONS = on(FINISHED.terrain, {
  "measuring a volume": {
    arrange: (context) => draftOf("volume")(context).then(() => modelOf(context)),
    act: call(finishVolume, (_, model) => [model, "level", runJob]),
  },
  "measuring a post": {
    arrange: modelOf,
    act: call(addCylinder, (_, model) => [model, [-1.05, 0.5, 0], runJob]),
    repeats: true,
  },
  "measuring flatness": {
    arrange: modelOf,
    act: call(addFlatness, (_, model) => [model, [1, 0, 1], runJob]),
    repeats: true,
  },
  "removing an object": { arrange: selectBox, act: removeBox },
  "undoing a removal": {
    arrange: async (context) => removeBox(context, await selectBox(context)),
    act: call(undoRemoval),
    repeats: true,
  },
  "clipping a model": { arrange: modelOf, act: call(saveClipBox, (_, model) => [model.box]) },
  "drawing contours in other units": { act: ({ app, record }) => refreshSurvey(app, record(), "imperial") },
  "taking a model's picture": {
    act: ({ app, captureId }) =>
      takeSnapshot(
        app,
        captureId,
        createModelSpace(app, null, () => PICTURE),
      ),
  },
  "picking a common point": {
    arrange: pairWithCopy,
    act: ({ app }, { pair }) => pickCommonPoint(app, pair, "later", [1, 0, 1]),
  },
  "undoing a common point": {
    arrange: pairWithCopy,
    act: ({ app }, { pair }) => undoCommonPoint(app, pair),
    repeats: true,
  },
  "measuring cut and fill": {
    arrange: pairWithCopy,
    act: ({ app }, { pair, models }) => addCutFill(app, pair, models, runJob),
    repeats: true,
  },
});
