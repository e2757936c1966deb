import { circle } from "../../../dev/scenes/walks.js";
import { chipOf } from "../../../dev/sensor/optics.js";
import { EMPTY_RING, ringAfter } from "../../../src/measuring/furniture/ring.js";

const PICKED = [2, 0.5, 3];
const ringOf = (poses) => poses.reduce((ring, pose) => ringAfter(ring, PICKED, chipOf(pose)), EMPTY_RING);

test("a walk once round the piece fills the ring", () => {
  expect(ringOf(circle({ centre: [2, 1.4, 3], radiiM: [1.5, 1.5], towards: PICKED }))).not.toContain(false);
});

test("a look from one side fills the sector on that side", () => {
  expect(ringOf([{ at: [3.5, 1.4, 3.2], towards: PICKED }])).toEqual([true, ...EMPTY_RING.slice(1)]);
});

test.each([
  ["looking away", { at: [3.5, 1.4, 3], towards: [5, 0.5, 3] }],
  ["from 5 m off", { at: [7, 1.4, 3], towards: PICKED }],
  ["from right above", { at: [2.1, 1.4, 3], towards: PICKED }],
])("a frame taken %s fills nothing", (_, pose) => {
  expect(ringOf([pose])).toBe(EMPTY_RING);
});
