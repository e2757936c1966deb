import { screen } from "@testing-library/react-native";
import { aimAt, openApp, press, restart, see, startCapture, type } from "../support/user.js";

const WALL_PATCH = [
  [1, 1, 0],
  [3, 1, 0],
  [3, 2, 0],
  [1, 2, 0],
];

async function measureWallPatch(options) {
  const device = await openApp({ noise: { hitM: 0, depthM: 0, meshM: 0 }, ...options });
  await startCapture(device, "Measure");
  await press("Area");
  for (const corner of WALL_PATCH) {
    await aimAt(device, corner);
    await press("Add point");
  }
  await press("Done");
  return device;
}

async function openMaterials(device) {
  await restart(device);
  for (const label of ["Project 1", "More for Measurement 1", "Materials"]) await press(label);
  return device;
}

async function typePaintFor(areaText, options) {
  const device = await openMaterials(await measureWallPatch(options));
  await press("Paint");
  await press("Typed size");
  type("Area", areaText);
  return device;
}

test("check 8: paint on a 20 m² wall with 10 % waste is 22 m²", async () => {
  await typePaintFor("20");
  type("Waste", "10");

  expect(screen.getByText("22.00 m²")).toBeOnTheScreen();
  expect(screen.getByText("3.67 L")).toBeOnTheScreen();
});

test("an imperial project takes square feet and answers in gallons", async () => {
  await typePaintFor("400", { usesImperial: true });

  expect(screen.getByText("440.0 ft²")).toBeOnTheScreen();
  expect(screen.getByText("2.20 gal")).toBeOnTheScreen();
});

test("a saved estimate is in the report after a restart", async () => {
  const device = await typePaintFor("20");
  await press("Save");

  await openMaterials(device);
  await press("Export");
  await press("PDF report");

  expect(device.shared[0].text).toMatch(/Materials.*Paint.*22\.00\sm².*3\.67\sL/);
});

test("a saved estimate can be changed", async () => {
  await typePaintFor("20");
  await press("Save");

  await press("Change Paint");
  type("Coats", "3");
  await press("Save");

  expect(await see("5.50 L")).toBeOnTheScreen();
  expect(screen.getAllByLabelText("Change Paint")).toHaveLength(1);
});

test("a saved estimate can be deleted", async () => {
  await typePaintFor("20");

  for (const label of ["Save", "Change Paint", "Delete", "Delete"]) await press(label);

  expect(screen.getByText("New estimate")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Change Paint")).toBeNull();
});

test("a size that is not a number cannot be saved", async () => {
  await typePaintFor("1,2,3");

  expect(screen.getByText("Use only one decimal sign.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});

test("going back from a changed form asks first", async () => {
  await typePaintFor("20");

  await press("Back");

  expect(await see("Leave without saving?")).toBeOnTheScreen();
});

test("a new estimate starts from the measured area", async () => {
  await openMaterials(await measureWallPatch());

  await press("Flooring");

  expect(await see("2.00 m² + 10.0 % waste")).toBeOnTheScreen();
});

test("a measurement's details lead straight to an estimate for it", async () => {
  await measureWallPatch();

  for (const label of ["List", /^1\. Area/, "Materials", "Flooring", "Save"]) await press(label);

  expect(await see(/^packs? of 2\.20\sm²$/)).toBeOnTheScreen();
});
