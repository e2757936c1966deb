import { signedAreaOf } from "../../geometry/polygon.js";
import { direction2 } from "../../geometry/vector2.js";

/** The direction on site that a dig's pictures have to the right. As in a stake-out's plan, the first side is lowest. */
export function rightwardsOf(layout) {
  const [first, second] = layout;
  return signedAreaOf(layout) > 0 ? direction2(second, first) : direction2(first, second);
}
