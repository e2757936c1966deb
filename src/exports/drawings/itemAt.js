import { least, min } from "d3-array";
import { distanceToSegment } from "../../geometry/lines.js";
import { ringContains } from "../../geometry/polygon.js";
import { distance2 } from "../../geometry/vector2.js";
import { distanceToBox } from "./layout/boxes.js";
import { segmentsOf } from "./layout/layOut.js";

const hasId = (item) => item.id !== undefined;

function covers(item, point) {
  if (item.type === "circle") return distance2(point, item.centre) <= item.radiusM;
  return item.type === "shape" && item.rings.filter((ring) => ringContains(ring, ...point)).length % 2 === 1;
}

/**
 * The id of what a tap means: the nearest line, edge or annotation within reach, or else the shape under it.
 * Of two that are as near, the upper one counts. Null where there is none.
 */
export function idOfItemAt({ drawing, annotations }, point, reachM) {
  const fromTop = drawing.layers.flatMap((layer) => layer.items.filter(hasId)).reverse();
  const distances = [
    ...annotations.filter(({ item }) => hasId(item)).map(({ item, box }) => [item, distanceToBox(point, box)]),
    ...fromTop.map((item) => [item, min(segmentsOf(item), (segment) => distanceToSegment(point, segment))]),
  ];
  const withinReach = distances.filter(([, distanceM]) => distanceM <= reachM);
  // To the millimetre, so that rounding does not choose between lines that run together.
  const [nearest] = least(withinReach, ([, distanceM]) => Math.round(distanceM * 1000)) ?? [];
  return (nearest ?? fromTop.find((item) => covers(item, point)))?.id ?? null;
}
