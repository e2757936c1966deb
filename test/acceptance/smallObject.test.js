import { screen } from "@testing-library/react-native";
import { unzipSync } from "fflate";
import { SCENES } from "../../dev/scenes/index.js";
import { modelSettles, tapScanPoint } from "../support/models.js";
import { goRoundObject } from "../support/smallObject.js";
import { holdStill, openApp, press, restart, see, startCapture } from "../support/user.js";

const MODES = ["Measure", "Room", "Element", "3D Scan", "Small object", "Stake-out", "Excavation"];
const TRUE_SIZES = "200 mm × 120 mm × 180 mm";

async function openWith(faults) {
  const device = await openApp({ scene: SCENES.smallObject(), meshEdgeM: 0.5 });
  device.simulator.setFaults(faults);
  return device;
}

async function startObject(faults = {}) {
  const device = await openWith(faults);
  await startCapture(device, "Small object");
  return device;
}

async function takePhotos(device, count) {
  await goRoundObject(device, count, async () => {
    await holdStill(device, 3);
    await press("Take photo");
  });
}

const isShown = (text) => screen.queryAllByText(text).length > 0;

/** The simulated build moves on only with the simulator's frames. */
async function waitForText(device, text) {
  while (!isShown(text)) await holdStill(device);
}

async function builtObject() {
  const device = await startObject();
  await takePhotos(device, 10);
  await press("Build model");
  await waitForText(device, TRUE_SIZES);
  return device;
}

async function measureAlongRidge(device) {
  await press("View from above");
  for (const x of [-0.004, 0.004]) await tapScanPoint(device, [x, 0.16, 0]);
  await press("Done");
}

test("check 4: on a device without a depth sensor, only Small object is enabled", async () => {
  await openWith({ noLidar: true });

  for (const label of ["New project", "Create", "New capture"]) await press(label);

  const isEnabled = (name) => !screen.getByRole("button", { name }).props.accessibilityState.disabled;
  expect(MODES.filter(isEnabled)).toEqual(["Small object"]);
  expect(await see("This device has no LiDAR")).toBeTruthy();
});

test("a device that cannot build says so before the first photo, and shares the photos as a zip", async () => {
  const device = await startObject({ noLidar: true });
  await see("This device can’t build the model");
  await press("Take photos");
  await takePhotos(device, 2);

  for (const label of ["Done", "Share photos"]) await press(label);

  expect(Object.keys(unzipSync(device.shared[0].bytes))).toEqual(["photo-01.jpg", "photo-02.jpg", "positions.csv"]);
});

test("photo 51 of a small object is refused with a message", async () => {
  await startObject();
  for (let frame = 0; frame < 50; frame++) await press("Take photo");

  await press("Take photo");

  expect(await see(/^A model takes at most 50 photos/)).toBeTruthy();
});

test("too few photos are refused while the camera is still open", async () => {
  await takePhotos(await startObject(), 2);

  await press("Build model");

  expect(await see(/^A model needs at least 10 photos/)).toBeTruthy();
});

test("a built object has its W × D × H in the list after a restart", async () => {
  await restart(await builtObject());

  await press("Project 1");

  expect(await see(TRUE_SIZES)).toBeTruthy();
});

test("a short distance on the model reads in millimetres, also in the CSV", async () => {
  const device = await builtObject();
  await measureAlongRidge(device);
  await see("8 mm");

  for (const label of ["Export", "CSV tables"]) await press(label);

  expect(device.shared[0].text).toContain("Distance,8,mm");
});

test("after another photo the model can be rebuilt, and keeps its measurements", async () => {
  const device = await builtObject();
  await measureAlongRidge(device);
  await press("More photos");
  await holdStill(device);
  for (const label of ["Take photo", "Back", "Rebuild"]) await press(label);
  while (isShown("Processing…")) await holdStill(device);
  await modelSettles();

  for (const label of ["Export", "CSV tables"]) await press(label);

  expect(device.shared[0].text).toMatch(/Photos,11,.*Distance,8,mm/s);
});

test("a failed build says why, and is retried from the saved photos after a restart", async () => {
  const device = await startObject({ buildFails: true });
  await takePhotos(device, 10);
  await press("Build model");
  await waitForText(device, /^The model could not be built/);
  device.simulator.setFaults({ buildFails: false });
  await restart(device);

  for (const label of ["Project 1", "Object 1", "Retry"]) await press(label);
  await waitForText(device, /^Width/);

  expect(await see(TRUE_SIZES)).toBeTruthy();
});

test("photos from one spot give a model whose measuring is off, with the reason", async () => {
  const device = await startObject();
  for (let frame = 0; frame < 10; frame++) await press("Take photo");

  await press("Build model");
  await waitForText(device, /measuring is off. The photos were taken from too few sides/);

  expect(screen.queryAllByText(/^Distance$|\d\smm$/).length).toBe(0);
});
