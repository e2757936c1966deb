import { box, solidBetween } from "../../../../dev/scenes/shapes.js";
import { sizesOfCeiling, soffitEdgesOf } from "../../../../src/measuring/rooms/ceilings.js";
import { about, roomIn, scanOf, shellOf } from "../../../support/roomScans.js";

const aboutM2 = (areaM2) => expect.closeTo(areaM2, 1);
const ceilingsOf = (room) => room.ceilings.map((ceiling) => ({ ...ceiling, ...sizesOfCeiling(room, ceiling) }));

/** The room with something built under its ceiling, which hides all above `undersideAt(x, z)`. */
function roomUnder(shape, undersideAt) {
  return roomIn(scanOf([...shellOf(), ...shape], { isMissed: ([x, y, z]) => y > undersideAt(x, z) + 0.02 }));
}

function slopeDownTo(wallZ, ridgeZ, kneeM) {
  const wedgeAt = (x) => [
    [x, 2.5, ridgeZ],
    [x, 2.5, wallZ],
    [x, kneeM, wallZ],
  ];
  return solidBetween(wedgeAt(0), wedgeAt(4));
}

test("a soffit has its own underside, and an edge with the step height", () => {
  const room = roomUnder(box([0, 2.2, 0], [4, 2.5, 0.6]), (x, z) => (z < 0.58 ? 2.2 : 2.5));

  expect(ceilingsOf(room)).toMatchObject([
    { kind: "ceiling", maxHeightM: about(2.5), trueAreaM2: aboutM2(9.6) },
    { kind: "soffit", maxHeightM: about(2.2), trueAreaM2: aboutM2(2.4) },
  ]);
  expect(soffitEdgesOf(room)).toMatchObject([{ lengthM: about(4), stepM: about(0.3) }]);
});

test("a box in the middle of the ceiling has an edge all round it", () => {
  const isInBox = (x, z) => Math.abs(x - 2) < 0.98 && Math.abs(z - 1.5) < 0.48;

  const room = roomUnder(box([1, 2.3, 1], [3, 2.5, 2]), (x, z) => (isInBox(x, z) ? 2.3 : 2.5));

  expect(soffitEdgesOf(room)).toMatchObject([{ lengthM: about(6), stepM: about(0.2) }]);
});

test("a slope that falls 1.5 m in 2 m has its angle, heights and true area", () => {
  const room = roomUnder(slopeDownTo(0, 2, 1), (x, z) => 1 + 0.75 * z);

  expect(ceilingsOf(room)[0]).toMatchObject({
    slopeDeg: expect.closeTo(36.9, 0.5),
    minHeightM: about(1),
    maxHeightM: about(2.5),
    trueAreaM2: aboutM2(10),
  });
});

test("two slopes meet at their ridge with no step", () => {
  const room = roomUnder(
    [...slopeDownTo(0, 1.5, 1.5), ...slopeDownTo(3, 1.5, 1.5)],
    (x, z) => 2.5 - Math.abs(z - 1.5) / 1.5,
  );

  expect(ceilingsOf(room)).toMatchObject([{ maxHeightM: about(2.5) }, { maxHeightM: about(2.5) }]);
  expect(soffitEdgesOf(room)).toEqual([]);
});

test("a ceiling that tilts by 2° is level, with one height", () => {
  const room = roomUnder(slopeDownTo(0, 3, 2.395), (x, z) => 2.395 + 0.035 * z);

  expect(ceilingsOf(room)).toMatchObject([{ slopeDeg: 0, minHeightM: about(2.45), maxHeightM: about(2.45) }]);
});

test("an unscanned ceiling is inferred, as high as the walls were seen", () => {
  const room = roomIn(scanOf(shellOf(), { isMissed: ([, y]) => y > 2 }));

  expect(ceilingsOf(room)).toMatchObject([{ inferred: true, maxHeightM: expect.closeTo(2, 1) }]);
});

test("a beam keeps its shape where its end is hidden, though the longest wall slants", () => {
  const outline = [
    [0, 0],
    [5, 0],
    [5, 2],
    [0, 3.5],
  ];
  const isHidden = ([x, y, z]) => y > 2 && Math.abs(x - 2.5) < 0.9 && z > 2.3;
  const isMissed = (point) => isHidden(point) || (point[1] > 2.22 && Math.abs(point[0] - 2.5) < 0.28);

  const room = roomIn(scanOf([...shellOf({ outline }), ...box([2.2, 2.2, 0], [2.8, 2.5, 2.6])], { isMissed }));

  expect(ceilingsOf(room).at(-1)).toMatchObject({ kind: "soffit", trueAreaM2: aboutM2(0.6 * 2.75) });
});
