// What a user does, through the real screens.
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { setUpTests } from "react-native-reanimated";
import App from "../../App.js";
import { PHONE_SIZE } from "../../dev/sensor/createSimulator.js";
import { pause } from "../../src/utils/jobs.js";
import { createTestDevice } from "./testDevice.js";

const PATIENCE = { timeout: 30_000 };
const FRAMES_TO_HOLD_STILL = 10;

setUpTests();
Dimensions.set({ window: { ...PHONE_SIZE, scale: 3, fontScale: 1 } });

/** Lets everything that is not a long job come to its end. */
export const settle = () => act(() => pause(0));

export async function launchOn(device) {
  render(<App services={device.services} />);
  await screen.findAllByRole("heading", {}, PATIENCE);
  await settle();
  return device;
}

/** Opens the app on a new device, and gives the device. The options are createTestDevice's. */
export const openApp = async (options) => launchOn(await createTestDevice(options));

export async function restart(device) {
  screen.unmount();
  await settle();
  await launchOn(device);
}

/** Presses the control with this label, once it is there, and waits for what it starts. */
export async function press(label) {
  const controls = await screen.findAllByRole(/button|radio|switch/, { name: label }, PATIENCE);
  fireEvent.press(controls.at(-1));
  await settle();
  await waitFor(() => expect(screen.queryAllByRole(/button|radio|switch/, { busy: true }).length).toBe(0), PATIENCE);
}

export function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Waits for a text, also through a long job. */
export const see = async (text) => (await screen.findAllByText(text, {}, PATIENCE))[0];

/** From the start screen, in English: a new project, and a capture by the picker's `choices`. */
export async function startCapture(device, ...choices) {
  for (const label of ["New project", "Create", "New capture", ...choices]) await press(label);
  await holdStill(device);
}

export async function holdStill({ simulator }, frames = FRAMES_TO_HOLD_STILL) {
  await act(async () => {
    for (let frame = 0; frame < frames; frame++) {
      simulator.tick();
      await pause(0);
    }
  });
}

/** Puts the reticle on a point of the scene. */
export async function aimAt(device, point) {
  device.simulator.lookAt(point);
  await holdStill(device);
}

export async function walk({ simulator }, name) {
  await act(() => simulator.walk(name, () => pause(0)));
}

export function pixelOf({ simulator }, point) {
  const [x, y] = simulator.screenPlaceOf(point);
  return { x: x * PHONE_SIZE.width, y: y * PHONE_SIZE.height };
}

/** Taps a point of the scene in the camera's picture, and waits for the haptic tap or the message that answers. */
export async function tapAt(device, point) {
  const { tap } = device.services.haptics;
  tap.mockClear();
  act(() => fireGestureHandler(getByGestureTestId("tap"), [pixelOf(device, point)]));
  await waitFor(
    () => expect(tap.mock.calls.length > 0 || screen.queryByText("That didn’t work")).toBeTruthy(),
    PATIENCE,
  );
  await settle();
}
