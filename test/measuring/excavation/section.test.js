import { levelGround } from "../../../src/measuring/excavation/dig.js";
import { sectionAlong } from "../../../src/measuring/excavation/section.js";
import { finishJob } from "../../../src/utils/jobs.js";
import { NOTCHED, SLAB, yard } from "./digs.js";

const near = (...pairs) => pairs.map((pair) => pair.map((value) => expect.closeTo(value)));

/** The section from x = -5 to x = 5. */
function sectionAt(z, design = SLAB, ground = levelGround(0)) {
  const line = [-5, 5].map((x) => [x, z]);
  return finishJob(sectionAlong(line, design, ground));
}

test("a section along the slab is 5 m at the bottom and 7 m at the top", () => {
  expect(sectionAt(0)).toMatchObject({ bottomSpans: near([2.5, 7.5]), topSpans: near([1.5, 8.5]) });
});

test("upright sides are drawn upright", () => {
  const { dugProfile } = sectionAt(0, { ...SLAB, slopeHV: 0 });

  expect(dugProfile).toEqual(near([0, 0], [2.5, 0], [2.5, -1], [7.5, -1], [7.5, 0], [10, 0]));
});

test("a line across a notch meets the bottom twice", () => {
  expect(sectionAt(2, { ...SLAB, layout: NOTCHED }).bottomSpans).toEqual(near([1.5, 4.5], [5.5, 8.5]));
});

test("the deepest place is at the bottom's uphill end", () => {
  const { deepest } = sectionAt(0, SLAB, yard({ heightAt: (x) => 0.1 * x }));

  expect(deepest).toEqual({ alongM: expect.closeTo(7.5), groundM: expect.closeTo(0.25), dugM: expect.closeTo(-1) });
});

test("a section says where its ground was not scanned", () => {
  const { unseenSpans } = sectionAt(0, SLAB, yard({ sizeM: 12, isSeen: ([x]) => x <= 3 }));

  expect(unseenSpans).toEqual([[expect.closeTo(8, 1), 10]]);
});

test("a line that misses the dig is refused", () => {
  expect(() => sectionAt(4)).toThrow("terrain.sectionMissesDig");
});
