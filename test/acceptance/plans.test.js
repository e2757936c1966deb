import { screen, waitFor } from "@testing-library/react-native";
import { objectsOfDxf, textsOfSvg } from "../support/drawings.js";
import { twoRooms } from "../support/plans.js";
import { roomWithSoffit } from "../support/rooms.js";
import { appWithRooms } from "../support/savedRooms.js";
import { findDrawing, tapDrawing } from "../support/tapDrawing.js";
import { launchOn, press, see, type } from "../support/user.js";

async function openPlanOf(roomsByName, markers) {
  const device = await launchOn(await appWithRooms(roomsByName, markers));
  for (const label of ["Villa", "Floor plan 1"]) await press(label);
  await findDrawing();
  return device;
}

const drawnText = () => textsOfSvg(screen.getAllByTestId("page")[0].props.html).join(" | ").replace(/\s/g, " ");
const eventually = (check) => waitFor(check, { timeout: 30_000 });

async function correctHallWidth(text) {
  await tapDrawing([1, 0]);
  type("Length", text);
  await press("Save");
}

test("Planes hides the ceilings, and leaves the soffit's edge", async () => {
  await openPlanOf({ Hall: roomWithSoffit() });
  expect(drawnText()).toContain("Soffit 2: h 2.20 m");

  await press("Planes");

  await eventually(() => expect(drawnText()).not.toContain("Soffit 2"));
  expect(drawnText()).toContain("Step 0.30 m");
});

test("a tapped wall can be corrected, and the plan marks its new length", async () => {
  await openPlanOf(twoRooms());

  await correctHallWidth("3,9");

  await eventually(() => expect(drawnText()).toContain("3.90 m*"));
});

test("the elevations step from wall to wall", async () => {
  await openPlanOf(twoRooms());

  await press("Elevations");
  await press("Next wall");

  expect(screen.getByText(/Hall · Wall 2/)).toBeOnTheScreen();
  await eventually(() => expect(drawnText()).toContain("D1"));
});

test("the plan is shared as a DXF with its elevations", async () => {
  const { shared } = await openPlanOf(twoRooms());

  await press("Export");
  await press("DXF drawing");

  expect(shared[0].name).toBe("Villa - Floor plan 1.dxf");
  expect(objectsOfDxf(shared[0].text).filter(({ layer }) => layer === "ELEV-WALLS")).toHaveLength(8);
});

test("a labelled socket is listed once, with its wall", async () => {
  const { shared } = await openPlanOf(twoRooms(), [{ category: "socket", label: "Router", position: [0.6, 0.3, 0] }]);

  for (const label of ["Export", "CSV tables"]) await press(label);

  expect(shared[0].text.match(/.*Router.*/g)).toEqual(["1,Socket,Router,Hall · Wall 1,0.3,0.6,Left,"]);
});

test("two taps from the plan give paint, flooring and skirting for every room", async () => {
  await openPlanOf(twoRooms());

  await press("Materials");
  await press("Paint, flooring and skirting");

  for (const size of [/^66\.22\sm² \+/, /^24\.00\sm² \+/, /^26\.20\sm \+/]) expect(await see(size)).toBeOnTheScreen();
});

test("one room's walls and ceiling can be painted alone", async () => {
  await openPlanOf(twoRooms());

  for (const label of ["Materials", "Paint", "Walls: Kitchen", "Ceilings: Hall"]) await press(label);

  expect(screen.getByText(/^45\.11\sm² \+/)).toBeOnTheScreen();
});

test("a saved estimate follows a corrected wall", async () => {
  await openPlanOf(twoRooms());
  for (const label of ["Materials", "Flooring", "Save", "Back"]) await press(label);

  await correctHallWidth("3.9");
  await press("Materials");

  expect(await see(/^23\.70\sm² \+/)).toBeOnTheScreen();
});
