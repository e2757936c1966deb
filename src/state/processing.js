import { Cancelled, runJob } from "../utils/jobs.js";
import { kindOf } from "./captureKinds/index.js";
import { changeCapture } from "./captures.js";
import { inBackground, messageOf } from "./failures.js";
import { editCapture, readRecord } from "./records.js";

// A progress bar needs no finer steps than these, and each step is a render.
const PROGRESS_STEPS = 50;

const jobOf = (app, captureId) => app.jobs.getState()[captureId];

function startJob(app, captureId) {
  const controller = new AbortController();
  const cancel = () => controller.abort();
  function onProgress(fraction) {
    const progress = Math.floor(fraction * PROGRESS_STEPS) / PROGRESS_STEPS;
    if (progress > jobOf(app, captureId)?.progress) app.jobs.setState({ [captureId]: { progress, cancel } });
  }
  app.jobs.setState({ [captureId]: { progress: 0, cancel } });
  // A locked phone suspends the app, and the work with it.
  app.services.keepAwake.start(captureId);
  return { signal: controller.signal, onProgress };
}

function endJob(app, captureId) {
  const { [captureId]: ended, ...others } = app.jobs.getState();
  app.jobs.setState(others, true);
  app.services.keepAwake.stop(captureId);
}

function whenJobEnds(app, captureId) {
  return new Promise((resolve) => {
    const stopWatching = app.jobs.subscribe((jobs) => {
      if (jobs[captureId]) return;
      stopWatching();
      resolve();
    });
  });
}

/** A capture that has been scanned further meanwhile is not finished by this job, and keeps its status. */
function endStatus(change, { capture }, fields) {
  if (capture.status === "processing") change.update("captures", capture.id, fields);
}

async function processAndSave(app, captureId, control) {
  try {
    const record = await readRecord(app, captureId);
    const run = (job) => runJob(job, control);
    const saveResult = await kindOf(record.capture).process(app, record, { ...control, run });
    await editCapture(app, captureId, async (change, current) => {
      endStatus(change, current, { status: "ready" });
      await saveResult(change, current);
    });
  } catch (error) {
    const failure = error instanceof Cancelled ? { key: "captures.cancelled" } : messageOf(error);
    await editCapture(app, captureId, (change, current) => endStatus(change, current, { status: "failed", failure }));
  } finally {
    endJob(app, captureId);
  }
}

/** For a capture that has a job. A second tap starts nothing, but a room that was scanned during that job is next. */
async function processAfterJob(app, captureId) {
  const { capture } = await readRecord(app, captureId);
  if (capture.status !== "capturing") return;
  if (jobOf(app, captureId)) await whenJobEnds(app, captureId);
  await startProcessing(app, captureId);
}

/**
 * Works a capture out from what it has saved, in the background. Resolves once its status is "processing".
 * That turns to "ready", or to "failed" with the reason, and calling this again is the retry.
 */
export async function startProcessing(app, captureId) {
  if (jobOf(app, captureId)) return processAfterJob(app, captureId);
  const control = startJob(app, captureId);
  try {
    await changeCapture(app, captureId, { status: "processing", failure: null });
  } catch (error) {
    endJob(app, captureId);
    throw error;
  }
  inBackground(app, processAndSave(app, captureId, control));
}
