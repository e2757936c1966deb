import { asPoints, cone, groundScan, joined, rectangle } from "../../../dev/sheetScans.js";
import { measureVolume } from "../../../src/measuring/terrain/volume.js";
import { finishJob } from "../../../src/utils/jobs.js";

// A cone 1.5 m in radius and 1 m high.
const PILE_M3 = 2.356;
const pile = cone({ radiusM: 1.5, heightM: 1 });
const SQUARE = rectangle(4, 4);

const scanOf = (heightAt, options) => groundScan({ sizeM: 5, heightAt, ...options });
const tapped = (ring, heightAt = () => 0) => ring.map(([x, z]) => [x, heightAt(x, z), z]);

function volumeOf(heightAt, { ring = SQUARE, base, ...options } = {}) {
  return finishJob(measureVolume(scanOf(heightAt, options), tapped(ring, heightAt), base));
}

test("a cone holds a third of its base times its height", () => {
  expect(volumeOf(pile, { noiseM: 0.003 }).netM3).toBeCloseTo(PILE_M3);
});

test("a pile on a slope has its height over the base", () => {
  expect(volumeOf((x, z) => pile(x, z) + 0.2 * x + 3).highestM).toBeCloseTo(1, 1);
});

test("a pit lies below the base", () => {
  expect(volumeOf((x, z) => -pile(x, z))).toMatchObject({
    aboveM3: expect.closeTo(0),
    belowM3: expect.closeTo(PILE_M3),
    netM3: expect.closeTo(-PILE_M3),
  });
});

test("the fitted base follows a slope under the pile", () => {
  expect(volumeOf((x, z) => pile(x, z) + 0.2 * x).aboveM3).toBeCloseTo(PILE_M3);
});

test("a level base parts a 10 % slope into two wedges, 2 m long, 0.2 m high and 4 m wide", () => {
  const volume = volumeOf((x) => 0.1 * x, { base: "level" });

  expect(volume).toMatchObject({ aboveM3: expect.closeTo(0.8, 1), belowM3: expect.closeTo(0.8, 1) });
});

test("a pile in the notch of a concave outline is left out", () => {
  // prettier-ignore
  const ring = [[-2, -2], [2, -2], [2, 0], [0, 0], [0, 2], [-2, 2]];
  const [inside, inNotch] = [-1, 1].map((at) => cone({ centre: [at, at], radiusM: 0.8, heightM: 0.6 }));

  expect(volumeOf((x, z) => inside(x, z) + inNotch(x, z), { ring }).netM3).toBeCloseTo(0.402);
});

test("a tap that landed 30 cm up does not lift the base", () => {
  const boundary = tapped(SQUARE, (x, z) => (x > 0 && z > 0 ? 0.3 : 0));

  expect(finishJob(measureVolume(scanOf(pile), boundary)).netM3).toBeCloseTo(PILE_M3);
});

test("a branch over the pile adds nothing", () => {
  const scan = joined(scanOf(pile), groundScan({ sizeM: 1, heightAt: () => 2.5 }));

  expect(finishJob(measureVolume(scan, tapped(SQUARE))).netM3).toBeCloseTo(PILE_M3);
});

test("dense points give the same volume as a mesh", () => {
  expect(finishJob(measureVolume(asPoints(scanOf(pile, { edgeM: 0.025 })), tapped(SQUARE))).netM3).toBeCloseTo(PILE_M3);
});

describe("with a square metre of the pile's side unseen", () => {
  const volume = volumeOf(pile, { isSeen: ([x, , z]) => Math.abs(x - 0.8) > 0.49 || Math.abs(z) > 0.49 });

  test("the volume is within 1.5 %", () => {
    expect(Math.abs(volume.netM3 / PILE_M3 - 1)).toBeLessThan(0.015);
  });

  test("15 of the 16 m² count as scanned", () => {
    expect(volume.scannedShare).toBeCloseTo(15 / 16);
  });
});

test("an outline of which under half was scanned is refused", () => {
  expect(() => volumeOf(pile, { isSeen: ([x]) => x < -0.5 })).toThrow("terrain.tooLittleScanned");
});

test("an outline that crosses itself is refused", () => {
  const ring = [0, 2, 1, 3].map((corner) => SQUARE[corner]);

  expect(() => volumeOf(pile, { ring })).toThrow("terrain.outlineCrossesItself");
});

test("two points are no outline", () => {
  expect(() => volumeOf(pile, { ring: SQUARE.slice(2) })).toThrow("terrain.outlineHasNoArea");
});
