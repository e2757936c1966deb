// What a user does in 3D Scan and the model viewer, through the real screens.
import { act, screen, waitFor } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { pause } from "../../src/utils/jobs.js";
import { holdStill, press, walk } from "./user.js";

const PATIENCE = { timeout: 60_000 };
const FRAME_MS = 30;

/** Waits until the model is drawn, and nothing is being opened or worked out. */
export async function modelSettles() {
  await act(() => pause(FRAME_MS));
  await screen.findAllByTestId("gl", {}, PATIENCE);
  // A count, since a failed try would spend seconds on describing an element.
  await waitFor(() => expect(screen.queryAllByText(/^(Opening the model|Working it out)/).length).toBe(0), PATIENCE);
  await act(() => pause(FRAME_MS));
}

/** From a project's screen: scans the scene as this kind, and waits for the model. */
export async function scanAs(device, kindName) {
  for (const label of ["New capture", "3D Scan", kindName]) await press(label);
  await holdStill(device);
  await walk(device);
  await press("Finish scan");
  await modelSettles();
}

/** Taps points of the scene on the model of the latest scan. */
export async function tapModel({ services, simulator }, ...points) {
  for (const point of points) {
    await modelSettles();
    act(() => fireGestureHandler(getByGestureTestId("model-tap"), [services.gl.pixelOf(simulator.toSession(point))]));
  }
  await modelSettles();
}
