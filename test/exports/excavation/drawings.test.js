import * as fc from "fast-check";
import { placeOfPlanPoint, planDrawing } from "../../../src/exports/excavation/planDrawing.js";
import { sectionDrawing } from "../../../src/exports/excavation/sectionDrawing.js";
import { areaOfShape } from "../../../src/geometry/shapes.js";
import { add2, rotate2 } from "../../../src/geometry/vector2.js";
import { createFormat } from "../../../src/i18n/format.js";
import { levelGround } from "../../../src/measuring/excavation/dig.js";
import { planAndSection } from "../../../src/measuring/excavation/planAndSection.js";
import { finishJob } from "../../../src/utils/jobs.js";
import { ELL, NOTCHED, SLAB, yard } from "../../measuring/excavation/digs.js";

const english = createFormat({ language: "en", unitSystem: "metric" });

function draw(changes, ground) {
  const excavation = { ...SLAB, firstCornerNumber: 1, basis: ground ? "scanned" : "level", ...changes };
  const drawn = finishJob(planAndSection(excavation, ground ?? levelGround(0)));
  return { plan: planDrawing(excavation, drawn, english), section: sectionDrawing(excavation, drawn, english) };
}

const itemsOn = (drawing, layerName) => drawing.layers.find(({ name }) => name === layerName).items;
const textsOn = (drawing, layerName) => itemsOn(drawing, layerName).flatMap((item) => item.text ?? item.lines ?? []);

test("the plan gives the sizes of the bottom and of the whole dig", () => {
  expect(new Set(textsOn(draw().plan, "DIMENSIONS"))).toEqual(
    new Set([5, 4, 7, 6].map((lengthM) => english.show("length", lengthM))),
  );
});

test("a tap on a corner in the plan is that corner on site", () => {
  const layout = ELL.map((corner) => add2(rotate2(corner, 1), [5, -2]));
  const [outline] = itemsOn(draw({ layout }).plan, "LAYOUT");

  expect(placeOfPlanPoint({ layout }, outline.rings[0][3])).toEqual(layout[3].map((value) => expect.closeTo(value)));
});

test.each([
  ["one way", SLAB.layout],
  ["the other way", [...SLAB.layout].reverse()],
])("a layout that runs round %s lies above its first side in the plan", (_way, layout) => {
  const [outline] = itemsOn(draw({ layout }).plan, "LAYOUT");

  expect(outline.rings[0].map(([, upM]) => upM)).toEqual([0, 0, 3, 3].map((upM) => expect.closeTo(upM)));
});

test("the section gives the widths at the top and the bottom, and the depth at both edges", () => {
  expect(textsOn(draw().section, "DIMENSIONS")).toEqual([7, 5, 1, 1].map((lengthM) => english.show("length", lengthM)));
});

test("the cut in a level section is a trapezium of (7 + 5) / 2 × 1 m", () => {
  const [cut] = itemsOn(draw().section, "CUT");

  expect(areaOfShape(cut.rings)).toBeCloseTo(6);
});

test("ground that falls below the bottom shows as a wedge of fill", () => {
  const { section } = draw({ depthM: 0.3 }, yard({ heightAt: (x) => 0.2 * x }));

  expect(areaOfShape(itemsOn(section, "FILL")[0].rings)).toBeCloseTo((1 * 0.2) / 2);
});

test("the ground is dashed only where it was not scanned", () => {
  const { section } = draw({}, yard({ isSeen: ([x, , z]) => Math.hypot(x, z) > 0.6 }));

  expect(itemsOn(section, "GROUND_ASSUMED")).toHaveLength(1);
  expect(itemsOn(section, "GROUND")).toHaveLength(2);
});

test("any dig can be drawn, with a section in any direction", () => {
  const ground = yard({ heightAt: (x, z) => 0.15 * x + 0.2 * Math.sin(z) });
  const excavations = fc.record({
    layout: fc.constantFrom(SLAB.layout, ELL, NOTCHED, [...NOTCHED].reverse()),
    depthM: fc.constantFrom(0.01, 0.4, 6),
    workingSpaceM: fc.constantFrom(0, 0.5, 1),
    slopeHV: fc.constantFrom(0, 0.2, 3),
    sectionPoints: fc.nat(62).map((tenths) => [[-1.5, -1], add2([-1.5, -1], rotate2([1, 0], tenths / 10))]),
  });
  const hasOnlyNumbers = (changes, isScanned) =>
    !JSON.stringify(draw(changes, isScanned ? ground : null)).includes("null");

  fc.assert(fc.property(excavations, fc.boolean(), hasOnlyNumbers), { seed: 1, numRuns: 25 });
});
