import { range } from "d3-array";
import { meshOfShape } from "../../../dev/scenes/sampling.js";
import { faceCountOf } from "../../../src/geometry/mesh.js";
import { ownFacesOf } from "../../../src/measuring/rooms/ownFaces.js";
import { outlineOf } from "../../../src/measuring/rooms/room.js";
import { requireNewRoom, roomNearest, standpointInNewRoom } from "../../../src/measuring/rooms/whichRoom.js";
import { finishJob } from "../../../src/utils/jobs.js";
import { shellOf } from "../../support/roomScans.js";
import { rectangularRoom } from "../../support/rooms.js";

const hall = { ...rectangularRoom(), name: "Hall" };
const kitchen = rectangularRoom({ origin: [4.12, 0] });
const upstairs = { ...rectangularRoom({ heightM: 5.3 }), floorY: 2.8 };

const walking = (fromX, toX) => range(fromX, toX, Math.sign(toX - fromX) * 0.25).map((x) => [x, 1.4, 1.5]);
const turningAt = (x) => range(14).map(() => [x, 1.4, 1.5]);

test("a socket belongs to the room on its own side of a wall", () => {
  expect(roomNearest([hall, kitchen], [4.11, 0.3, 1])).toBe(kitchen);
});

test("a socket upstairs does not belong to the room below", () => {
  expect(roomNearest([hall, upstairs], [2, 3.1, 0])).toBe(upstairs);
});

test("the standpoint is where the user looked around, not in the corridor on the way", () => {
  expect(standpointInNewRoom([hall], [...walking(2, 16), ...turningAt(16)])).toEqual([16, 1.4, 1.5]);
});

test("the standpoint is in the new room although the user finished back in the old one", () => {
  expect(standpointInNewRoom([hall], [...turningAt(6), ...walking(6, 3)])).toEqual([6, 1.4, 1.5]);
});

test("a scan made inside a finished room is refused", () => {
  expect(() => standpointInNewRoom([hall], turningAt(2))).toThrow("rooms.scannedAlready");
});

test("a room that covers a finished one is refused", () => {
  expect(() => requireNewRoom([hall], rectangularRoom({ widthM: 7 }))).toThrow("rooms.scannedAlready");
});

test.each([
  ["next door, overlapping by a little drift", rectangularRoom({ origin: [3.95, 0] })],
  ["straight above", upstairs],
])("a room %s is new", (_, found) => {
  expect(requireNewRoom([hall], found)).toBe(found);
});

test("a room's own faces leave out the room next door", () => {
  const meshOf = (rooms) =>
    meshOfShape(
      rooms.flatMap((room) => shellOf({ outline: outlineOf(room) })),
      { edgeM: 0.25 },
    );

  const own = finishJob(ownFacesOf(kitchen, meshOf([hall, kitchen]), [hall, kitchen]));

  expect(faceCountOf(own)).toBe(faceCountOf(meshOf([kitchen])));
});
