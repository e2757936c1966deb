import { Socket } from "node:net";
import { fireEvent, screen } from "@testing-library/react-native";
import { range } from "d3-array";
import { unzipSync } from "fflate";
import { SCENES } from "../../dev/scenes/index.js";
import { PILE } from "../../dev/scenes/pile.js";
import { readPly } from "../../src/exports/models/readPly.js";
import { faceCountOf } from "../../src/geometry/mesh.js";
import { finishJob } from "../../src/utils/jobs.js";
import { objectsOfDxf } from "../support/drawings.js";
import { modelSettles, scanAs, tapModel } from "../support/models.js";
import { openApp, press, restart, see, settle, startCapture, walk } from "../support/user.js";

const AROUND_PILE = range(6).map((step) => [
  2.8 + 1.9 * Math.cos((step * Math.PI) / 3),
  0,
  3 + 1.9 * Math.sin((step * Math.PI) / 3),
]);
const ON_BOX = [6.1, 0.5, 3.1];
const UNDER_BOX = [6.1, 0, 3.1];
const BESIDE_BOX = [5.1, 0, 3.1];

async function openScanOf(scene, kindName, options) {
  const device = await openApp({ scene, meshEdgeM: 0.1, ...options });
  await press("New project");
  await press("Create");
  await scanAs(device, kindName);
  return device;
}

async function measurePile() {
  const device = await openScanOf(SCENES.pile(), "Terrain or object");
  await press("View from above");
  await press("Analyse");
  await tapModel(device, ...AROUND_PILE);
  await press("Done");
  await modelSettles();
  return device;
}

async function removeBox() {
  const device = await openScanOf(SCENES.site(), "Site");
  for (const label of ["View from above", "Edit", "Remove object"]) await press(label);
  await tapModel(device, ON_BOX);
  await press("Remove");
  await modelSettles();
  return device;
}

/** The number in the large card of the newest result. */
async function shownValue(name) {
  await modelSettles();
  const card = screen.getByRole("button", { name: new RegExp(`^${name} -?\\d`) });
  return parseFloat(card.props.accessibilityLabel.slice(name.length));
}

function cutOffNetwork() {
  const attempt = jest.fn(() => {
    throw new Error("The network is off.");
  });
  const originals = Object.getOwnPropertyDescriptors(globalThis);
  const names = ["fetch", "XMLHttpRequest", "WebSocket"];
  for (const name of names) Object.defineProperty(globalThis, name, { value: attempt, configurable: true });
  const connect = jest.spyOn(Socket.prototype, "connect").mockImplementation(attempt);
  function restore() {
    connect.mockRestore();
    for (const name of names) Object.defineProperty(globalThis, name, originals[name] ?? { value: undefined });
  }
  return { attempt, restore };
}

describe("in airplane mode", () => {
  let network;
  beforeEach(() => (network = cutOffNetwork()));
  afterEach(() => network.restore());

  test("check 11: a full scan and every export succeed", async () => {
    const { shared } = await measurePile();

    await press("Export");
    for (const name of ["PDF report", "CSV tables", "DXF drawing", "PLY model", "OBJ model", "USDZ model"]) {
      await press(name);
    }

    const [pdf, csv, dxf, ply, obj, usdz] = shared;
    expect(network.attempt).not.toHaveBeenCalled();
    expect(pdf.text).toMatch(/not survey-grade.*<image.*Net volume/s);
    expect(csv.text).toMatch(/Net volume,2\.1\d*,m³/);
    expect(objectsOfDxf(dxf.text).map((entity) => entity.layer)).toContain("CONTOURS");
    expect(obj.text.match(/^f /gm)).toHaveLength(faceCountOf(finishJob(readPly(ply.bytes))));
    expect(Object.keys(unzipSync(usdz.bytes))).toContain("model.usda");
  });
});

