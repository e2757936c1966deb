import { act, screen, waitFor } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { textsOfSvg } from "../support/drawings.js";
import { openYard, pinKerbs } from "../support/stakeout.js";
import { tapDrawing } from "../support/tapDrawing.js";
import { holdStill, press, restart, see, startCapture, type, walk } from "../support/user.js";

async function createSlab(offsetText) {
  for (const label of ["Choose layout", "Rectangle by offsets"]) await press(label);
  type("Length along A", "4 m");
  type("Width", "3 m");
  type("From line A", offsetText);
  type("From line B", offsetText);
  await press("Create");
}

async function typeSizes() {
  await see("Depth");
  type("Depth", "1 m");
  type("Working space", "0,5 m");
  type("Slope (H : V)", "1:1");
  await see(/truckloads of/);
}

/** From the picker, so far from the kerbs that pinning them shows little of the slab's ground. */
async function digSlab({ walksOverGround, ...options } = {}) {
  const device = await openYard(options);
  await startCapture(device, "Excavation");
  await pinKerbs(device);
  if (walksOverGround) await walk(device, "ground");
  await createSlab("6 m");
  await typeSizes();
  return device;
}

async function digStakedSlab() {
  const device = await openYard();
  await startCapture(device, "Stake-out", "Skip");
  await pinKerbs(device);
  await createSlab("6 m");
  for (const label of ["Back", "Excavation"]) await press(label);
  await typeSizes();
  return device;
}

async function seeInSection(text) {
  const sectionTexts = () => textsOfSvg(screen.getAllByTestId("page").at(-2).props.html).join();
  await waitFor(() => expect(sectionTexts()).toMatch(text), { timeout: 30_000 });
}

test("check 7: a 4 × 3 m layout, 1 m deep, with 0.5 m of working space at 1:1, gives cut, loose and truckloads", async () => {
  await digSlab();

  expect(screen.getByLabelText("Bulk factor")).toHaveDisplayValue("1.25");
  expect(await see("30.33 m³")).toBeOnTheScreen();
  expect(screen.getByText("37.92 m³")).toBeOnTheScreen();
  expect(screen.getByText("4 truckloads of 10.00 m³")).toBeOnTheScreen();
});

test("an imperial project answers in cubic yards", async () => {
  await digSlab({ usesImperial: true });

  expect(await see("39.67 yd³")).toBeOnTheScreen();
});

test("on ground that was walked over, the prismoidal cut stands beside the scanned one, which counts", async () => {
  await digSlab({ walksOverGround: true });

  expect(screen.getByText("30.33 m³")).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Scanned" })).toBeChecked();
});

test("Level makes the prismoidal cut give the loose volume", async () => {
  await digSlab({ walksOverGround: true });

  await press("Level");

  expect(screen.getByText("37.92 m³")).toBeOnTheScreen();
});

test("with too little ground, the screen says what to scan and leads there", async () => {
  const device = await digSlab();
  await see(/Walk over the whole layout and 1\.50\sm around it/);

  await press("Scan more ground");
  await holdStill(device);
  await walk(device, "ground");
  await press("Done");

  expect(await see("Against the scanned ground")).toBeOnTheScreen();
});

test("a depth that is typed just before leaving is there after a restart", async () => {
  const device = await digSlab();
  type("Depth", "1,2");
  await press("Back");
  await see(/^39\.26\sm³/);

  await restart(device);
  for (const label of ["Project 1", "Excavation 1"]) await press(label);

  expect(screen.getByLabelText("Depth")).toHaveDisplayValue("1.2");
});

test("no figures stand beside a size that is not a number", async () => {
  await digSlab();

  type("Depth", "1,2,3");

  expect(screen.queryByText("37.92 m³")).toBeNull();
  expect(await see("Use only one decimal sign.")).toBeOnTheScreen();
});

test("the old figures are shown as busy until those of a new depth have come", async () => {
  await digSlab();

  type("Depth", "1,2");

  expect(screen.getByTestId("figures")).toBeBusy();
  await see("39.26 m³");
  expect(screen.getByTestId("figures")).not.toBeBusy();
});

test("a slope of 1:1.5, which trades read both ways, is asked for as one number", async () => {
  await digSlab();

  type("Slope (H : V)", "1:1.5");

  expect(await see(/Enter only the horizontal run/)).toBeOnTheScreen();
});

test("a change that could not be saved is saved by Retry", async () => {
  const { services } = await digSlab();
  jest.spyOn(services.database, "runAsync").mockRejectedValueOnce(new Error("The disk is full."));
  type("Truck capacity", "7");

  await press("Retry");

  expect(await see("6 truckloads of 7.00 m³")).toBeOnTheScreen();
});

test("Materials gives the same truckloads, for the excavation's own truck", async () => {
  await digSlab();
  type("Truck capacity", "7");
  await see("6 truckloads of 7.00 m³");

  await press("Materials");

  expect(screen.getByText("6")).toBeOnTheScreen();
  expect(screen.getByText("truckloads of 7.00 m³")).toBeOnTheScreen();
});

test("two taps across the plan turn the section from the dig's length to its width", async () => {
  await digSlab();
  await press("Section");
  await seeInSection(/7\.00\sm,5\.00\sm/);

  await tapDrawing([-2, -4]);
  await tapDrawing([-2.1, 4]);

  await seeInSection(/6\.00\sm,4\.00\sm/);
});

test("a report from the 3D view has the plan, the section and a picture", async () => {
  const { shared } = await digSlab();
  await press("3D view");
  await see("Depth of cut");

  for (const label of ["Export", "PDF report"]) await press(label);

  expect(shared[0].text).toMatch(/<h3>Plan<.*<h3>Section S1–S2<.*<image /s);
});

test("a stake-out's slab leads on to an excavation", async () => {
  await digStakedSlab();

  expect(await see("30.33 m³")).toBeOnTheScreen();
});

test("ground that is scanned for a stake-out's excavation counts, also when the camera is left by Back", async () => {
  const device = await digStakedSlab();

  await press("Scan more ground");
  await holdStill(device);
  await walk(device, "ground");
  await press("Back");

  expect(await see("Against the scanned ground")).toBeOnTheScreen();
});

test("above the keyboard, the figures stay and the footer gives way to the fields", async () => {
  await digSlab();

  await act(async () => DeviceEventEmitter.emit("keyboardWillShow", { endCoordinates: { screenY: 400 } }));

  expect(screen.getByLabelText("Truckloads 4")).toBeOnTheScreen();
  expect(screen.queryByText("Export")).toBeNull();
});
