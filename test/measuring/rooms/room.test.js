import { levelCeilingPlane, sizesOfCeiling, soffitEdgesOf } from "../../../src/measuring/rooms/ceilings.js";
import { moveCorners } from "../../../src/measuring/rooms/moveCorners.js";
import { floorAreaM2, inwardOf } from "../../../src/measuring/rooms/room.js";
import { profileOfWall, sizesOfWall } from "../../../src/measuring/rooms/wallProfile.js";
import { lShapedRoom, rectangle, rectangularRoom, roomWithSlopedCeiling, roomWithSoffit } from "../../support/rooms.js";

const { closeTo } = expect;
const ceilingAreasOf = (room) => room.ceilings.map((ceiling) => sizesOfCeiling(room, ceiling).trueAreaM2);

test("a 6 × 5 m room less a 3 × 2 m corner has 24 m² of floor", () => {
  expect(floorAreaM2(lShapedRoom())).toBeCloseTo(24);
});

test("a wall faces into its room", () => {
  expect(inwardOf(rectangularRoom().walls[0])).toEqual([closeTo(0), closeTo(1)]);
});

test("a wall's net area leaves out its door", () => {
  const room = rectangularRoom({ widthM: 4, heightM: 2.5, doors: [{ widthM: 0.9, heightM: 2 }] });

  expect(sizesOfWall(room, room.walls[0])).toMatchObject({ areaM2: closeTo(10), netAreaM2: closeTo(8.2) });
});

test("a gable wall loses the triangle above the slope", () => {
  const room = roomWithSlopedCeiling({ depthM: 3, heightM: 2.5, kneeM: 1, runM: 2 });

  expect(profileOfWall(room, room.walls[1])).toHaveLength(5);
  expect(sizesOfWall(room, room.walls[1]).areaM2).toBeCloseTo(7.5 - 1.5);
});

test("a wall under a soffit is as high as the soffit's underside", () => {
  const room = roomWithSoffit({ heightM: 2.5, stepM: 0.3 });

  expect(sizesOfWall(room, room.walls[0]).maxHeightM).toBeCloseTo(2.2);
});

test("a slope that rises 1.5 m in 2 m is 2.5 m long", () => {
  const room = roomWithSlopedCeiling({ widthM: 4, heightM: 2.5, kneeM: 1, runM: 2 });

  expect(sizesOfCeiling(room, room.ceilings[1])).toEqual({
    slopeDeg: closeTo(36.87),
    minHeightM: closeTo(1),
    maxHeightM: closeTo(2.5),
    planAreaM2: closeTo(8),
    trueAreaM2: closeTo(10),
  });
});

test("a soffit along a wall has one edge, with its step height", () => {
  const room = roomWithSoffit({ widthM: 4, stepM: 0.3 });

  expect(soffitEdgesOf(room)).toMatchObject([{ lowerId: "ceiling-2", lengthM: closeTo(4), stepM: closeTo(0.3) }]);
});

test("a raised middle has an edge all round it", () => {
  const room = rectangularRoom({ heightM: 2.5 });
  room.ceilings.push({ id: "ceiling-2", ring: rectangle([1, 1], 2, 1), plane: levelCeilingPlane(2.7) });

  expect(soffitEdgesOf(room)).toMatchObject([{ lowerId: "ceiling-1", lengthM: closeTo(6), stepM: closeTo(0.2) }]);
});

test("a slope that meets the level ceiling makes no step", () => {
  expect(soffitEdgesOf(roomWithSlopedCeiling())).toEqual([]);
});

test("a soffit still runs from wall to wall after the room is made wider", () => {
  const room = moveCorners(roomWithSoffit({ widthM: 4, depthM: 3, soffitDepthM: 0.6 }), rectangle([0, 0], 5, 3));

  expect(ceilingAreasOf(room)).toEqual([closeTo(12), closeTo(3)]);
});
