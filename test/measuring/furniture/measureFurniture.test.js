import { range } from "d3-array";
import { pointsOfWalk } from "../../../dev/scenes/depthFrames.js";
import { sofa, table } from "../../../dev/scenes/furniture.js";
import { room, ROOM } from "../../../dev/scenes/room.js";
import { wall } from "../../../dev/scenes/roomShapes.js";
import { meshOfShape } from "../../../dev/scenes/sampling.js";
import { box, cylinder, ground, transformShape } from "../../../dev/scenes/shapes.js";
import { through } from "../../../dev/scenes/walks.js";
import { boundsOfScan } from "../../../src/geometry/mesh.js";
import { transformPoint, turnAndShift } from "../../../src/geometry/transform.js";
import { distance, meanPoint } from "../../../src/geometry/vector3.js";
import { measureFurniture } from "../../../src/measuring/furniture/measureFurniture.js";
import { finishJob } from "../../../src/utils/jobs.js";
import { withinMm } from "../../support/withinMm.js";

const FLOOR = ground({ min: [-0.5, 0], max: [2, 1.5], cellM: 0.5, heightAt: () => 0 });
const WALL = wall({ left: [-0.5, 0], right: [2, 0], heightM: 2, openings: [] });
const CHEST = box([0, 0, 0], [1.2, 0.9, 0.45]);
const CHEST_SIZES = { widthM: 1.2, depthM: 0.45, heightM: 0.9 };
const ON_CHEST = [0.6, 0.9, 0.2];
const PLACING = turnAndShift(0.65, [2, -1.2, 1]);

function measure(shape, picked) {
  const mesh = meshOfShape(transformShape(PLACING, shape), { edgeM: 0.03, noiseM: 0.002 });
  return finishJob(measureFurniture(mesh, transformPoint(PLACING, picked)));
}

function sizesOf({ widthM, depthM, heightM }, toleranceMm = 5) {
  return {
    widthM: withinMm(toleranceMm, widthM),
    depthM: withinMm(toleranceMm, depthM),
    heightM: withinMm(toleranceMm, heightM),
  };
}

describe("a walk round a sofa in a furnished room, tapped on its seat,", () => {
  let found;
  beforeAll(async () => {
    const { facets, walks } = room();
    found = finishJob(measureFurniture(await pointsOfWalk(facets, walks.sofa), [2, 0.44, 2.3]));
  });

  test("gives its sizes, backrest and all", () => {
    expect(found.box).toMatchObject(sizesOf(ROOM.sofa, 12));
  });

  test("gives its points without the floor, the wall or its neighbours", () => {
    const { min, max } = finishJob(boundsOfScan(found.points));

    expect([...min, ...max]).toEqual([1.1, 0.04, 2, 2.9, 0.8, 2.85].map((sideM) => withinMm(25, sideM)));
  });
});

describe.each([0, 0.03, 0.1])("a chest %f m from the wall", (gapM) => {
  let found;
  beforeAll(async () => {
    const shape = [...FLOOR, ...CHEST, ...transformShape(turnAndShift(0, [0, 0, -gapM]), WALL)];
    const places = [
      [-0.8, 1.4, 0.5],
      [0.6, 1.5, 1.5],
      [2, 1.4, 0.5],
    ];
    const walk = through(places.map((at) => ({ at, towards: [0.6, 0.5, 0.2] })));
    found = finishJob(measureFurniture(await pointsOfWalk(shape, walk), ON_CHEST));
  });

  test("is as deep as its top and sides reach", () => {
    expect(found.box).toMatchObject(sizesOf(CHEST_SIZES, 15));
  });

  test("says that its depth ends at an unseen side", () => {
    expect(found.box.unseen).toEqual(["depthM"]);
  });
});

test("a table's height is from the floor, and its width is the longer side", () => {
  const shape = [...FLOOR, ...table({ corner: [0, 0, 0], widthM: 0.7, depthM: 1.3, heightM: 0.74 })];

  expect(measure(shape, [0.3, 0.74, 0.6]).box).toMatchObject(sizesOf({ widthM: 1.3, depthM: 0.7, heightM: 0.74 }));
});

test("a round stool is as wide as it is deep", () => {
  const shape = [...FLOOR, ...cylinder({ foot: [1, 0, 1], diameterM: 0.4, heightM: 0.45 })];

  expect(measure(shape, [1, 0.45, 1]).box).toMatchObject(sizesOf({ widthM: 0.4, depthM: 0.4, heightM: 0.45 }, 12));
});

