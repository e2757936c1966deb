import { act, screen } from "@testing-library/react-native";
import { SCENES } from "../../dev/scenes/index.js";
import OverlayLayer from "../../src/components/stage/OverlayLayer.js";
import { distanceToRing } from "../../src/geometry/polygon.js";
import { distance2, toPlan } from "../../src/geometry/vector2.js";
import { distinctOpeningsOf } from "../../src/measuring/plans/sharedOpenings.js";
import { centreOfOpening, outlineOf } from "../../src/measuring/rooms/room.js";
import { roomsOf } from "../../src/measuring/rooms/roomRows.js";
import { createStore } from "../../src/storage/store.js";
import { until } from "../support/until.js";
import { aimAt, holdStill, openApp, press, restart, see, settle, startCapture, type, walk } from "../support/user.js";

const ORANGE = "#FF9500";
const FIVE_SECONDS_OF_FRAMES = 150;

async function startRoom() {
  const device = await openApp({ scene: SCENES.flat(), meshEdgeM: 0.1 });
  await startCapture(device, "Room");
  return device;
}

async function scan(device, roomName) {
  await walk(device, roomName);
  await press("Finish scan");
  await see("Accept");
  await holdStill(device);
}

async function scanLivingRoom() {
  const device = await startRoom();
  await scan(device, "living");
  return device;
}

async function walkIntoKitchen(device) {
  device.simulator.standAt([5.6, 1.4, 1.65]);
  await holdStill(device);
  await holdStill(device);
}

async function goOnFromLivingRoom() {
  const device = await scanLivingRoom();
  for (const label of ["Accept all", "Living room", "Next room"]) await press(label);
  return device;
}

async function reopenPlan(device) {
  await restart(device);
  for (const label of ["Project 1", "Floor plan 1"]) await press(label);
}

/** Closes the app, and reads what it has stored. */
async function storedRooms({ services }) {
  screen.unmount();
  await settle();
  const store = createStore(services);
  await store.open();
  const [capture] = await store.select("captures", "type", "room");
  return roomsOf(await store.readCapture(capture.id));
}

/** The distance between the two faces of the doorway that two rooms share. */
function doorwayDepthM(rooms) {
  const { sides } = distinctOpeningsOf(rooms).find((opening) => opening.sides.length === 2);
  return distance2(...sides.map(({ room, opening }) => centreOfOpening(room, opening)));
}

const orangeLines = () => screen.UNSAFE_queryAllByType(OverlayLayer).filter(({ props }) => props.colour === ORANGE);

test("check 10: a soffit has an orange edge with its step, and the PDF a Ceiling section with the sloped area", async () => {
  const device = await scanLivingRoom();
  expect(orangeLines()).toHaveLength(1);
  expect(screen.getByText(/^Step 0\.30\sm$/)).toBeOnTheScreen();

  for (const label of ["Accept all", "Show plan", "Export", /PDF/]) await press(label);

  // 5 m along a slope that rises 0.75 m in 1.5 m is 8.39 m².
  expect(device.shared[0].text).toMatch(/>Ceiling<.*True sloped area.*8\.(3[5-9]|4[0-3])\sm²/s);
});

test("Planes hides the ceilings and their edges", async () => {
  await scanLivingRoom();

  await press("Planes");

  expect(orangeLines()).toEqual([]);
});

test("the scan says what is missing until all has been seen", async () => {
  const device = await startRoom();
  await aimAt(device, [2.5, 0, 1.5]);
  await holdStill(device, 60);
  expect(screen.getByText(/A wall is missing behind you|scan the floor/)).toBeOnTheScreen();

  await walk(device, "living");
  await until(
    () => screen.queryByText(/then finish/),
    () => holdStill(device),
  );

  expect(screen.getByText(/then finish/)).toBeOnTheScreen();
});

