import { act } from "@testing-library/react-native";
import { createStore, useStore } from "zustand";
import { createTestDevice } from "../support/testDevice.js";
import { launchOn, press, see, startCapture, tapAt } from "../support/user.js";

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, "error").mockImplementation(() => {}));
afterEach(() => console.error.mockRestore());

/** Measures a metre, after which the camera's view throws. */
async function crashWhileMeasuring() {
  const device = await createTestDevice();
  const isBroken = createStore(() => false);
  device.services.sensor.CameraView = function BreakingView() {
    if (useStore(isBroken)) throw new Error("the view broke");
    return null;
  };
  jest.spyOn(device.services.sensor, "stopSession");
  await launchOn(device);
  await startCapture(device, "Measure");
  await tapAt(device, [1, 1, 0]);
  await tapAt(device, [2, 1, 0]);
  await act(async () => isBroken.setState(true));
  return device;
}

test("a screen that breaks gives way to a message with the cause", async () => {
  await crashWhileMeasuring();

  expect(await see(/What you saved earlier is safe.*the view broke/)).toBeOnTheScreen();
});

test("Retry leads to the projects, where the capture still is", async () => {
  await crashWhileMeasuring();

  await press("Retry");
  await press("Project 1");

  expect(await see("Measurement 1")).toBeOnTheScreen();
});

test("the camera does not stay on after a screen has broken", async () => {
  const device = await crashWhileMeasuring();

  await press("Retry");

  expect(device.services.sensor.stopSession).toHaveBeenCalled();
});
