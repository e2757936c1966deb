import * as fc from "fast-check";
import { roomAmounts } from "../../../src/exports/rooms/roomAmounts.js";
import { roomDxf, sectionsOfRooms } from "../../../src/exports/rooms/roomDocuments.js";
import { rowsAsText } from "../../../src/exports/table.js";
import { add2, rotate2 } from "../../../src/geometry/vector2.js";
import { outlineOf } from "../../../src/measuring/rooms/room.js";
import { finishJob } from "../../../src/utils/jobs.js";
import { colours } from "../../../src/utils/theme.js";
import { objectsOfDxf, pointsOfEntity, textsOfSvg } from "../../support/drawings.js";
import { recordOfRooms, twoRooms, withCorrectedOpening } from "../../support/plans.js";
import {
  lShapedRoom,
  rectangularRoom,
  roomWithOutline,
  roomWithSlopedCeiling,
  roomWithSoffit,
} from "../../support/rooms.js";
import { imperial, metric } from "../drawings/samples.js";

const withPlainSpaces = (text) => text.replace(/\s/g, " ");

function reportOf(rooms, { markers, format = metric } = {}) {
  const sections = finishJob(sectionsOfRooms(recordOfRooms(rooms, markers), format, { withPictures: true }));
  const section = (title) => sections.find((candidate) => candidate.title === title);
  return {
    sections,
    section,
    rows: (title) => rowsAsText(section(title).table, format).map((cells) => cells.map(withPlainSpaces)),
    drawnTexts: (title, index = 0) => textsOfSvg(section(title).figures[index].svg).map(withPlainSpaces),
  };
}

function outlinesOnLayer(rooms, layerName) {
  return objectsOfDxf(finishJob(roomDxf(recordOfRooms(rooms), metric)))
    .filter(({ layer, type }) => layer === layerName && type === "LWPOLYLINE")
    .map(pointsOfEntity);
}

test("the plan has each room's name, area and wall lengths", () => {
  expect(reportOf({ "Kök Кухня": rectangularRoom() }).drawnTexts("Floor plan")).toEqual(
    expect.arrayContaining(["Kök Кухня", "12.00 m²", "4.00 m", "3.00 m"]),
  );
});

test("an imperial plan is in feet and inches", () => {
  const report = reportOf({ Hall: rectangularRoom() }, { format: imperial });

  expect(report.drawnTexts("Floor plan")).toEqual(expect.arrayContaining([`13' 1½"`, "129.2 ft²"]));
});

test("a soffit's edge is orange, and labelled with its step", () => {
  const report = reportOf({ Hall: roomWithSoffit({ stepM: 0.3 }) });

  expect(report.section("Floor plan").figures[0].svg).toMatch(
    `<g stroke="${colours.orange.DEFAULT}" stroke-width="1.8" fill="none"><path`,
  );
  expect(report.drawnTexts("Floor plan")).toContain("Step 0.30 m");
});

test("the Ceiling section has a slope's true area, plan area, heights and angle", () => {
  const [, slope] = reportOf({ Attic: roomWithSlopedCeiling() }).rows("Ceiling");

  expect(slope).toEqual(["Attic · Ceiling 2", "10.00 m²", "8.00 m²", "1.00 m", "2.50 m", "36.9°", ""]);
});

test("each ceiling edge is listed with its length and step", () => {
  expect(reportOf({ Hall: roomWithSoffit() }).rows("Ceiling edges")).toEqual([
    ["Hall", "Soffit 2 / Ceiling 1", "4.00 m", "0.30 m"],
  ]);
});

test("a door between two rooms is drawn and scheduled once", () => {
  const report = reportOf(twoRooms());

  expect(report.drawnTexts("Floor plan").filter((text) => /^D\d/.test(text))).toEqual(["D1"]);
  expect(report.rows("Door and window schedule")).toEqual([
    ["D1", "Door", "Hall · Wall 2 / Kitchen · Wall 4", "900 mm", "2100 mm", "0 mm", "120 mm", ""],
  ]);
});

