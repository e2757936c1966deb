import { Cancelled, runJob } from "../utils/jobs.js";
import { kindOf } from "./captureKinds/index.js";
import { changeCapture } from "./captures.js";
import { inBackground, messageOf } from "./failures.js";
import { editCapture, readRecord } from "./records.js";

// A progress bar needs no finer steps than these, and each step is a render.
const PROGRESS_STEPS = 50;

function startJob(app, captureId) {
  const controller = new AbortController();
  const cancel = () => controller.abort();
  function onProgress(fraction) {
    const progress = Math.floor(fraction * PROGRESS_STEPS) / PROGRESS_STEPS;
    if (progress > app.jobs.getState()[captureId]?.progress) app.jobs.setState({ [captureId]: { progress, cancel } });
  }
  app.jobs.setState({ [captureId]: { progress: 0, cancel } });
  // A locked phone suspends the app, and the work with it.
  app.services.keepAwake.start(captureId);
  return { signal: controller.signal, onProgress };
}

function endJob(app, captureId) {
  app.jobs.setState({ [captureId]: undefined });
  app.services.keepAwake.stop(captureId);
}

async function processAndSave(app, captureId, control) {
  try {
    const record = await readRecord(app, captureId);
    if (!record) return;
    const run = (job) => runJob(job, control);
    const saveResult = await kindOf(record.capture).process(app, record, { ...control, run });
    await editCapture(app, captureId, async (change, current) => {
      change.update("captures", captureId, { status: "ready" });
      await saveResult(change, current);
    });
  } catch (error) {
    const failure = error instanceof Cancelled ? { key: "captures.cancelled" } : messageOf(error);
    await changeCapture(app, captureId, { status: "failed", failure });
  } finally {
    endJob(app, captureId);
  }
}

/**
 * Works a capture out from what it has saved, in the background. Resolves once its status is "processing".
 * That turns to "ready", or to "failed" with the reason, and calling this again is the retry.
 */
export async function startProcessing(app, captureId) {
  if (app.jobs.getState()[captureId]) return;
  const control = startJob(app, captureId);
  try {
    await changeCapture(app, captureId, { status: "processing", failure: null });
  } catch (error) {
    endJob(app, captureId);
    throw error;
  }
  inBackground(app, processAndSave(app, captureId, control));
}
