import { greatest, range } from "d3-array";
import { roundSmallObject, TOY_HOUSE, toyHouse } from "../../../dev/scenes/furniture.js";
import { builtFromPhotos } from "../../../dev/scenes/objectPhotos.js";
import { meshOfShape } from "../../../dev/scenes/sampling.js";
import { transformShape } from "../../../dev/scenes/shapes.js";
import { boundsOfScan, vertexCountOf } from "../../../src/geometry/mesh.js";
import { transformScan } from "../../../src/geometry/scans/transformScan.js";
import { compose, scaling, translation, turnAndShift } from "../../../src/geometry/transform.js";
import { distance, pointAt } from "../../../src/geometry/vector3.js";
import { placeObject } from "../../../src/measuring/smallObject/placeObject.js";
import { finishJob } from "../../../src/utils/jobs.js";
import { thinOut } from "../../../src/utils/lists.js";
import { withinMm } from "../../support/withinMm.js";

const FOOT = [2, 0.7, -1];
const BOTH_RINGS = thinOut(roundSmallObject(FOOT), 40);
const LOW_RING = BOTH_RINGS.slice(0, 20);

const houseTurned = (radians) => meshOfShape(transformShape(turnAndShift(radians, FOOT), toyHouse([0, 0, 0])));
const HOUSE = houseTurned(0.6);

const place = ({ mesh, frames }, earlier) => finishJob(placeObject(mesh, frames, earlier));
const withFrames = (built, change) => ({
  ...built,
  frames: built.frames.map((frame, at) => ({ ...frame, ...change(frame, at) })),
});
const sizesWithin = (mm) => Object.fromEntries(Object.entries(TOY_HOUSE).map(([name, m]) => [name, withinMm(mm, m)]));

test.each(range(1, 9))("with 2 mm of noise in tracking, house %i gets its size within 1 mm", (seed) => {
  const { box } = place(builtFromPhotos(houseTurned(seed), BOTH_RINGS, { seed, trackingNoiseM: 0.002 }));

  expect(box).toMatchObject(sizesWithin(1));
});

test("the model stands on the origin, with its width along x", () => {
  const { min, max } = finishJob(boundsOfScan(place(builtFromPhotos(HOUSE, BOTH_RINGS)).mesh));

  expect([...min, ...max]).toEqual([-0.1, 0, -0.06, 0.1, 0.18, 0.06].map((m) => withinMm(0.2, m)));
});

test.each(range(1, 5))("one level ring of photos (%i) neither mirrors the model nor turns it over", (seed) => {
  const { mesh } = place(builtFromPhotos(HOUSE, LOW_RING, { seed, trackingNoiseM: 0.002 }));

  const vertices = range(vertexCountOf(mesh)).map((vertex) => pointAt(mesh.positions, vertex));
  const [x, , z] = greatest(vertices, (vertex) => vertex[1]);
  // The chimney is at the front right, or at the back left if the house is seen from behind.
  expect([Math.abs(x), Math.sign(x) * z]).toEqual([withinMm(16, 0.055), withinMm(16, 0.025)]);
});

test("every fifth photo placed 20 cm wrong changes no size", () => {
  const misplace = ({ camera }, at) => at % 5 === 0 && { camera: compose(translation([0.2, 0, 0]), camera) };

  const object = place(withFrames(builtFromPhotos(HOUSE, BOTH_RINGS), misplace));

  expect(object).toMatchObject({ box: sizesWithin(0.2), agreeingCount: 32 });
});

test("a rebuilt model lies where the earlier one did, although tracking has jumped", () => {
  const built = builtFromPhotos(HOUSE, BOTH_RINGS);
  const earlier = { ...place(built), frames: built.frames };
  const jump = ({ camera }) => ({ camera: compose(turnAndShift(2, [0.3, 0.1, 0]), camera) });

  const rebuilt = place(withFrames(builtFromPhotos(HOUSE, BOTH_RINGS, { seed: 2 }), jump), earlier);

  expect(distance(pointAt(rebuilt.mesh.positions, 0), pointAt(earlier.mesh.positions, 0))).toBeLessThan(0.0001);
});

describe("there is no true scale", () => {
  const built = builtFromPhotos(HOUSE, BOTH_RINGS);
  const onLowRing = builtFromPhotos(HOUSE, LOW_RING);
  const onTurntable = withFrames(onLowRing, () => ({ camera: onLowRing.frames[0].camera }));

  test("when the system placed no photo", () => {
    expect(place(withFrames(built, () => ({ modelCamera: undefined }))).scaleFault).toBe("fewPlaced");
  });

  test("when the object was turned before a still camera", () => {
    expect(place(onTurntable).scaleFault).toBe("stoodStill");
  });

  test("but a model from a turntable still stands upright", () => {
    const { min, max } = finishJob(boundsOfScan(place(onTurntable).mesh));

    expect(max[1] / (max[0] - min[0])).toBeCloseTo(TOY_HOUSE.heightM / TOY_HOUSE.widthM, 2);
  });

  test("when the photos were taken along a line", () => {
    const poses = range(12).map((step) => ({ at: [1.5 + 0.1 * step, 1, -0.5], towards: FOOT }));

    expect(place(builtFromPhotos(HOUSE, poses, { trackingNoiseM: 0.002 })).scaleFault).toBe("stoodStill");
  });

  test("when tracking was centimetres off", () => {
    expect(place(builtFromPhotos(HOUSE, BOTH_RINGS, { trackingNoiseM: 0.02 })).scaleFault).toBe("disagree");
  });

  test("when the object was moved between the rings", () => {
    const moved = ({ camera }, at) => at >= 20 && { camera: compose(translation([0.08, 0, 0]), camera) };

    expect(place(withFrames(built, moved)).scaleFault).toBe("disagree");
  });

  test.each([100, 0.01])("when the mesh came %f times as large as its cameras' frame", (factor) => {
    const mesh = finishJob(transformScan(scaling(factor), built.mesh));

    expect(place({ ...built, mesh }).scaleFault).toBe("disagree");
  });
});