test("a reveal that was corrected from the second room is the one in the schedule", () => {
  const { Hall, Kitchen } = twoRooms();

  const report = reportOf({ Hall, Kitchen: withCorrectedOpening(Kitchen, { depthM: 0.095 }) });

  expect(report.rows("Door and window schedule")[0]).toContain("95 mm");
});

test("a corrected size is starred, and its table keeps the scanned one", () => {
  const report = reportOf({ Hall: withCorrectedOpening(rectangularRoom({ doors: [{}] }), { widthM: 0.85 }) });

  expect(report.drawnTexts("Wall elevations")).toContain("850*");
  expect(report.rows("Door and window schedule")[0].at(-1)).toBe("Width corrected (scanned: 900 mm).");
});

test("a length that ends at an inferred wall says so", () => {
  const report = reportOf({ Hall: rectangularRoom({ inferredWalls: [1] }) });

  expect(report.drawnTexts("Floor plan")).toEqual(expect.arrayContaining(["≈4.00 m", "≈12.00 m²"]));
  expect(report.rows("Walls")[0].at(-1)).toBe("Ends at an inferred wall.");
});

test("every wall has an elevation, and an open side has none", () => {
  expect(reportOf({ Hall: lShapedRoom({ openWalls: [2] }) }).section("Wall elevations").figures).toHaveLength(5);
});

test("a socket has its height and its distance from a corner on both plan and elevation", () => {
  const report = reportOf({ Hall: rectangularRoom() }, { markers: [{ category: "socket", position: [0.6, 0.3, 0] }] });

  expect(report.drawnTexts("Floor plan")).toEqual(expect.arrayContaining(["1: h 0.30 m", "corner 0.60 m"]));
  expect(report.drawnTexts("Wall elevations")).toEqual(expect.arrayContaining(["1: h 300", "← 600"]));
});

test("a capture with no rooms has no sections", () => {
  expect(reportOf({}).sections).toEqual([]);
});

test("however an L-shaped room was scanned, its DXF is square to the main wall and not mirrored", () => {
  const seenFromAbove = [
    [0, 0],
    [6000, 0],
    [6000, -3000],
    [3000, -3000],
    [3000, -5000],
    [0, -5000],
  ].map((corner) => corner.map((millimetres) => expect.closeTo(millimetres, 1)));

  fc.assert(
    fc.property(fc.integer({ min: 0, max: 628 }), fc.integer({ min: -50, max: 50 }), (turn, shiftM) => {
      const corners = outlineOf(lShapedRoom()).map((corner) => add2(rotate2(corner, turn / 100), [shiftM, 7]));
      expect(outlinesOnLayer({ Hall: roomWithOutline(corners) }, "ROOMS")).toEqual([seenFromAbove]);
    }),
    { seed: 1, numRuns: 10 },
  );
});

// From inside, one faces the wall at z = 0 along -z, and has x = 0 on the left.
test("an elevation is seen from inside the room", () => {
  const rooms = { Hall: rectangularRoom({ doors: [{ wall: 0, offsetM: 0.5 }] }) };

  const [[wallCorner]] = outlinesOnLayer(rooms, "ELEV-WALLS");
  const [[doorCorner]] = outlinesOnLayer(rooms, "ELEV-DOORS");

  expect(doorCorner[0] - wallCorner[0]).toBeCloseTo(500);
});

test("a door corrected in one room changes the skirting of the other too", () => {
  const { Hall, Kitchen } = twoRooms();
  const record = recordOfRooms({ Hall, Kitchen: withCorrectedOpening(Kitchen, { widthM: 1 }) });

  expect(finishJob(roomAmounts(record, metric)).find(({ key }) => key === "Hall/skirting").value).toBeCloseTo(13);
});
