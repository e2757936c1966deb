import { screen } from "@testing-library/react-native";
import { changeCapture } from "../../src/state/captures.js";
import { twoRooms } from "../support/plans.js";
import { appWithRooms } from "../support/savedRooms.js";
import { aimAt, launchOn, openApp, press, see, startCapture } from "../support/user.js";

const buttonLabels = () => screen.getAllByRole("button").map((button) => button.props.accessibilityLabel);

test("a plan whose photo model was cut off offers to retry or open it, and has no scan to resume", async () => {
  const device = await appWithRooms(twoRooms());
  await changeCapture(device.app, device.captureId, { status: "processing" });
  await launchOn(device);

  for (const label of ["Villa", "Floor plan 1"]) await press(label);

  expect(buttonLabels()).toEqual(["Back", "Retry", "Open what is ready"]);
});

test("a scan in which no room was found offers more scanning, not a retry that would fail again", async () => {
  const device = await openApp();
  await startCapture(device, "Room");
  await aimAt(device, [1.5, 0, 1]);
  await press("Finish scan");
  await see("Scan more");

  for (const label of ["Back", "Floor plan 1"]) await press(label);

  expect(buttonLabels()).toEqual(["Back", "Go on scanning", "Start a new scan"]);
});
