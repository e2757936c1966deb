import { sizesOfCeiling, soffitEdgesOf } from "../../../../src/measuring/rooms/ceilings.js";
import { deleteElement, placeEdge, setSizes } from "../../../../src/measuring/rooms/corrections/correct.js";
import { asScanned } from "../../../../src/measuring/rooms/elements.js";
import { rectangularRoom, roomWithSlopedCeiling, roomWithSoffit } from "../../../support/rooms.js";
import { refusalOf } from "./refusalOf.js";

const { closeTo } = expect;
const withSoffit = asScanned(roomWithSoffit({ heightM: 2.5, soffitDepthM: 0.6, stepM: 0.3 }));
const attic = asScanned(roomWithSlopedCeiling({ heightM: 2.5, kneeM: 1, runM: 2 }));
const sizesOf = (room, index) => sizesOfCeiling(room, room.ceilings[index]);

test("a lower soffit has a higher step", () => {
  expect(soffitEdgesOf(setSizes(withSoffit, "ceiling-2", { maxHeightM: 2.1 }))[0].stepM).toBeCloseTo(0.4);
});

test("a slope's angle follows its heights", () => {
  expect(sizesOf(setSizes(attic, "ceiling-2", { minHeightM: 0.5 }), 1)).toMatchObject({
    minHeightM: closeTo(0.5),
    maxHeightM: closeTo(2.5),
    slopeDeg: closeTo(45),
  });
});

test.each(["ceiling-1", "ceiling-2"])("a new top for %s makes no step where slope and level met", (id) => {
  expect(soffitEdgesOf(setSizes(attic, id, { maxHeightM: 2.6 }))).toEqual([]);
});

test("a slope corrected to under 3° is level, with one height", () => {
  expect(sizesOf(setSizes(attic, "ceiling-2", { minHeightM: 2.46 }), 1)).toMatchObject({
    slopeDeg: 0,
    minHeightM: closeTo(2.48),
  });
});

test("a least height above the greatest is refused", () => {
  expect(refusalOf(() => setSizes(attic, "ceiling-2", { minHeightM: 2.6 }))).toBe("heightsSwapped");
});

test("a taped knee wall keeps its height when the wall is moved", () => {
  const taped = setSizes(attic, "ceiling-2", { minHeightM: 1.1 });

  expect(sizesOf(setSizes(taped, "wall-4", { lengthM: 3.2 }), 1).minHeightM).toBeCloseTo(1.1, 3);
});

test("a knee wall cannot be moved out to where the slope is below the floor", () => {
  expect(refusalOf(() => setSizes(attic, "wall-4", { lengthM: 5 }))).toBe("belowFloor ceiling-2");
});

test("a point on the real surface sets a ceiling's height", () => {
  expect(sizesOf(placeEdge(withSoffit, "ceiling-1", "face", { point: [2, 2.55, 2] }), 0).maxHeightM).toBeCloseTo(2.55);
});

test("a soffit's edge can be placed again", () => {
  expect(sizesOf(placeEdge(withSoffit, "ceiling-2", "step", { point: [2, 2.2, 0.8] }), 1).planAreaM2).toBeCloseTo(3.2);
});

test("the ceiling takes over the place of a deleted soffit", () => {
  expect(sizesOf(deleteElement(withSoffit, "ceiling-2"), 0).planAreaM2).toBeCloseTo(12);
});

test("a room keeps its last ceiling", () => {
  expect(refusalOf(() => deleteElement(asScanned(rectangularRoom()), "ceiling-1"))).toBe("ceilingNeeded");
});
