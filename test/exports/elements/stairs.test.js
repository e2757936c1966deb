import { writeCsv } from "../../../src/exports/csv.js";
import { writeDxf } from "../../../src/exports/drawings/dxf/writeDxf.js";
import { stairDrawing } from "../../../src/exports/elements/stairDrawing.js";
import { flightSection, stepsSection } from "../../../src/exports/elements/stairs.js";
import { createFormat } from "../../../src/i18n/format.js";
import { finishJob } from "../../../src/utils/jobs.js";
import { objectsOfDxf, pointsOfEntity } from "../../support/drawings.js";

const METRIC = createFormat({ language: "en", unitSystem: "metric" });
const IMPERIAL = createFormat({ language: "en", unitSystem: "imperial" });

const TREAD = { riseM: 0.175, goingM: 0.25, widthM: 0.9, pitchDeg: 35, landingM: null, isWidthSeen: true, scanned: {} };
const LANDING = { ...TREAD, goingM: null, pitchDeg: null, landingM: 0.3 };

const numbered = (...steps) => steps.map((step, index) => ({ ...step, index }));
const STEPS = numbered(TREAD, TREAD, LANDING);

const csvOf = (steps) => writeCsv([stepsSection(steps, METRIC)], METRIC);
const notesOf = (stair, format) => flightSection({ stairs: [stair], stairSteps: STEPS }, format).notes.join(" ");

test("the DXF has the stair's profile at true size", () => {
  const dxf = finishJob(writeDxf(stairDrawing(STEPS, METRIC), METRIC));

  const profile = pointsOfEntity(objectsOfDxf(dxf).find(({ layer }) => layer === "STAIR"));

  expect(profile.join(" ")).toBe("0,0 0,175 250,175 250,350 500,350 500,525 800,525");
});

test("a step that ends on a landing has no going and no pitch in the table", () => {
  expect(csvOf(STEPS)).toContain("3,175,,900,,Ends on a landing.");
});

test("a taped rise has the scanned one beside it", () => {
  const taped = { ...TREAD, scanned: { riseM: 0.172 } };

  expect(csvOf(numbered(taped, TREAD, LANDING))).toMatch(/1,175,250,900,35,Rise: Taped\. Scanned as 172\smm/);
});

test("a width with an unseen side says so", () => {
  expect(csvOf(numbered({ ...TREAD, isWidthSeen: false }, TREAD, LANDING))).toContain("One side was not seen");
});

test("a scan that stops on a tread does not pass for the whole stair", () => {
  expect(notesOf({ isWhole: false }, METRIC)).toContain("may have more steps");
});

test("the limit for the spread of the rises is 9.5 mm, or ⅜ of an inch", () => {
  expect(notesOf({ isWhole: true }, METRIC)).toMatch(/limit of 9\.5\smm/);
  expect(notesOf({ isWhole: true }, IMPERIAL)).toContain('limit of ⅜"');
});
