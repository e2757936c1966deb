// A job is a generator. It yields between short pieces of work, with its progress from 0 to 1 or with nothing,
// and returns its result. Hot loops belong in plain functions: inside a generator they cost double on Hermes.

export const SLICE_MS = 8;

export class Cancelled extends Error {}

/** Calls `work(start, end)` on one range of `0…count` after another. */
export function* inChunks(count, chunkSize, work) {
  for (let start = 0; start < count; start += chunkSize) {
    const end = Math.min(count, start + chunkSize);
    work(start, end);
    yield end / count;
  }
}

/** Runs `job` as the part of a longer one that takes its progress from `from` to `to`. */
export function* stage(from, to, job) {
  let step = job.next();
  while (!step.done) {
    yield from + (to - from) * (step.value ?? 0);
    step = job.next();
  }
  return step.value;
}

/** A job that maps a list, one item to a step. */
export function* mapInSteps(items, work) {
  const results = [];
  for (const item of items) {
    results.push(work(item, results.length));
    yield;
  }
  return results;
}

/** Runs `jobOf(item, index)` for one item after another, and gives their results. */
export function* mapJobs(items, jobOf) {
  const results = [];
  for (const [index, item] of items.entries()) {
    const progress = index / items.length;
    results.push(yield* stage(progress, progress, jobOf(item, index)));
  }
  return results;
}

/** Runs a job to its end at once. A screen uses `runJob` instead. */
export function finishJob(job) {
  let step = job.next();
  while (!step.done) step = job.next();
  return step.value;
}

/** Runs a job in slices, so that the screen stays alive. Rejects with `Cancelled` once `signal` is aborted. */
export async function runJob(job, { onProgress, signal } = {}) {
  let progress = 0;
  let sliceStart = performance.now();
  while (!signal?.aborted) {
    const step = job.next();
    if (step.done) return step.value;
    progress = Math.max(progress, step.value ?? 0);
    if (performance.now() - sliceStart >= SLICE_MS) {
      onProgress?.(progress);
      await pause(0);
      sliceStart = performance.now();
    }
  }
  throw new Cancelled();
}

export function pause(ms) {
  return new Promise((resolve) => setTimeout(resolve, ms));
}
