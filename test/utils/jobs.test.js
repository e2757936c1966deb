import { Cancelled, inChunks, mapJobs, runJob, stage } from "../../src/utils/jobs.js";

function* endlessJob() {
  while (true) yield 0.5;
}

test("chunks cover every index once", () => {
  const ranges = [];

  Array.from(inChunks(5, 2, (start, end) => ranges.push([start, end])));

  expect(ranges).toEqual([
    [0, 2],
    [2, 4],
    [4, 5],
  ]);
});

test("a stage reports progress within its own share", () => {
  expect([
    ...stage(
      0.5,
      1,
      inChunks(2, 1, () => {}),
    ),
  ]).toEqual([0.75, 1]);
});

test("a running job lets a timer cancel it", async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);

  await expect(runJob(endlessJob(), { signal: controller.signal })).rejects.toBeInstanceOf(Cancelled);
});

test("a running job reports its progress", async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());

  await runJob(endlessJob(), { signal: controller.signal, onProgress }).catch(() => {});

  expect(onProgress).toHaveBeenCalledWith(0.5);
});

test("jobs that run in turn each take their share of the progress", () => {
  const progress = Array.from(mapJobs(["first", "second"], () => inChunks(1, 1, () => {})));

  expect(progress).toEqual([0, 0.5]);
});
