import { screen } from "@testing-library/react-native";
import { SCENES } from "../../dev/scenes/index.js";
import { modelSettles, scanAs, tapModel } from "../support/models.js";
import { until } from "../support/until.js";
import { aimAt, holdStill, openApp, press, restart, see, startCapture, tapAt, walk } from "../support/user.js";

async function openPhotoCapture(device, standpoint) {
  device.simulator.standAt(standpoint);
  await press("Take photos");
  await until(
    () => screen.queryByText(/more suggested$/),
    () => holdStill(device),
  );
}

async function startPhotosOfRoom() {
  const device = await openApp({ meshEdgeM: 0.1 });
  await startCapture(device, "Room");
  await walk(device);
  for (const label of ["Finish scan", "Accept all", "Living room", "Show plan", "3D"]) await press(label);
  await openPhotoCapture(device, [1.5, 1.4, 1.2]);
  return device;
}

async function photographFacade() {
  const device = await openApp({ scene: SCENES.site(), meshEdgeM: 0.14 });
  for (const label of ["New project", "Create"]) await press(label);
  await scanAs(device, "Site");
  await openPhotoCapture(device, [4, 1.3, 5]);
  await press("Take photo");
  return device;
}

test("check 9: with 50 frames, adding another is refused with a message", async () => {
  await startPhotosOfRoom();
  for (let frame = 0; frame < 50; frame++) await press("Take photo");

  await press("Take photo");

  expect(await see(/^A model takes at most 50 photos/)).toBeTruthy();
  await press("OK");
  expect(await see("50 of 50")).toBeTruthy();
});

test("a frame can be deleted and taken again", async () => {
  await photographFacade();
  for (const label of ["Photo 1", "Delete photo"]) await press(label);
  await see("0 of 50");

  await press("Take photo");

  expect(await see("1 of 50")).toBeTruthy();
});

test("a capture point on the sofa is refused with a message", async () => {
  const device = await startPhotosOfRoom();
  await aimAt(device, [2, 0.44, 2.3]);

  await tapAt(device, [2, 0.44, 2.3]);

  expect(await see(/^A capture point must lie on scanned, free floor/)).toBeTruthy();
});

test("frames that were left without a model offer Rebuild after a restart, which shows their pictures", async () => {
  const device = await photographFacade();
  await restart(device);

  for (const label of ["Project 1", "Site 1", "Rebuild"]) await press(label);
  await until(() => device.services.gl.loadTexture.mock.calls.length > 0, modelSettles);

  expect(device.services.gl.loadTexture).toHaveBeenCalledWith(expect.stringMatching(/\.jpg$/));
});

test("a distance is the same before and after a rebuild", async () => {
  const device = await photographFacade();
  async function measureTerrace() {
    await press("View from above");
    await tapModel(device, [1.5, 0.45, 1], [4.5, 0.45, 1]);
    await press("Done");
  }
  await press("Back");
  await measureTerrace();
  await press("Rebuild");
  await until(() => device.services.gl.loadTexture.mock.calls.length > 0, modelSettles);

  await measureTerrace();

  const database = await device.services.openDatabase();
  const [before, after] = await database.getAllAsync("SELECT value FROM measurements", []);
  expect(before.value).toBeCloseTo(3, 2);
  expect(after.value).toBeCloseTo(before.value, 6);
});
