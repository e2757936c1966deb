import { screen } from "@testing-library/react-native";
import { CONTROL_PLACES, PIN_PLACES, TRUE_CORNERS } from "../../dev/drift/simulateDrift.js";
import { YARD } from "../../dev/scenes/yard.js";
import { edgesOf } from "../../src/geometry/polygon.js";
import { add2, distance2 } from "../../src/geometry/vector2.js";
import { colours } from "../../src/utils/theme.js";
import { kerbPlaces } from "../measuring/stakeout/sites.js";
import { aimAtGround, openYard, pinKerbs, sight } from "../support/stakeout.js";
import { holdStill, press, restart, see, startCapture, type } from "../support/user.js";

const GREEN = { backgroundColor: colours.green.deep };

const createButton = () => screen.getByRole("button", { name: "Create" });
const readout = () => screen.getByTestId("guide-readout");
const storedTargets = ({ services }) => services.database.getAllAsync("SELECT * FROM stakeTargets ORDER BY number", []);

async function openForm(template, { controlPlaces = [] } = {}) {
  const device = await openYard();
  await startCapture(device, "Stake-out");
  for (const place of controlPlaces) await sight(device, place, "Control point");
  if (controlPlaces.length === 0) await press("Skip");
  await pinKerbs(device);
  await press("Choose layout");
  await press(template);
  return device;
}

function fillIn(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) type(label, text);
}

async function guideToSlab(options) {
  const device = await openForm("Rectangle by offsets", options);
  fillIn({ "Length along A": "4", Width: "3", "From line A": "3", "From line B": "2" });
  await press("Create");
  device.simulator.standAt([4, 1.6, 4.5]);
  await holdStill(device);
  return device;
}

async function markAt(device, places) {
  for (const place of places) {
    await aimAtGround(device, place);
    await press("Mark");
  }
}

test("check 5: with empty fields, Create is disabled, and the offsets read “On the line”", async () => {
  await openForm("Rectangle by offsets");

  expect(createButton()).toBeDisabled();
  expect(screen.getAllByText("Enter a value.")).toHaveLength(2);
  expect(screen.getAllByText("On the line")).toHaveLength(2);
});

test("check 5: “3,5” and “2.0” enable Create, and the rectangle is 3.5 × 2.0 m", async () => {
  const device = await openForm("Rectangle by offsets");

  fillIn({ "Length along A": "3,5", Width: "2.0" });
  expect(createButton()).toBeEnabled();
  await press("Create");

  const corners = (await storedTargets(device)).map((target) => JSON.parse(target.designPos));
  const sidesM = edgesOf(corners).map((side) => distance2(...side));
  expect(sidesM).toEqual([3.5, 2, 3.5, 2].map((lengthM) => expect.closeTo(lengthM, 6)));
});

test("check 6: 1 cm from the target it is green, with one haptic tap", async () => {
  const device = await guideToSlab();
  await aimAtGround(device, add2(TRUE_CORNERS[0], [0.04, 0]));
  expect(readout()).not.toHaveStyle(GREEN);
  device.services.haptics.tap.mockClear();

  await aimAtGround(device, add2(TRUE_CORNERS[0], [0.01, 0]));

  expect(readout()).toHaveStyle(GREEN);
  expect(device.services.haptics.tap).toHaveBeenCalledTimes(1);
});

test("check 6: Mark sets the state to marked, and stores the error", async () => {
  const device = await guideToSlab();

  await markAt(device, [add2(TRUE_CORNERS[0], [0.01, 0])]);

  expect((await storedTargets(device))[0]).toMatchObject({ state: "marked", errorM: expect.closeTo(0.01, 2) });
});

test("the arrows lead to a target behind the user's back", async () => {
  const device = await guideToSlab();
  const [x, z] = TRUE_CORNERS[0];
  device.simulator.standAt([x + 0.5, 1.6, z + 1]);

  await aimAtGround(device, [x + 0.5, z + 2]);

  expect(readout()).toHaveTextContent(/↓ 2\.00 · → 0\.50/);
});

test("a double tap on Mark neither marks the next target nor asks about it", async () => {
  const device = await guideToSlab();
  await markAt(device, [TRUE_CORNERS[0]]);

  await press("Mark");

  expect(screen.getByText("1 of 4 marked")).toBeOnTheScreen();
});

test("marking 30 cm from the target asks first", async () => {
  const device = await guideToSlab();

  await markAt(device, [add2(TRUE_CORNERS[0], [0.3, 0])]);

  expect(screen.getByText(/^You are 0\.30\sm from point 1/)).toBeOnTheScreen();
  expect((await storedTargets(device))[0].state).toBe("guiding");
});

