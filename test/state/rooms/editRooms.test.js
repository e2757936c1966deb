import { setSizes } from "../../../src/measuring/rooms/corrections/correct.js";
import { roomsOf } from "../../../src/measuring/rooms/roomRows.js";
import { correctRoom, deleteRoom } from "../../../src/state/rooms/editRooms.js";
import { twoRooms } from "../../support/plans.js";
import { appWithRooms } from "../../support/savedRooms.js";
import { english } from "../../support/testApp.js";

const SOCKETS = [1, 6].map((x) => ({ category: "socket", position: [x, 0.3, 3], heightM: 0.3 }));

const correct = ({ app, captureId }, roomId, elementId, sizes) =>
  correctRoom(app, captureId, roomId, english, (room) => setSizes(room, elementId, sizes));

test("a correction leaves the other rooms as they are", async () => {
  const context = await appWithRooms(twoRooms(), SOCKETS);
  const [, kitchen] = roomsOf(context.record());

  await correct(context, "Hall", "wall-2", { lengthM: 3.2 });

  expect(roomsOf(context.record())[1]).toEqual(kitchen);
});

test("a socket is saved where its wall has moved to", async () => {
  const context = await appWithRooms(twoRooms(), SOCKETS);

  await correct(context, "Hall", "wall-2", { lengthM: 3.2 });

  expect(context.record().markers[0].position[2]).toBeCloseTo(3.2);
});

test("a deleted room takes its own markers, and no others", async () => {
  const { app, captureId, record } = await appWithRooms(twoRooms(), SOCKETS);

  await deleteRoom(app, captureId, "Hall");

  expect(roomsOf(record())).toMatchObject([{ name: "Kitchen", markers: [{ position: [6, 0.3, 3] }] }]);
});
