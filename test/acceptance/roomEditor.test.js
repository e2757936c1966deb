import { screen } from "@testing-library/react-native";
import { twoRooms } from "../support/plans.js";
import { appWithRooms } from "../support/savedRooms.js";
import { findDrawing } from "../support/tapDrawing.js";
import { launchOn, press, see, type } from "../support/user.js";

async function openEditor(markers) {
  await launchOn(await appWithRooms(twoRooms(), markers));
  for (const label of ["Villa", "Floor plan 1"]) await press(label);
  await findDrawing();
  await press("Edit");
}

async function typeSize(element, field, text) {
  await press(element);
  type(field, text);
  await press("Save");
}

test("a wall is corrected away from the room, and the floor area follows", async () => {
  await openEditor();

  await typeSize("Wall 1", "Length", "4,5");

  expect(screen.getByText(/^13\.50\sm²$/)).toBeOnTheScreen();
});

test("a refused length names the wall in its way, and stays typed", async () => {
  await openEditor();
  await typeSize("Wall 1", "Length", "4");

  await typeSize("Wall 3", "Length", "4.2");
  expect(screen.getByText(/the length you gave Wall 1/)).toBeOnTheScreen();

  await press("OK");
  expect(screen.getByLabelText("Length")).toHaveDisplayValue("4.2");
});

test("a door between two rooms has the width that was typed last, from either side", async () => {
  await openEditor();
  await typeSize("Door D1", "Width", "910");

  await press("Kitchen");
  await typeSize("Door D1", "Width", "920");
  await press("Hall");

  expect(screen.getByText(/^920\smm\*/)).toBeOnTheScreen();
});

test("a door is given another kind", async () => {
  await openEditor();

  for (const label of ["Door D1", "Window", "Save"]) await press(label);

  expect(screen.getByText("Window W1")).toBeOnTheScreen();
});

test("a missed window is added from typed sizes", async () => {
  await openEditor();

  for (const label of ["Wall 1", "Add a window"]) await press(label);
  const sizes = { Width: "1200", Height: "1100", Sill: "900", "From the left corner": "1 m" };
  for (const [field, text] of Object.entries(sizes)) type(field, text);
  await press("Save");

  expect(screen.getByText(/^1200\smm\* × 1100\smm\*$/)).toBeOnTheScreen();
});

test("a socket that was marked by mistake is deleted away from the room", async () => {
  await openEditor([{ category: "socket", position: [0.6, 0.3, 0] }]);

  for (const label of ["1. Socket", "Delete", "Delete"]) await press(label);

  expect(screen.queryByText("1. Socket")).toBeNull();
});

test("a place that is not recognised leads back to the plan, with the reason", async () => {
  await openEditor();

  await press("Check in AR");
  await see(/The place was not recognised/);
  await press("OK");

  expect(screen.getByText("Add room")).toBeOnTheScreen();
});