test("when the camera is interrupted on target, the green goes and nothing can be marked", async () => {
  const device = await guideToSlab();
  await aimAtGround(device, TRUE_CORNERS[0]);

  device.simulator.setFaults({ interrupted: true });
  await holdStill(device);

  expect(screen.queryByTestId("guide-readout")).toBeNull();
  expect(screen.getByRole("button", { name: "Mark" })).toBeDisabled();
});

test("the badge says that drift is unchecked until a check, and then keeps what was found", async () => {
  const device = await guideToSlab({ controlPlaces: CONTROL_PLACES });
  expect(screen.getByText(/drift unchecked/)).toBeOnTheScreen();

  await sight(device, add2(CONTROL_PLACES[1], [0.065, 0]), "Check");
  await press("Shift the layout");

  expect(screen.getByText(/^±6\d\smm$/)).toBeOnTheScreen();
  expect(screen.getByText(/accuracy is worse than 50\smm/)).toBeOnTheScreen();
});

test("the closing check of a control point is asked for until it is made", async () => {
  const device = await guideToSlab({ controlPlaces: CONTROL_PLACES });
  await markAt(device, TRUE_CORNERS);
  expect(screen.getByText(/End with a check/)).toBeOnTheScreen();

  await sight(device, CONTROL_PLACES[1], "Check");
  await press("Leave it");

  expect(screen.queryByText(/End with a check/)).toBeNull();
});

test("an outline that misses closing by 11 mm cannot be created, and says by how much", async () => {
  await openForm("Outline by sides and angles");

  fillIn({ "Side 1–2": "4", "Side 2–3": "3", "Side 3–4": "4", "Side 4–1": "2,989" });
  fillIn({ "Angle at 2": "90", "Angle at 3": "90", "Angle at 4": "90" });

  expect(await see(/misses its first corner by 11\smm/)).toBeOnTheScreen();
  expect(createButton()).toBeDisabled();
});

test("the last mark leads to the comparison, whose taped values reach the report with its plan and picture", async () => {
  const device = await guideToSlab();
  await markAt(device, TRUE_CORNERS);
  for (const label of ["Picture", "Compare", "Tape: Diagonal 1–3"]) await press(label);
  type("Taped length", "5,04");

  for (const label of ["Save", "Export", "PDF report"]) await press(label);

  const parts = [/Diagonal 1–3.*?5\.04\sm.*?40\smm/, />8[78]\.\d°<\/text>/, /data:image\/jpeg/, /not survey-grade/];
  for (const part of parts) expect(device.shared[0].text).toMatch(part);
});

test("going back to the plan and on again needs no new search for the place", async () => {
  const device = await guideToSlab();
  device.simulator.setFaults({ relocalisingFails: true });

  await press("Back");
  await press("Stake out");
  await aimAtGround(device, TRUE_CORNERS[0]);

  expect(readout()).toHaveStyle(GREEN);
});

test("when the place is not recognised another day, pinning the kerbs again carries on at the next target", async () => {
  const device = await guideToSlab();
  await markAt(device, [TRUE_CORNERS[0]]);
  device.simulator.setFaults({ relocalisingFails: true });
  await restart(device);
  device.simulator.standAt([3, 1.6, 2.5]);

  for (const label of ["Project 1", "Stake-out 1", "Stake out", "Stop looking", "Pin the lines again"])
    await press(label);
  await pinKerbs(device, kerbPlaces(YARD.kerbAngleDeg, [6, 2], [4.5, 0.5]));
  await press("Yes, carry on");
  await aimAtGround(device, TRUE_CORNERS[1]);

  expect(readout()).toHaveTextContent(/^On point 2/);
});

test("a setup that was left after one pin, and is not recognised, can be started over", async () => {
  const device = await openYard();
  await startCapture(device, "Stake-out", "Skip");
  await sight(device, PIN_PLACES[0], "Pin A1");
  device.simulator.setFaults({ relocalisingFails: true });
  await restart(device);

  for (const label of ["Project 1", "Stake-out 1", "Stop looking", "Start over", "Skip"]) await press(label);
  await pinKerbs(device);

  expect(screen.getByText(/^8[78]\.\d° between the lines/)).toBeOnTheScreen();
});

test("a fence by its largest spacing shows its posts before it is created", async () => {
  await openForm("Divide a line");
  await press("By spacing");

  fillIn({ Length: "10", "Largest spacing": "2,4" });

  expect(await see(/^6 points, 2\.00\sm apart/)).toBeOnTheScreen();
});
