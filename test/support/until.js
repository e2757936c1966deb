import { pause } from "../../src/utils/jobs.js";

const PATIENCE_MS = 20_000;

/** Waits for work in the background, and does `step` meanwhile. */
export async function until(isDone, step = () => pause(1)) {
  const deadline = Date.now() + PATIENCE_MS;
  while (!isDone()) {
    if (Date.now() > deadline) throw new Error(`Waited in vain for ${isDone}`);
    await step();
  }
}
