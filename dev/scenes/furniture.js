import { cross } from "d3-array";
import { FACE_CLASS } from "../../src/geometry/mesh.js";
import { translation } from "../../src/geometry/transform.js";
import { add } from "../../src/geometry/vector3.js";
import { box, roundedBox, solidBetween, transformShape } from "./shapes.js";
import { circle } from "./walks.js";

const CLOTH = { colour: "#4F6D9A", faceClass: FACE_CLASS.seat };
const OAK = { colour: "#8A6240", faceClass: FACE_CLASS.table };

/** Stands on the rectangle that starts at `corner`, with its back towards +z. */
export function sofa({ corner, widthM, depthM, heightM }) {
  const [armM, armHeightM, seatHeightM, radiusM] = [0.2, 0.6, 0.44, 0.06];
  const cushion = (min, max) => roundedBox(min, max, radiusM, CLOTH);
  return transformShape(translation(corner), [
    ...cushion([0, 0, 0], [armM, armHeightM, depthM]),
    ...cushion([widthM - armM, 0, 0], [widthM, armHeightM, depthM]),
    ...cushion([armM - radiusM, 0, 0], [widthM - armM + radiusM, seatHeightM, depthM - armM + radiusM]),
    ...cushion([armM - radiusM, 0, depthM - armM], [widthM - armM + radiusM, heightM, depthM]),
  ]);
}

export function table({ corner, widthM, depthM, heightM }) {
  const timberM = 0.05;
  const leg = ([x, z]) => box([x, 0, z], [x + timberM, heightM - timberM, z + timberM], OAK);
  return transformShape(translation(corner), [
    ...box([0, heightM - timberM, 0], [widthM, heightM, depthM], OAK),
    ...cross([0, widthM - timberM], [0, depthM - timberM]).flatMap(leg),
  ]);
}

export const TOY_HOUSE = { widthM: 0.2, depthM: 0.12, heightM: 0.18 };

/** A small object with its chimney to one side, so that a mirrored model shows. `foot` is the middle of its base. */
export function toyHouse(foot) {
  const [x, z, eavesM, ridgeM] = [TOY_HOUSE.widthM / 2, TOY_HOUSE.depthM / 2, 0.1, 0.16];
  const gable = (atX) => [
    [atX, eavesM, -z],
    [atX, eavesM, z],
    [atX, ridgeM, 0],
  ];
  return transformShape(translation(foot), [
    ...box([-x, 0, -z], [x, eavesM, z], { colour: "#B5402F" }),
    ...solidBetween(gable(-x), gable(x), { colour: "#3B3B40" }),
    ...box([0.04, eavesM, 0.01], [0.07, TOY_HOUSE.heightM, 0.04], { colour: "#F0E6D2" }),
  ]);
}

/** A low ring and a high ring round the small object at `foot`. */
export function roundSmallObject(foot) {
  const towards = add(foot, [0, TOY_HOUSE.heightM / 2, 0]);
  return [
    ...circle({ centre: add(foot, [0, 0.25, 0]), radiiM: [0.45, 0.45], towards }),
    ...circle({ centre: add(foot, [0, 0.47, 0]), radiiM: [0.32, 0.32], towards }),
  ];
}
