import { act, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { until } from "../support/until.js";
import {
  aimAt,
  holdStill,
  openApp,
  pixelOf,
  press,
  restart,
  see,
  startCapture,
  tapAt,
  type,
  walk,
} from "../support/user.js";

const RELOCALISING_LIMIT_FRAMES = 31 * 30;

async function startMeasuring(options) {
  const device = await openApp(options);
  await startCapture(device, "Measure");
  return device;
}

async function measureOneMetre(options) {
  const device = await startMeasuring(options);
  await tapAt(device, [1, 1, 0]);
  await tapAt(device, [2, 1, 0]);
  return device;
}

async function addPointsAt(device, points) {
  for (const point of points) {
    await aimAt(device, point);
    await press("Add point");
  }
}

async function reopen(device) {
  await restart(device);
  await press("Project 1");
  await press("Measurement 1");
}

test("check 2: two taps a metre apart on a wall show 1.00 m", async () => {
  await measureOneMetre();

  expect(screen.getByText(/^1\.00\sm in all/)).toBeOnTheScreen();
});

test("check 2: in imperial that metre shows as about 3' 3⅜\"", async () => {
  await measureOneMetre();

  await press("Imperial");

  expect(screen.getByText(/^3' 3[¼⅜½]" in all/)).toBeOnTheScreen();
});

test("check 3: with the camera denied, a mode explains why it is needed and links to Settings", async () => {
  const device = await openApp();
  device.simulator.setFaults({ permissionDenied: true });

  await startCapture(device, "Measure");
  await press("Open Settings");

  expect(screen.getByText("Tumstock needs the camera")).toBeOnTheScreen();
  expect(device.services.cameraPermission.openSettings).toHaveBeenCalledTimes(1);
});

test("the reticle shows the distance from the last point", async () => {
  const device = await startMeasuring();
  await addPointsAt(device, [[1, 1, 0]]);

  await aimAt(device, [2.5, 1, 0]);

  expect(screen.getByTestId("live-distance")).toHaveTextContent("1.50 m");
});

test("an area on a wall has a surface, no plan area, and a perimeter", async () => {
  const device = await startMeasuring({ noise: { hitM: 0 } });
  await press("Area");

  await addPointsAt(device, [
    [1, 1, 0],
    [3, 1, 0],
    [3, 2, 0],
    [1, 2, 0],
  ]);
  for (const label of ["Done", "List", /^1\. Area/]) await press(label);

  for (const value of ["2.00 m²", "0.00 m²", "6.00 m"]) expect(screen.getByText(value)).toBeOnTheScreen();
});

test("a height is taken from the floor, not from the table under the point", async () => {
  const device = await startMeasuring();
  await walk(device, "room");
  await press("Height");

  await addPointsAt(device, [[3.1, 2.5, 1.1]]);

  expect(await see("2.50 m")).toBeOnTheScreen();
});

test("a corner under the reticle snaps, with a haptic tap", async () => {
  const device = await startMeasuring();

  await aimAt(device, [0.012, 0.006, 0]);
  await until(
    () => screen.queryByText("Corner"),
    () => holdStill(device),
  );

  expect(device.services.haptics.tap).toHaveBeenCalled();
});

test("with snapping switched off, a corner does not snap", async () => {
  const device = await startMeasuring();
  await press("Snap");

  await aimAt(device, [0.012, 0.006, 0]);
  await holdStill(device, 30);

  expect(screen.queryByText("Corner")).toBeNull();
});

test("under the loupe the point moves about a third of the finger's way", async () => {
  const device = await startMeasuring({ noise: { hitM: 0 } });
  await tapAt(device, [1, 1, 0]);
  const start = pixelOf(device, [1.5, 1, 0]);
  const end = pixelOf(device, [1.9, 1, 0]);

  act(() =>
    fireGestureHandler(getByGestureTestId("hold"), [
      { state: State.ACTIVE, ...start, translationX: 0 },
      { state: State.END, ...end, translationX: end.x - start.x },
    ]),
  );

  expect(await see(/^0\.64\sm in all/)).toBeOnTheScreen();
});

test("while tracking is lost, a hint shows and no point can be added", async () => {
  const device = await startMeasuring();

  device.simulator.setFaults({ trackingLost: true });
  await holdStill(device);

  expect(screen.getByText("Add light, or step back")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Add point" })).toBeDisabled();
});

test("the screen stays awake until the camera is left", async () => {
  const { keepAwake } = (await startMeasuring()).services;
  expect(keepAwake.stop).not.toHaveBeenCalled();

  await press("Back");

  expect(keepAwake.stop.mock.calls).toEqual([keepAwake.start.mock.calls[0]]);
});

test("a chain that was never ended is there in AR after a restart", async () => {
  const device = await measureOneMetre();

  await reopen(device);
  await holdStill(device);
  await press("List");

  expect(screen.getByRole("button", { name: "1. Distance, 1.00 m" })).toBeOnTheScreen();
});

test("when the place is not recognised, the hint shows with the capture read-only", async () => {
  const device = await measureOneMetre();
  await press("Save");
  device.simulator.setFaults({ relocalisingFails: true });

  await reopen(device);
  await holdStill(device, RELOCALISING_LIMIT_FRAMES);

  expect(screen.getByText("Move slowly around the area")).toBeOnTheScreen();
  expect(screen.getAllByText("1.00 m")).not.toEqual([]);
  expect(screen.queryByText("Add point")).toBeNull();
});

test("two taps share a PDF with the names, a picture, the value and the disclaimer", async () => {
  const device = await measureOneMetre();

  await press("Report");
  await press("PDF report");

  const [{ name, text }] = device.shared;
  expect(name).toBe("Project 1 - Measurement 1.pdf");
  for (const part of [/Project 1/, /data:image\/jpeg/, /1\.00\sm/, /not survey-grade/]) expect(text).toMatch(part);
});

test("a socket has its height on the report's picture, in feet and inches", async () => {
  const device = await startMeasuring({ usesImperial: true, noise: { hitM: 0, meshM: 0 } });
  await walk(device, "room");
  await press("Marker");
  await addPointsAt(device, [[1.5, 0.4572, 0]]);
  await see(/^1\. Socket/);

  for (const label of ["Report", "PDF report"]) await press(label);

  expect(device.shared[0].text).toMatch(/Socket, h\s1&#39;\s6&quot;/);
});

test("a label reaches the CSV", async () => {
  const device = await measureOneMetre({ noise: { hitM: 0 } });
  for (const label of ["Done", "List", /^1\. Distance/, "Label"]) await press(label);
  type("Name", "Shelf");

  for (const label of ["Save", "Close", "Report", "CSV tables"]) await press(label);

  expect(device.shared[0].text).toContain("1,Shelf,Distance,1,m");
});

test("a screenshot is shared with the disclaimer on it", async () => {
  const device = await measureOneMetre();

  for (const label of ["Report", "Screenshot", "Share"]) await press(label);

  expect(screen.getByText(/not survey-grade/)).toBeOnTheScreen();
  expect(device.shared[0].name).toBe("Project 1 - Measurement 1.jpg");
});
