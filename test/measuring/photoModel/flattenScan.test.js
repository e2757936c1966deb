import { max, min, range, rollup } from "d3-array";
import { sofa } from "../../../dev/scenes/furniture.js";
import { emptyRoom } from "../../../dev/scenes/roomShapes.js";
import { meshOfShape } from "../../../dev/scenes/sampling.js";
import { box, rectangle, roundedBox } from "../../../dev/scenes/shapes.js";
import { site } from "../../../dev/scenes/site.js";
import { joined } from "../../../dev/sheetScans.js";
import { faceCountOf, vertexCountOf } from "../../../src/geometry/mesh.js";
import { fitPlaneToPoints } from "../../../src/geometry/plane.js";
import { edgesOf } from "../../../src/geometry/polygon.js";
import { keepFaces } from "../../../src/geometry/scans/keepFaces.js";
import { distance, pointAt } from "../../../src/geometry/vector3.js";
import { flattenScan } from "../../../src/measuring/photoModel/flattenScan.js";
import { finishJob } from "../../../src/utils/jobs.js";

const ROUGH = { edgeM: 0.07, noiseM: 0.003 };

const verticesOf = (mesh) => range(vertexCountOf(mesh)).map((vertex) => pointAt(mesh.positions, vertex));
const edgesOfMesh = (mesh) => range(faceCountOf(mesh)).flatMap((face) => edgesOf(pointAt(mesh.faces, face)));
const insideOut = (facet) => ({ corners: [...facet.corners].reverse() });
const flatten = (scan, standpoint = [2, 1.4, 1.5]) => finishJob(flattenScan(scan, standpoint));

function verticesWithin(mesh, least, most) {
  return verticesOf(mesh).filter((point) => point.every((value, axis) => value > least[axis] && value < most[axis]));
}

/** A closed room of 4 × 3 × 2.5 m whose corners are rounded, as a sensor gives them. */
function roundedRoom() {
  return meshOfShape(roundedBox([0, 0, 0], [4, 2.5, 3], 0.1).map(insideOut), { edgeM: 0.05, noiseM: 0.002 });
}

describe("a room with rounded corners", () => {
  const scan = roundedRoom();
  const flat = flatten(scan);
  const vertices = verticesOf(flat);

  test.each([
    ["a wall", [3.9, 0.01, 0.01], [4.1, 2.49, 2.99]],
    ["the floor", [0.01, -0.1, 0.01], [3.99, 0.1, 2.99]],
    ["the ceiling", [0.01, 2.4, 0.01], [3.99, 2.6, 2.99]],
  ])("%s is flat right out to its edges", (_, least, most) => {
    expect(fitPlaneToPoints(verticesWithin(flat, least, most)).rmsM).toBeLessThan(0.0001);
  });

  test("two walls and the floor meet in a point", () => {
    expect(min(vertices, (point) => distance(point, [4, 0, 3]))).toBeLessThan(0.002);
  });

  test("two walls meet in a line from floor to ceiling", () => {
    const onLine = vertices.filter(([x, , z]) => Math.hypot(x, z) < 0.002);

    expect(onLine.length).toBeGreaterThan(45);
  });

  test("the scan itself is left as it was", () => {
    expect(scan.positions).toEqual(roundedRoom().positions);
  });
});

test("blocks that repeat their border vertices leave no crack", () => {
  const scan = meshOfShape(box([0, 0, 0], [4, 2.5, 3]).map(insideOut), ROUGH);
  const blockOf = (rest) => finishJob(keepFaces(scan, range(rest, faceCountOf(scan), 2)));
  const edges = edgesOfMesh(flatten(joined(blockOf(0), blockOf(1))));
  const facesByEdge = rollup(
    edges,
    (uses) => uses.length,
    (edge) => `${min(edge)} ${max(edge)}`,
  );

  expect(new Set(facesByEdge.values())).toEqual(new Set([2]));
});

describe("a furnished room", () => {
  const scan = meshOfShape(
    [
      ...emptyRoom({ outline: rectangle([0, 0], [4, 3]), heightM: 2.5, openings: [] }),
      ...sofa({ corner: [1.1, 0, 2], widthM: 1.8, depthM: 0.85, heightM: 0.9 }),
      ...box([3.4, 0, 1.8], [4, 2, 3]),
      ...box([0, 0, 0], [2, 0.9, 0.6]),
    ],
    ROUGH,
  );
  const flat = flatten(scan);

  test.each([
    ["sofa", [1, 0.05, 1.9], [3, 1, 2.9]],
    ["wardrobe", [3.3, 0.05, 1.7], [3.95, 2.1, 2.95]],
  ])("the %s keeps its scanned shape", (_, least, most) => {
    expect(verticesWithin(flat, least, most)).toEqual(verticesWithin(scan, least, most));
  });

  test("the countertop is flat", () => {
    expect(fitPlaneToPoints(verticesWithin(flat, [0.1, 0.85, 0.1], [1.9, 0.95, 0.5])).rmsM).toBeLessThan(0.0001);
  });
});

describe("a site", () => {
  const scan = meshOfShape(site().facets, { ...ROUGH, edgeM: 0.1 });
  const flat = flatten(scan, [4, 1.4, 3.8]);

  test("the facade is flat", () => {
    expect(fitPlaneToPoints(verticesWithin(flat, [3.2, 0.6, -0.1], [8, 3.2, 0.1])).rmsM).toBeLessThan(0.0001);
  });

  test("sloping ground keeps its scanned shape", () => {
    expect(verticesWithin(flat, [0, -2, 5], [8, 1, 8])).toEqual(verticesWithin(scan, [0, -2, 5], [8, 1, 8]));
  });
});

test("triangles as wide as a wall are cut small enough for a photo", () => {
  const mesh = flatten(meshOfShape(emptyRoom({ outline: rectangle([0, 0], [4, 3]), heightM: 2.5, openings: [] })));
  const lengthOf = ([from, to]) => distance(pointAt(mesh.positions, from), pointAt(mesh.positions, to));

  expect(max(edgesOfMesh(mesh), lengthOf)).toBeLessThan(0.21);
});
