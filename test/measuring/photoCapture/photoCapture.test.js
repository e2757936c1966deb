import { range, sum } from "d3-array";
import { SCENES } from "../../../dev/scenes/index.js";
import { photoOf, poseOfShot } from "../../../dev/scenes/photos.js";
import { meshOfShape } from "../../../dev/scenes/sampling.js";
import { groundScan, panelScan } from "../../../dev/sheetScans.js";
import { surfaceOf } from "../../../src/geometry/samples/surface.js";
import { keepFaces } from "../../../src/geometry/scans/keepFaces.js";
import { pointAt } from "../../../src/geometry/vector3.js";
import { isOnFreeFloor } from "../../../src/measuring/photoCapture/freeFloor.js";
import { nextStep, shotsLeft } from "../../../src/measuring/photoCapture/guidance.js";
import { suggestShots } from "../../../src/measuring/photoCapture/suggestShots.js";
import { surveyForPhotos } from "../../../src/measuring/photoCapture/survey.js";
import { choosePhotos, NO_PHOTO } from "../../../src/measuring/photoModel/choosePhotos.js";
import { finishJob } from "../../../src/utils/jobs.js";

function facesWhere(mesh, isChosen) {
  const { count, positions } = finishJob(surfaceOf(mesh));
  return range(count).filter((face) => isChosen(pointAt(positions, face)));
}

function scanned(scene, standpoints, isSeen = () => true) {
  const whole = meshOfShape(scene.facets, { edgeM: 0.08, noiseM: 0.002 });
  const scan = finishJob(keepFaces(whole, facesWhere(whole, isSeen)));
  const survey = finishJob(surveyForPhotos(scan, standpoints));
  const shots = finishJob(suggestShots(survey, []));
  return { scan, survey, shots, photos: shots.map((shot) => photoOf(poseOfShot(shot))) };
}

function coveredShare({ scan, photos }, isCounted) {
  const chosen = finishJob(choosePhotos(scan, photos));
  const faces = facesWhere(scan, isCounted);
  return sum(faces, (face) => chosen[face] !== NO_PHOTO) / faces.length;
}

const isUnderSofa = ([x, y, z]) => x > 1.1 && x < 2.9 && z > 2 && y < 0.02;
const isUnderTerrace = ([x, y, z]) => x > 1 && x < 5 && z < 3.2 && y < 0.02;
const MIDDLE = [2, 1.4, 1.5];
const OVER_SOFA = [2, 1.4, 2.3];
const room = scanned(SCENES.room(), [MIDDLE, OVER_SOFA], (point) => !isUnderSofa(point));
const site = scanned(SCENES.site(), [[4, 1.3, 5]], (point) => !isUnderTerrace(point));

describe("free floor", () => {
  test("open floor takes a capture point", () => {
    expect(isOnFreeFloor(room.survey.floor, [1, 0, 1])).toBe(true);
  });

  test.each([
    ["on the sofa", [2, 0.44, 2.3]],
    ["on the table", [2.85, 0.72, 1]],
    ["under the table", [3.1, 0, 1.1]],
    ["on the ceiling", [1, 2.5, 1]],
    ["outside the scan", [9, 0, 1]],
  ])("a capture point %s is refused", (_, point) => {
    expect(isOnFreeFloor(room.survey.floor, point)).toBe(false);
  });

  test("a capture point on a patch of floor that was not scanned is refused", () => {
    const scan = groundScan({ sizeM: 3, isSeen: ([x, , z]) => Math.hypot(x, z) > 0.4 });

    expect(isOnFreeFloor(finishJob(surveyForPhotos(scan, [[1, 1.4, 1]])).floor, [0, 0, 0])).toBe(false);
  });

  test.each([
    ["sloping ground", [4, -0.42, 7]],
    ["a terrace up some steps", [3, 0.45, 1.2]],
  ])("%s is free floor", (_, point) => {
    expect(isOnFreeFloor(site.survey.floor, point)).toBe(true);
  });

  test("a scan that lies far from the walk is refused, with the reason", () => {
    expect(() => finishJob(surveyForPhotos(groundScan({ sizeM: 1 }), [[20, 1.4, 0]]))).toThrow("photos.noFreeFloor");
  });

  test("a scan of a wall alone is refused, with the reason", () => {
    const wall = panelScan([0, 0, 0], [2, 0, 0], [0, 2, 0]);

    expect(() => finishJob(surveyForPhotos(wall, [MIDDLE]))).toThrow("photos.noFreeFloor");
  });
});

describe("suggested shots", () => {
  test("all are taken from free floor", () => {
    expect(room.shots.filter(({ point }) => !isOnFreeFloor(room.survey.floor, point))).toEqual([]);
  });

  test("they cover the walls and ceiling of a room", () => {
    expect(coveredShare(room, ([x, y, z]) => y > 1 && (x < 3.3 || z < 2.1))).toBeGreaterThan(0.95);
  });

  test("there are none where nothing can be seen from the floor", () => {
    const targets = room.survey.targets.filter(({ point, normal }) => point[1] < 1 && normal[1] < -0.99);

    expect(finishJob(suggestShots({ ...room.survey, targets }, []))).toEqual([]);
  });

  test("they cover a facade", () => {
    expect(coveredShare(site, ([, y, z]) => y > 0.5 && Math.abs(z) < 0.02)).toBeGreaterThan(0.95);
  });

  test("a large yard still fits in 50 frames", () => {
    const yard = groundScan({ sizeM: 16, edgeM: 0.2 });

    expect(finishJob(suggestShots(finishJob(surveyForPhotos(yard, [MIDDLE])), [])).length).toBeLessThanOrEqual(50);
  });

  test("a point of the user's own is given directions", () => {
    const point = [1.5, 0, 1.2];

    expect(finishJob(suggestShots(room.survey, [point])).filter((shot) => shot.point === point).length).toBeGreaterThan(
      5,
    );
  });

  test("none is left once all are taken", () => {
    expect(finishJob(shotsLeft(room.shots, room.survey, room.photos))).toEqual([]);
  });

  test("a photo ticks off its own shot and no other", () => {
    expect(finishJob(shotsLeft(room.shots, room.survey, room.photos.slice(0, 1)))).toEqual(room.shots.slice(1));
  });
});

describe("guidance", () => {
  const shots = [{ point: [0, 0, 0], direction: [0, 0, -1] }];
  const stepFrom = (at, towards) => nextStep(shots, photoOf({ at, towards }).camera);

  test("a point 2 m to the right gets an arrow to the right", () => {
    expect(stepFrom([-2, 1.4, 0], [-2, 1.4, -1])).toMatchObject({ step: "walk", arrowDeg: 90, distanceM: 2 });
  });

  test.each([
    ["right", [-1, 1.4, -1]],
    ["left", [1, 1.4, -1]],
    ["up", [0, 1, -1]],
    ["down", [0, 1.8, -1]],
    ["shoot", [0.05, 1.4, -1]],
  ])("on the point it says %s when the phone looks at %j", (step, towards) => {
    expect(stepFrom([0, 1.4, 0], towards).step).toBe(step);
  });
});
