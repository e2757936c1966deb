import { mean, sum } from "d3-array";
import { transformPoint, turnAndShift } from "../transform.js";
import { cross2, dot2, toPlan } from "../vector2.js";
import { distance, meanPoint, subtract } from "../vector3.js";

/**
 * The turn about the vertical and the shift that best carry each point of `from` onto its pair in `to`.
 * One pair gives a shift alone. `residualsM` is how far each point then lies from its pair.
 */
export function fitLevelTransform(from, to) {
  const fromCentre = meanPoint(from);
  const toCentre = meanPoint(to);
  const arms = from.map((point, index) => [toPlan(subtract(point, fromCentre)), toPlan(subtract(to[index], toCentre))]);
  const turnRadians = Math.atan2(
    sum(arms, ([fromArm, toArm]) => cross2(toArm, fromArm)),
    sum(arms, ([fromArm, toArm]) => dot2(toArm, fromArm)),
  );
  const turnedCentre = transformPoint(turnAndShift(turnRadians, [0, 0, 0]), fromCentre);
  const transform = turnAndShift(turnRadians, subtract(toCentre, turnedCentre));
  const residualsM = from.map((point, index) => distance(transformPoint(transform, point), to[index]));
  return { transform, turnRadians, residualsM, rmsM: Math.sqrt(mean(residualsM, (residualM) => residualM ** 2)) };
}
