import { createMeshGatherer } from "../../src/ar/meshGatherer.js";
import { readMesh } from "../../src/ar/readMesh.js";
import { translation } from "../../src/geometry/transform.js";
import { finishJob } from "../../src/utils/jobs.js";

/** One triangle, whose first corner lies at `x` along the world's first axis. */
function blockAt(x, revision = 1) {
  return {
    revision,
    transform: translation([x, 0, 0]),
    vertices: new Uint8Array(Float32Array.of(0, 0, 0, 0, 0, 1, 1, 0, 0).buffer),
    faces: new Uint8Array(Uint32Array.of(0, 1, 2).buffer),
    classes: new Uint8Array(0),
  };
}

async function gathered(blocks, options) {
  const sensor = {
    listMesh: async () => Object.entries(blocks).map(([id, { revision, transform }]) => ({ id, revision, transform })),
    readMesh: jest.fn(async (id) => blocks[id]),
  };
  const gatherer = createMeshGatherer(sensor, options);
  await gatherer.gather({ position: [0, 0, 0] });
  const firstCorners = () => [...finishJob(gatherer.readScan()).positions].filter((_, at) => at % 9 === 0);
  return { ...gatherer, sensor, firstCorners };
}

test("blocks are joined where they lie in the world", async () => {
  const { firstCorners } = await gathered({ a: blockAt(2), b: blockAt(5) });

  expect(firstCorners()).toEqual([2, 5]);
});

test("a revised block replaces its earlier self", async () => {
  const blocks = { a: blockAt(2) };
  const { gather, firstCorners } = await gathered(blocks);

  blocks.a = blockAt(3, 2);
  await gather();

  expect(firstCorners()).toEqual([3]);
});

test("a block that tracking has moved follows, although its revision is the same", async () => {
  const blocks = { a: blockAt(2) };
  const { gather, firstCorners } = await gathered(blocks);

  blocks.a = blockAt(2.5);
  await gather();

  expect(firstCorners()).toEqual([2.5]);
});

test("a removed block leaves the scan, and the listener hears of it", async () => {
  const blocks = { a: blockAt(2), b: blockAt(5) };
  const onBlock = jest.fn();
  const { gather, firstCorners } = await gathered(blocks, { onBlock });

  delete blocks.a;
  await gather();

  expect(firstCorners()).toEqual([5]);
  expect(onBlock).toHaveBeenLastCalledWith("a", null);
});

test("an unchanged block is not read again", async () => {
  const { gather, sensor } = await gathered({ a: blockAt(2) });

  await gather();

  expect(sensor.readMesh).toHaveBeenCalledTimes(1);
});

test("a block out of reach counts from when the phone comes near, and then stays", async () => {
  const { gather, firstCorners } = await gathered({ near: blockAt(2), far: blockAt(20) }, { reachM: 8 });
  expect(firstCorners()).toEqual([2]);

  await gather({ position: [15, 0, 0] });

  expect(firstCorners()).toEqual([2, 20]);
});

test("the mesh near a point is read without the blocks of other rooms", async () => {
  const { sensor } = await gathered({ near: blockAt(2), far: blockAt(9) });

  const { positions } = await readMesh(sensor, { near: [0, 1, 0], withinM: 2 });

  expect([...positions]).toEqual([2, 0, 0, 2, 0, 1, 3, 0, 0]);
});
