import { max, maxIndex } from "d3-array";
import { fitLevelTransform } from "../../geometry/fits/levelFit.js";
import { distanceInPlan } from "../../geometry/vector2.js";
import { isAtLeast, isAtMost } from "../../utils/limits.js";
import { Refusal } from "../../utils/refusal.js";
import { amount } from "../../utils/units.js";

export const LEAST_COMMON_POINTS = 3;

const LEAST_SPACING_M = 1;
const MOST_DISAGREEMENT_M = 0.1;

function hasThreeSpreadOut(points) {
  const areApart = (a, b) => isAtLeast(distanceInPlan(a, b), LEAST_SPACING_M);
  return points.some((a) => points.some((b) => areApart(a, b) && points.some((c) => areApart(a, c) && areApart(b, c))));
}

/**
 * Lays a later scan over an earlier one by `commonPoints`, a list of `{ earlier, later }`, turning about the vertical
 * only. Gives `{ transform, residualsM, rmsM }`, or refuses points that are too few, bunched or at odds.
 */
export function fitCommonPoints(commonPoints) {
  if (commonPoints.length < LEAST_COMMON_POINTS) throw new Refusal("terrain.tooFewCommonPoints");
  const earlier = commonPoints.map((pair) => pair.earlier);
  const later = commonPoints.map((pair) => pair.later);
  if (!hasThreeSpreadOut(earlier)) {
    throw new Refusal("terrain.commonPointsBunched", { spacing: amount("length", LEAST_SPACING_M) });
  }
  const fit = fitLevelTransform(later, earlier);
  if (!isAtMost(max(fit.residualsM), MOST_DISAGREEMENT_M)) {
    const worst = { number: maxIndex(fit.residualsM) + 1, gap: amount("length", max(fit.residualsM)) };
    throw new Refusal("terrain.commonPointsDisagree", worst);
  }
  return fit;
}