test("a typed length is saved by Accept, and can be undone", async () => {
  await scanLivingRoom();
  const scannedM = Number(screen.getByLabelText("Length").props.value);

  type("Length", `${(1.1 * scannedM).toFixed(3)}`);
  for (const label of ["Accept", "Accept all"]) await press(label);
  expect(screen.getByText(/^Room 1 · (21\.9|22\.0)\d\sm²/)).toBeOnTheScreen();

  for (const label of ["Undo", "Undo"]) await press(label);
  expect(screen.getByLabelText("Length")).toHaveDisplayValue(String(scannedM));
});

test("going back with a length typed asks first", async () => {
  await scanLivingRoom();
  type("Length", "5.02");

  await press("Back");

  expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
});

test("a door's top edge is placed again where the user aims", async () => {
  const device = await scanLivingRoom();
  for (const label of ["Accept", "Accept", "Accept", "Accept", "Move edge", "Top"]) await press(label);

  await aimAt(device, [5, 2.15, 1.65]);
  await press("Place here");

  expect(screen.getByLabelText("Height")).toHaveDisplayValue(/^(214[5-9]|215[0-5])$/);
});

test("a missed window is added from two corners", async () => {
  const device = await scanLivingRoom();

  for (const label of ["Add", "Window"]) await press(label);
  for (const corner of [
    [1, 2, 0],
    [1.8, 1, 0],
  ]) {
    await aimAt(device, corner);
    await press("Place here");
  }

  expect(screen.getByText(/^Window W2/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Width")).toHaveDisplayValue(/^(79[5-9]|80[0-5])$/);
});

test("where no outline is found, the room is made from tapped corners", async () => {
  const device = await startRoom();
  await aimAt(device, [2.5, 0, 1.5]);
  await press("Finish scan");

  await press("Tap the corners");
  for (const [x, z] of [
    [0, 0],
    [5, 0],
    [5, 4],
    [0, 4],
  ]) {
    await aimAt(device, [x, 1, z]);
    await press("Add corner");
    act(() => device.simulator.jumpPose());
  }
  for (const label of ["Done", "Accept all"]) await press(label);

  expect(screen.getByText(/^Room 1 · (19\.9|20\.0)\d\sm²/)).toBeOnTheScreen();
});

test("the next room and the markers fit the first room through jumps in tracking", async () => {
  const device = await scanLivingRoom();
  act(() => device.simulator.jumpPose());
  await press("Add");
  await aimAt(device, [2, 0.3, 0]);
  for (const label of ["Place here", "Done", "Accept all", "Next room"]) await press(label);

  await walkIntoKitchen(device);
  act(() => device.simulator.jumpPose());
  await scan(device, "kitchen");

  const [living, kitchen] = await storedRooms(device);
  expect(kitchen.walls).toHaveLength(6);
  expect(doorwayDepthM([living, kitchen])).toBeCloseTo(0.12, 2);
  expect(distanceToRing(toPlan(living.markers[0].position), outlineOf(living))).toBeLessThan(0.005);
});

test("a room added another day fits the first", async () => {
  const device = await scanLivingRoom();
  for (const label of ["Accept all", "Show plan"]) await press(label);
  await reopenPlan(device);

  await press("Add room");
  await holdStill(device);
  await walkIntoKitchen(device);
  await scan(device, "kitchen");

  expect(doorwayDepthM(await storedRooms(device))).toBeCloseTo(0.12, 2);
});

test("a room that is scanned a second time is not doubled", async () => {
  const device = await goOnFromLivingRoom();
  await walkIntoKitchen(device);

  for (let round = 0; round < 3; round++) await walk(device, "living");
  await press("Finish scan");
  await see("Scan more");

  expect(screen.getByText(/“Living room” is already in the plan/)).toBeOnTheScreen();
});

test("a later room that was cut off leaves the finished one, and can be deleted", async () => {
  const device = await goOnFromLivingRoom();
  await walkIntoKitchen(device);
  await holdStill(device, FIVE_SECONDS_OF_FRAMES);
  await reopenPlan(device);
  expect(screen.getByText("Open what is ready")).toBeOnTheScreen();

  for (const label of ["Delete the unfinished scan", "Delete"]) await press(label);
  await see("Add room");
  await press("Back");

  expect(screen.getByText(/^1 room · (19\.9|20\.0)\d\sm²/)).toBeOnTheScreen();
});
