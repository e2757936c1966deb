import { least, range } from "d3-array";
import { Box3, Ray, Vector3 } from "three";
import { photoOf } from "../../../dev/scenes/photos.js";
import { emptyRoom } from "../../../dev/scenes/roomShapes.js";
import { meshOfShape } from "../../../dev/scenes/sampling.js";
import { box, rectangle } from "../../../dev/scenes/shapes.js";
import { seededRandom } from "../../../dev/seededRandom.js";
import { panelScan } from "../../../dev/sheetScans.js";
import { faceCountOf, vertexCountOf } from "../../../src/geometry/mesh.js";
import { fromAxes } from "../../../src/geometry/transform.js";
import { cross, distance, meanPoint, normalize, pointAt, subtract } from "../../../src/geometry/vector3.js";
import { choosePhotos, NO_PHOTO } from "../../../src/measuring/photoModel/choosePhotos.js";
import { makePhotoModel, partsOfModel } from "../../../src/measuring/photoModel/photoModel.js";
import { finishJob } from "../../../src/utils/jobs.js";

const WARDROBE = { min: [1.5, 0, 0.5], max: [2.5, 2, 1.1] };
const wall = panelScan([0, 0, 0], [4, 0, 0], [0, 2.5, 0], { edgeM: 0.1 });
const room = meshOfShape(
  [
    ...emptyRoom({ outline: rectangle([0, 0], [4, 4]), heightM: 2.5, openings: [] }),
    ...box(WARDROBE.min, WARDROBE.max),
  ],
  { edgeM: 0.1 },
);

/** Each face's `corners` and `centre`, and the index of its `photo`. */
function facesWithPhotos(mesh, poses) {
  const chosen = finishJob(choosePhotos(mesh, poses.map(photoOf)));
  return range(faceCountOf(mesh)).map((face) => {
    const corners = pointAt(mesh.faces, face).map((vertex) => pointAt(mesh.positions, vertex));
    return { corners, centre: meanPoint(corners), photo: chosen[face] };
  });
}

const photoAt = (faces, point) => least(faces, (face) => distance(face.centre, point)).photo;

function isBehindWardrobe(point, eye) {
  const inside = new Box3(new Vector3(...WARDROBE.min), new Vector3(...WARDROBE.max)).expandByScalar(-0.001);
  const hit = new Ray(new Vector3(...eye), new Vector3(...normalize(subtract(point, eye)))).intersectBox(
    inside,
    new Vector3(),
  );
  return hit !== null && distance(hit.toArray(), eye) < distance(point, eye);
}

test("a wall behind a wardrobe never takes the wardrobe's photo", () => {
  const random = seededRandom(7);
  for (let round = 0; round < 10; round++) {
    const at = [random.between(0.3, 3.7), random.between(1, 1.7), random.between(1.6, 3.7)];
    const faces = facesWithPhotos(room, [{ at, towards: [2, 1.4, 0.5] }]);
    const onWall = faces.filter(({ centre, photo }) => centre[2] === 0 && photo === 0);

    expect(onWall.flatMap((face) => face.corners).filter((point) => isBehindWardrobe(point, at))).toEqual([]);
  }
});

test("a wall behind a wardrobe takes a photo from the side that sees it", () => {
  const fromFront = { at: [2, 1.4, 3], towards: [2, 1.4, 0] };
  const fromSide = { at: [0.2, 1.4, 1.2], towards: [2, 1.4, 0] };

  expect(photoAt(facesWithPhotos(room, [fromFront, fromSide]), [1.8, 1.4, 0])).toBe(1);
});

test("a corner of the room is covered right into the seam", () => {
  const faces = facesWithPhotos(room, [{ at: [1.2, 1.4, 2], towards: [4, 0.3, 4] }]);
  const inCorner = faces.filter(({ centre }) => distance(centre, [4, 0, 4]) < 0.6);

  expect(new Set(inCorner.map((face) => face.photo))).toEqual(new Set([0]));
});

test("a near, square view wins over a far, slanting one", () => {
  const poses = [
    [-2, 1.4, 2],
    [2, 1.4, 1.5],
  ].map((at) => ({ at, towards: [2, 1.4, 0] }));

  expect(photoAt(facesWithPhotos(wall, poses), [2, 1.4, 0])).toBe(1);
});

test("a wall that one photo shows well has no seam, although others show parts of it a little better", () => {
  const poses = [
    [0.5, 1.3, 3.8],
    [2, 1.3, 4.3],
    [3.5, 1.3, 3.8],
  ].map((at) => ({ at, towards: [at[0], 1.3, 0] }));

  expect(new Set(facesWithPhotos(wall, poses).map((face) => face.photo))).toEqual(new Set([1]));
});

test.each([
  ["from behind", [2, 1.4, -2]],
  ["so askew that it would smear", [-1, 1.4, 0.2]],
])("a wall takes no photo %s", (_, at) => {
  expect(photoAt(facesWithPhotos(wall, [{ at, towards: [2, 1.4, 0] }]), [2, 1.4, 0])).toBe(NO_PHOTO);
});

// From 2 m with a focal length of 1450 px, 0.4 m to the right is 290 px and 0.2 m up is 145 px.
test.each([
  ["on its left side", [1, 0, 0], [960 + 290, 720 - 145]],
  ["upright", [0, -1, 0], [960 - 145, 720 - 290]],
  ["on its right side", [-1, 0, 0], [960 - 290, 720 + 145]],
  ["upside down", [0, 1, 0], [960 + 145, 720 + 290]],
])("a known point lands on its pixel with the phone held %s", (_, chipX, [column, row]) => {
  const at = [2, 1.2, 2];
  const camera = fromAxes([chipX, cross([0, 0, 1], chipX), [0, 0, 1]], at);
  const photos = [{ camera, intrinsics: [1450, 1450, 960, 720], imageWidth: 1920, imageHeight: 1440 }];
  const [part] = finishJob(partsOfModel(finishJob(makePhotoModel(wall, at, photos)), photos));
  const vertex = least(range(vertexCountOf(part)), (index) => distance(pointAt(part.positions, index), [2.4, 1.4, 0]));

  expect(part.uvs[2 * vertex] * 1920).toBeCloseTo(column, 0);
  expect((1 - part.uvs[2 * vertex + 1]) * 1440).toBeCloseTo(row, 0);
});

test("what no photo sees is kept, as a part without a picture", () => {
  const photos = [photoOf({ at: [1, 1.4, 1], towards: [1, 1.4, 0] })];
  const [seen, unseen] = finishJob(partsOfModel(finishJob(makePhotoModel(wall, [1, 1.4, 1], photos)), photos));

  expect(unseen.photo).toBeUndefined();
  expect(faceCountOf(seen) + faceCountOf(unseen)).toBe(faceCountOf(wall));
});