test("a pile's volume is right within 2 %, and is there after a restart", async () => {
  const device = await measurePile();

  await restart(device);
  for (const label of ["Project 1", "Scan 1", "Analyse"]) await press(label);

  expect(Math.abs((await shownValue("Net volume")) / PILE.pile.volumeM3 - 1)).toBeLessThan(0.02);
});

test("while scanning, the panel states the size so far and the limit", async () => {
  const device = await openApp({ scene: SCENES.pile(), meshEdgeM: 0.1 });
  await startCapture(device, "3D Scan", "Terrain or object");

  await walk(device, "pile");

  expect(
    screen.getByText(/^\d+ thousand of at most 2 million triangles$/, { includeHiddenElements: true }),
  ).toBeTruthy();
});

test("a volume leads on to Materials", async () => {
  await measurePile();

  await press(/^Net volume/);
  await press("Materials");

  expect(await see(/truckload/i)).toBeOnTheScreen();
});

test("cut/fill without a second scan says what is needed", async () => {
  await openScanOf(SCENES.pile(), "Terrain or object");

  for (const label of ["Analyse", "Cut/fill", "Choose the other scan"]) await press(label);

  expect(screen.getByText(/needs two scans of the same place/)).toBeOnTheScreen();
});

test("cut/fill with fewer than three common points is refused", async () => {
  const device = await openScanOf(SCENES.pile(), "Terrain or object");
  await press("Back");
  await scanAs(device, "Terrain or object");

  for (const label of ["Analyse", "Cut/fill", "Choose the other scan", "Scan 1"]) await press(label);
  await modelSettles();
  await press("Calculate");

  expect(await see(/at least 3 common points/)).toBeOnTheScreen();
});

test("a site opens with its terrace and that terrace's size", async () => {
  await openScanOf(SCENES.site(), "Site");

  expect(screen.getByText(/^Terrace \d+\s(3\.9|4\.0)\d\sm × 2\.[45]\d\sm$/)).toBeOnTheScreen();
});

test("one tap on a column gives its diameter", async () => {
  const device = await openScanOf(SCENES.site(), "Site", { meshEdgeM: 0.06 });
  await press("Analyse");
  await press("Pipe/column");

  await tapModel(device, [6.3, 1.5, 1.55]);

  expect(await shownValue("Outside diameter")).toBeCloseTo(300, -1);
});

test("a tapped wall gets a heat map, whose scale is in the report", async () => {
  const device = await openScanOf(SCENES.site(), "Site");
  await press("Analyse");
  await press("Flatness");

  await tapModel(device, [4, 1.5, 0]);
  await see("Hollow – hump");
  await press("Export");
  await press("PDF report");

  expect(device.shared[0].text).toMatch(/Hollow – hump.*Worst gap under a straightedge/s);
});

test("what the clip box hides cannot be picked", async () => {
  const device = await openScanOf(SCENES.pile(), "Terrain or object");
  await press("View from above");
  await press("Edit");
  for (let step = 0; step < 8; step++) {
    fireEvent(screen.getByLabelText("Top"), "accessibilityAction", { nativeEvent: { actionName: "decrement" } });
    await settle();
  }

  await press("Measure");
  await tapModel(device, [2.8, 0.9, 3], [4.8, 0, 3]);

  expect(screen.getByText("Place point 2")).toBeOnTheScreen();
});

test("a distance to where a removed box stood says that it rests on a patch", async () => {
  const device = await removeBox();

  await press("Measure");
  await tapModel(device, BESIDE_BOX, UNDER_BOX);
  await press("Done");

  expect(await see(/^≈\s(0\.99|1\.0[01])\sm$/)).toBeOnTheScreen();
});

test("a removal can be undone after a restart", async () => {
  const device = await removeBox();
  await restart(device);
  for (const label of ["Project 1", "Site 1", "View from above", "Edit", "Remove object", "Undo"]) await press(label);
  await modelSettles();

  await press("Markers");
  await tapModel(device, ON_BOX);

  expect(await shownValue("Height above floor")).toBeCloseTo(0.5, 1);
});
