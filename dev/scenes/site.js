import { add } from "../../src/geometry/vector3.js";
import { CONCRETE, GRASS } from "./looks.js";
import { wall } from "./roomShapes.js";
import { box, cylinder, ground } from "./shapes.js";
import { circle, sweep, through } from "./walks.js";

// Level by the house, and then falling away, most steeply to the right.
const heightAt = (x, z) => -Math.max(0, z - 4) * (0.1 + 0.01 * x);

/** The facade stands at z = 0. The steps are listed from the bottom. */
export const SITE = {
  heightAt,
  facade: { widthM: 8, heightM: 3.2 },
  window: { kind: "window", startM: 1.6, widthM: 1.4, sillM: 1.4, heightM: 1.2, revealM: 0.12 },
  terrace: { min: [1, 0, 0], max: [5, 0.45, 2.5] },
  steps: [
    { min: [2, 0, 2.85], max: [3.5, 0.15, 3.2] },
    { min: [2, 0, 2.5], max: [3.5, 0.3, 2.85] },
  ],
  column: { foot: [6.3, 0, 1.4], diameterM: 0.3, heightM: 2.4 },
  box: { min: [5.8, 0, 2.9], max: [6.4, 0.5, 3.3] },
};

export function site() {
  const { facade, column } = SITE;
  const start = { at: [4.5, 1.3, 6], towards: [3.2, 0.7, 1.5] };
  const walks = {
    ground: sweep({ min: [0, 0.8], max: [8, 6.8], heightAt }),
    facade: through([0.5, 7.5].map((x) => ({ at: [x, 1.5, 4], towards: [x, 1.2, 0] }))),
    column: circle({ centre: add(column.foot, [0, 1.4, 0]), radiiM: [1.2, 1.2], towards: add(column.foot, [0, 1, 0]) }),
  };
  return {
    place: "site",
    facets: [
      ...ground({ min: [0, 0], max: [8, 8], cellM: 0.5, heightAt }, GRASS),
      ...wall({
        left: [0, 0],
        right: [facade.widthM, 0],
        heightM: facade.heightM,
        openings: [SITE.window],
        colour: "#B5533C",
      }),
      ...[SITE.terrace, ...SITE.steps].flatMap(({ min, max }) => box(min, max, CONCRETE)),
      ...cylinder(column, CONCRETE),
      ...box(SITE.box.min, SITE.box.max, { colour: "#C9A227" }),
    ],
    posters: [{ text: "Gården", centre: [4, 1.9, 0], normal: [0, 0, 1] }],
    start,
    walks: { site: [...Object.values(walks).flat(), start], ...walks },
  };
}
