// Finds the edges and the depth of an opening from the places round its rough box.
import { bisectLeft, cumsum, median, sum } from "d3-array";
import { WAVINESS_M } from "./wallMap.js";

const SEARCH_M = 0.17;
const SAME_REVEAL_M = 0.07;
const DEEPEST_REVEAL_M = 0.2;
const TURNED_SINE = 0.2;
// A reveal counts as seen if it shows this much depth, on average, over the edge's length.
const LEAST_MEAN_DEPTH_M = 0.012;
const FACING_COSINE = 0.9;
const NARROWEST_FRAME_M = 0.03;

/**
 * Where a step lies that the mesh has rounded into an S: at its steepest part. Each of `marks` is
 * `{ atM, turn, areaM2 }`, where `turn` is how far it faces the way that the step does, from 0 to 1.
 */
export function steepestPart(marks) {
  const weightOf = (mark) => mark.areaM2 * mark.turn ** 4;
  const sorted = [...marks].sort((a, b) => a.atM - b.atM);
  const weightsSoFar = cumsum(sorted, weightOf);
  const middle = sorted[bisectLeft(weightsSoFar, weightsSoFar.at(-1) / 2)];
  const near = marks.filter((mark) => Math.abs(mark.atM - middle.atM) < SAME_REVEAL_M);
  return sum(near, (mark) => weightOf(mark) * mark.atM) / sum(near, weightOf);
}

const JAMB = { position: "alongM", across: "heightM", facing: "facesRight" };
const SILL_OR_HEAD = { position: "heightM", across: "alongM", facing: "facesUp" };

function* revealNear(places, { position, across, facing }, way, roughM, [fromM, toM]) {
  const marks = places
    .filter(
      (place) =>
        way * place[facing] > TURNED_SINE &&
        Math.abs(place[position] - roughM) < SEARCH_M &&
        place[across] > fromM &&
        place[across] < toM,
    )
    .map((place) => ({ atM: place[position], turn: way * place[facing], areaM2: place.areaM2 }));
  yield;
  const meanDepthM = sum(marks, (mark) => mark.areaM2 * (mark.turn - TURNED_SINE)) / (toM - fromM);
  return meanDepthM > LEAST_MEAN_DEPTH_M ? steepestPart(marks) : null;
}

export function placesAround(places, { leftM, rightM, bottomM, topM }, marginM = SEARCH_M) {
  return places.filter(
    (place) =>
      place.alongM > leftM - marginM &&
      place.alongM < rightM + marginM &&
      place.heightM > bottomM - marginM &&
      place.heightM < topM + marginM,
  );
}

/** A box whose sides are where their reveals lie, or null where none was seen. */
export function* revealsOf(places, { leftM, rightM, bottomM, topM }) {
  const shallow = places.filter((place) => place.inFrontM > -DEEPEST_REVEAL_M);
  return {
    leftM: yield* revealNear(shallow, JAMB, 1, leftM, [bottomM, topM]),
    rightM: yield* revealNear(shallow, JAMB, -1, rightM, [bottomM, topM]),
    bottomM: yield* revealNear(shallow, SILL_OR_HEAD, 1, bottomM, [leftM, rightM]),
    topM: yield* revealNear(shallow, SILL_OR_HEAD, -1, topM, [leftM, rightM]),
  };
}

/** From the wall's face to the leaf or frame in a box, or null if there is none. */
export function depthToFilling(places, box) {
  const filling = placesAround(places, box, 0).filter(
    (place) => place.facesIn > FACING_COSINE && place.inFrontM < -WAVINESS_M,
  );
  const perimeterM = 2 * (box.rightM - box.leftM + box.topM - box.bottomM);
  return sum(filling, (place) => place.areaM2) > NARROWEST_FRAME_M * perimeterM
    ? -median(filling, (place) => place.inFrontM)
    : null;
}

/**
 * The wall's thickness in an open doorway: twice the depth of a jamb's middle, since its far edge is rounded off.
 * An open leaf lengthens one jamb, so the shorter counts.
 */
export function depthOfJambs(places, { leftM, rightM }) {
  const middlesM = [
    [leftM, 1],
    [rightM, -1],
  ].map(([jambM, way]) => {
    const jamb = places.filter(
      (place) => way * place.facesRight > FACING_COSINE && Math.abs(place.alongM - jambM) < SAME_REVEAL_M,
    );
    return median(jamb, (place) => -place.inFrontM);
  });
  return middlesM.includes(undefined) ? null : 2 * Math.min(...middlesM);
}
