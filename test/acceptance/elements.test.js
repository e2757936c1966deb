import { act, screen } from "@testing-library/react-native";
import { SCENES } from "../../dev/scenes/index.js";
import { ROOM } from "../../dev/scenes/room.js";
import { STAIRS } from "../../dev/scenes/stairs.js";
import { readPly } from "../../src/exports/models/readPly.js";
import { boundsOfScan } from "../../src/geometry/mesh.js";
import { finishJob, pause } from "../../src/utils/jobs.js";
import { modelSettles, tapModel } from "../support/models.js";
import { until } from "../support/until.js";
import { aimAt, holdStill, openApp, press, restart, see, startCapture, type } from "../support/user.js";

/** The metres of the first millimetre value in a text. */
const metresIn = (text) => Number(text.match(/(\d+)\smm/)[1]) / 1000;
const sizeOnButton = (name) => metresIn(screen.getByRole("button", { name }).props.accessibilityLabel);

const POSES_PER_FRAME = 3;

/** The app skips frames while it is busy. Waiting for it makes a scan the same on a slow computer as on a quick one. */
async function walkSlowly({ services, simulator }, name) {
  const { calls } = jest.spyOn(services.sensor, "readDepth").mock;
  const poses = simulator.state().scene.walks[name].filter((_, index) => index % POSES_PER_FRAME === 0);
  const nextFrame = () => pause(0).then(simulator.tick);
  for (const { at, towards } of poses) {
    simulator.standAt(at);
    simulator.lookAt(towards);
    const framesRead = calls.length;
    await act(() => until(() => calls.length > framesRead, nextFrame));
  }
}

function holdStillUntil(device, text) {
  return until(
    () => screen.queryByText(text),
    () => holdStill(device),
  );
}

async function walkRoundElement(kindName, walkName, options) {
  const device = await openApp(options);
  const [start] = device.simulator.state().scene.walks[walkName];
  device.simulator.standAt(start.at);
  device.simulator.lookAt(start.towards);
  await startCapture(device, "Element", kindName);
  await walkSlowly(device, walkName);
  return device;
}

async function scanElement(...how) {
  const device = await walkRoundElement(...how);
  await press("Finish scan");
  await press("Keep, with this picture");
  return device;
}

const scanWindow = () => scanElement("Door or window", "window");
const scanStairs = () => scanElement("Stairs", "stairs", { scene: SCENES.stairs() });

async function scanSofa() {
  const device = await openApp();
  await startCapture(device, "3D Scan", "Furniture");
  device.simulator.standAt([2, 1.4, 1]);
  await aimAt(device, [2, 0.44, 2.3]);
  await press("This piece");
  await walkSlowly(device, "sofa");
  await press("Finish scan");
  await modelSettles();
  return device;
}

async function exported(device, formatName) {
  await press("Export");
  await press(formatName);
  return device.shared.at(-1);
}

test("a scanned window shows its width, height, sill and reveal", async () => {
  await scanWindow();

  const { widthM, heightM, sillM, revealM } = ROOM.window;
  const shown = [/^Width/, /^Height/, /^Sill/, /^Reveal/].map(sizeOnButton);
  expect(shown).toEqual([widthM, heightM, sillM, revealM].map((sizeM) => expect.closeTo(sizeM, 2)));
});

test("while a window is scanned, the panel says when all of its sizes have been found", async () => {
  const device = await walkRoundElement("Door or window", "window");

  await holdStillUntil(device, /^All found/);

  expect(metresIn(screen.getByLabelText(/^Width/).props["aria-label"])).toBeCloseTo(ROOM.window.widthM, 1);
});

test("after a restart, the CSV has a taped width with the scanned one beside it", async () => {
  const device = await scanWindow();
  await press(/^Width/);
  type("Width", "1 185");
  await press("Save");

  await restart(device);
  for (const label of ["Project 1", "Opening 1"]) await press(label);

  expect((await exported(device, "CSV tables")).text).toMatch(/Width,1185,Taped\. Scanned as 1\d{3}\smm/);
});

test("a scan that has not reached the floor under a window asks for it", async () => {
  const device = await openApp();
  device.simulator.standAt([1.9, 1.5, 1.3]);
  device.simulator.lookAt([4, 1.6, 1.3]);
  await startCapture(device, "Element", "Door or window");

  await holdStillUntil(device, "Scan down to the floor");

  expect(screen.getByLabelText("From floor –")).toBeOnTheScreen();
});

test("a bare wall gives a message and no numbers, and can be scanned again", async () => {
  const device = await openApp();
  await startCapture(device, "Element", "Door or window");

  await press("Finish scan");
  await see(/No door or window was found/);
  expect(screen.queryByText(/\d\smm/)).toBeNull();
  await press("Scan again");

  expect(screen.getByText("Finish scan")).toBeOnTheScreen();
});

test("a scanned stair lists the rise of every step", async () => {
  await scanStairs();

  const rises = screen
    .getAllByRole("button", { name: /^No\. \d/ })
    .map((row) => metresIn(row.props.accessibilityLabel));

  expect(rises).toEqual(new Array(STAIRS.stepCount).fill(expect.closeTo(STAIRS.riseM, 2)));
});

test("a step taped as 200 on 200 is pointed out in the report, at 45°", async () => {
  const device = await scanStairs();
  await press(/^No\. 3/);
  type("Rise", "200");
  type("Going", "200");
  await press("Save");

  const { text } = await exported(device, "PDF report");

  expect(text).toMatch(/45\.0°<\/td><td>2\d\smm higher than the usual step/);
});

test("a stair's OBJ has a block for each step", async () => {
  const device = await scanStairs();
  await press("3D model");
  await modelSettles();

  const { text } = await exported(device, "OBJ model");

  expect(text.match(/^v /gm)).toHaveLength(8 * STAIRS.stepCount);
});

test("a walk round the sofa gives its W × D × H", async () => {
  const { text } = await exported(await scanSofa(), "CSV tables");

  const errorsMm = ["Width", "Depth", "Height"].map((name) => {
    const [, millimetres] = text.match(new RegExp(`${name},(\\d+)`));
    return Math.abs(millimetres - 1000 * ROOM.sofa[`${name.toLowerCase()}M`]);
  });
  expect(Math.max(...errorsMm)).toBeLessThan(20);
});

test("a piece that was picked by mistake can be picked again", async () => {
  const device = await openApp();
  await startCapture(device, "3D Scan", "Furniture");
  await press("This piece");

  await press("Pick again");

  expect(screen.getByText("Tap the piece, or aim at it")).toBeOnTheScreen();
});

test("the sofa's PLY holds nothing of the wall behind it", async () => {
  const { bytes } = await exported(await scanSofa(), "PLY model");

  const { min, max } = finishJob(boundsOfScan(finishJob(readPly(bytes))));

  expect(max[1] - min[1]).toBeLessThan(ROOM.sofa.heightM + 0.02);
});

test("the ruler works on the sofa's points", async () => {
  const device = await scanSofa();
  await press("View from above");

  await tapModel(device, [1.5, 0.44, 2.3], [2.5, 0.44, 2.3]);

  expect(screen.getByText(/^(0\.9[89]|1\.0[0-2])\sm in all/)).toBeOnTheScreen();
});