test("a neighbour 10 cm away is left out", () => {
  const shape = [...FLOOR, ...CHEST, ...box([1.3, 0, 0], [1.6, 0.5, 0.4])];

  expect(measure(shape, ON_CHEST).box).toMatchObject(sizesOf(CHEST_SIZES));
});

test("a curtain that touches the piece adds no more than a fold", () => {
  const foldAt = (fold) => [0.8 + 0.08 * fold, -0.07 * (fold % 2)];
  const curtain = range(12).flatMap((fold) =>
    wall({ left: foldAt(fold), right: foldAt(fold + 1), heightM: 2, openings: [] }),
  );

  expect(measure([...FLOOR, ...CHEST, ...curtain], ON_CHEST).box).toMatchObject(sizesOf(CHEST_SIZES, 80));
});

test("a bookcase whose top was not seen is as high as its sides", () => {
  const sides = [0, 0.8].flatMap((x) => wall({ left: [x, 0], right: [x, 0.3], heightM: 2, openings: [] }));
  const shelves = [0.4, 0.8, 1.2].flatMap((y) => box([0, y - 0.02, 0], [0.8, y, 0.3]));

  expect(measure([...FLOOR, ...sides, ...shelves], [0.4, 0.8, 0.15]).box.heightM).toEqual(withinMm(10, 2));
});

test("a headboard whose top was not seen is not taken for the wall", () => {
  const headboard = wall({ left: [0.2, 0.1], right: [1.2, 0.1], heightM: 1.1, openings: [] });
  const mattress = box([0.2, 0, 0.1], [1.2, 0.5, 1.4]);

  expect(measure([...FLOOR, ...WALL, ...headboard, ...mattress], [0.7, 0.5, 1]).box.heightM).toEqual(withinMm(10, 1.1));
});

test("the box stands round the piece, with its width along its first edge", () => {
  const { corners } = measure([...FLOOR, ...CHEST], ON_CHEST).box;

  expect(distance(meanPoint(corners), transformPoint(PLACING, [0.6, 0.45, 0.225]))).toBeLessThan(0.005);
  expect([1, 3, 4].map((corner) => distance(corners[0], corners[corner]))).toEqual(
    [1.2, 0.45, 0.9].map((sizeM) => withinMm(5, sizeM)),
  );
});

test.each([
  ["an empty floor", FLOOR, [1, 0, 1]],
  ["the floor beside a piece", [...FLOOR, ...CHEST], [0.6, 0, 0.6]],
  ["a bare wall", [...FLOOR, ...WALL], [1, 1, 0]],
  ["the wall over a piece", [...FLOOR, ...WALL, ...CHEST], [0.6, 1.4, 0]],
  ["something that was not scanned", [...FLOOR, ...CHEST], [1, 0.5, 1.2]],
])("a tap on %s is refused", (_, shape, picked) => {
  expect(() => measure(shape, picked)).toThrow("elementFinding.noPiece");
});

test("a seat is not taken for the floor when the floor was not scanned", () => {
  expect(() => measure(sofa(ROOM.sofa), [2, 0.8, 2.75])).toThrow("elementFinding.noFloor");
});

test("a piece that runs out of reach is refused, not cut short", () => {
  expect(() => measure([...FLOOR, ...box([0, 0, 0], [4, 0.4, 0.3])], [0.1, 0.4, 0.1])).toThrow(
    "elementFinding.pieceTooLarge",
  );
});

test("the image of a chest in the mirror over it is not part of it", () => {
  const niche = wall({ left: [0, 0], right: [1.2, 0], heightM: 1.4, openings: [] });
  const image = [...box([0, 0.88, -0.45], [1.2, 0.9, 0]), ...box([0.2, 0.9, -0.3], [0.4, 1.3, -0.15])];

  expect(measure([...FLOOR, ...CHEST, ...niche, ...image], ON_CHEST).box).toMatchObject(sizesOf(CHEST_SIZES, 20));
});

test("a dresser's upper cupboard is not taken for a mirror", () => {
  const dresser = [...box([0, 0, 0.3], [1.2, 0.9, 0.9]), ...box([0, 0.9, 0.3], [1.2, 1.5, 0.6])];

  expect(measure([...FLOOR, ...dresser], [0.6, 0.9, 0.8]).box.depthM).toEqual(withinMm(10, 0.6));
});
