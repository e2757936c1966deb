import { roundSmallObject, table, TOY_HOUSE, toyHouse } from "./furniture.js";
import { emptyRoom } from "./roomShapes.js";
import { rectangle } from "./shapes.js";

export const SMALL_OBJECT = { foot: [0, 0.72, 0], ...TOY_HOUSE };

export function smallObject() {
  const object = toyHouse(SMALL_OBJECT.foot);
  const rings = roundSmallObject(SMALL_OBJECT.foot);
  return {
    place: "smallObject",
    facets: [
      ...emptyRoom({ outline: rectangle([-1.5, -1.5], [1.5, 1.5]), heightM: 2.5, openings: [], colour: "#CFE0D2" }),
      ...table({ corner: [-0.3, 0, -0.3], widthM: 0.6, depthM: 0.6, heightM: SMALL_OBJECT.foot[1] }),
      ...object,
    ],
    smallObject: object,
    posters: [],
    start: rings[0],
    walks: { smallObject: rings },
  };
}
