import { screen } from "@testing-library/react-native";
import { openApp, press, restart, settle, type } from "../support/user.js";

test("the first screen is in the device's language", async () => {
  await openApp({ language: "ru" });

  expect(screen.getByText("Новый проект")).toBeOnTheScreen();
});

test("a device in another language gets English", async () => {
  await openApp({ language: "fi" });

  expect(screen.getByText("New project")).toBeOnTheScreen();
});

test("the chosen language holds after a restart", async () => {
  const device = await openApp();
  await press("Settings");

  await press("Svenska");
  await restart(device);

  expect(screen.getByText("Nytt projekt")).toBeOnTheScreen();
});

test("the units in Settings change a project that already exists", async () => {
  await openApp();
  for (const label of ["New project", "Create", "Back"]) await press(label);

  for (const label of ["Settings", "Imperial", "Back", "Project 1"]) await press(label);

  expect(screen.getByRole("radio", { name: "Imperial" })).toBeChecked();
});

test("a project's own toggle leaves other projects as they are", async () => {
  await openApp();
  for (const label of ["New project", "Create", "Back"]) await press(label);

  for (const label of ["New project", "Create", "Imperial", "Back", "Project 1"]) await press(label);

  expect(screen.getByRole("radio", { name: "Metric" })).toBeChecked();
});

test("a truck capacity typed with a comma holds after a restart", async () => {
  const device = await openApp();
  await press("Settings");

  type("Truck capacity", "7,5");
  await restart(device);
  await press("Settings");

  expect(screen.getByLabelText("Truck capacity")).toHaveDisplayValue("7.5");
});

test("a waste that ends up too high leaves the earlier one, not what was typed on the way", async () => {
  await openApp();
  await press("Settings");

  for (const text of ["1", "15", "150"]) type("Default waste", text);
  await settle();
  for (const label of ["Back", "Settings"]) await press(label);

  expect(screen.getByLabelText("Default waste")).toHaveDisplayValue("10");
});
