import { fireEvent, screen } from "@testing-library/react-native";
import { createMemoryDatabase } from "../support/memoryStorage.js";
import { createTestDevice } from "../support/testDevice.js";
import { launchOn, openApp, press, restart, see, startCapture, tapAt, type } from "../support/user.js";

async function saveOneDistance(device) {
  await startCapture(device, "Measure");
  await tapAt(device, [1, 1, 0]);
  await tapAt(device, [2, 1, 0]);
  await press("Save");
}

const askToDelete = (name) => fireEvent(screen.getByRole("button", { name }), "accessibilityAction");

test("check 1: a fresh install shows an empty list with New project, and asks for no sign-in", async () => {
  await openApp();

  const buttons = screen.getAllByRole("button").map((button) => button.props.accessibilityLabel);

  expect(buttons).toEqual(["Settings", "New project"]);
});

test("check 12: a deleted project and its files are gone after a restart", async () => {
  const device = await openApp();
  await saveOneDistance(device);
  await press("Project PDF");
  await press("Back");
  expect(await device.services.files.list()).not.toEqual([]);

  askToDelete("Project 1");
  await press("Delete");
  await restart(device);

  expect(screen.queryByText("Project 1")).toBeNull();
  expect(await device.services.files.list()).toEqual([]);
});

test("a project stays when its deletion is cancelled", async () => {
  await openApp();
  for (const label of ["New project", "Create", "Back"]) await press(label);

  askToDelete("Project 1");
  await press("Cancel");

  expect(screen.getByText("Project 1")).toBeOnTheScreen();
});

test("a project's card counts its captures", async () => {
  await saveOneDistance(await openApp());

  await press("Back");

  expect(screen.getByText(/ · 1 capture$/)).toBeOnTheScreen();
});

test("a capture that is left with nothing in it is not kept", async () => {
  await startCapture(await openApp(), "Measure");

  await press("Back");

  expect(await see("Nothing here yet")).toBeOnTheScreen();
});

test("a capture keeps its new name over a restart", async () => {
  const device = await openApp();
  await saveOneDistance(device);

  await press("More for Measurement 1");
  await press("Rename");
  type("Name", "Kök Кухня");
  await press("Save");
  await restart(device);
  await press("Project 1");

  expect(screen.getByText("Kök Кухня")).toBeOnTheScreen();
});

test("a name that could not be saved is still in its field after the message", async () => {
  const { services } = await openApp();
  jest.spyOn(services.database, "runAsync").mockRejectedValue(new Error("disk full"));
  await press("New project");
  type("Name", "Sjöstugan");

  await press("Create");
  expect(screen.getByText(/It could not be saved/)).toBeOnTheScreen();
  await press("OK");

  expect(screen.getByDisplayValue("Sjöstugan")).toBeOnTheScreen();
});

test("under 500 MB a warning comes before the camera", async () => {
  const device = await openApp();
  device.services.files.freeBytes = () => 499e6;

  await startCapture(device, "Measure");

  expect(screen.getByText("Storage is nearly full")).toBeOnTheScreen();
  expect(screen.queryByTestId("camera", { includeHiddenElements: true })).toBeNull();
});

test("a database from a newer version gets a message in place of the list", async () => {
  const device = await createTestDevice();
  const newer = await createMemoryDatabase();
  await newer.execAsync("PRAGMA user_version = 99");
  device.services.openDatabase = async () => newer;

  await launchOn(device);

  expect(screen.getByText(/saved by a newer version/)).toBeOnTheScreen();
});
