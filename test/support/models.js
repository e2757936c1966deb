// What a user does in 3D Scan and the model viewer, through the real screens.
import { act, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { pause } from "../../src/utils/jobs.js";
import { holdStill, press, settle, walk } from "./user.js";

// Looking through the screen takes longer than a job's slice, so a job gets this long between two looks.
const WORKING_MS = 200;

const nextFrame = () => act(() => new Promise(requestAnimationFrame));
const isModelReady = () =>
  screen.queryAllByTestId("gl").length > 0 &&
  screen.queryAllByText(/^(Opening the model|Working it out|Finding the floor)/).length === 0;

/** Waits until the model is drawn, and nothing is being opened or worked out, for as long as the test may run. */
export async function modelSettles() {
  await settle();
  while (!isModelReady()) await act(() => pause(WORKING_MS));
  await nextFrame();
}

/** From a project's screen: scans the scene as this kind, and waits for the model. */
export async function scanAs(device, kindName) {
  for (const label of ["New capture", "3D Scan", kindName]) await press(label);
  await holdStill(device);
  await walk(device);
  await press("Finish scan");
  await modelSettles();
}

/** Taps a point of the scan that the viewer shows. */
export async function tapScanPoint({ services }, point) {
  await modelSettles();
  act(() => fireGestureHandler(getByGestureTestId("model-tap"), [services.gl.pixelOf(point)]));
  await modelSettles();
}

/** Taps points of the scene on the model of the latest scan. */
export async function tapModel(device, ...points) {
  for (const point of points) await tapScanPoint(device, device.simulator.toSession(point));
}
