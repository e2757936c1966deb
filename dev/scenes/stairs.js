import { range } from "d3-array";
import { FLOOR, PLASTER } from "./looks.js";
import { emptyRoom } from "./roomShapes.js";
import { box, rectangle } from "./shapes.js";
import { through } from "./walks.js";

/** The flight runs along the wall at x = 0, from its first riser at z = 0 towards −z. Its last step is the landing. */
export const STAIRS = { stepCount: 6, riseM: 0.175, goingM: 0.25, widthM: 0.9, nosingM: 0.025, landingM: 1 };

const TREAD_THICKNESS_M = 0.035;

export function stairs() {
  const { stepCount, riseM, goingM, widthM, nosingM, landingM } = STAIRS;
  const backZ = -(stepCount - 1) * goingM - landingM;
  const step = (index) => {
    const [riserZ, treadY] = [-index * goingM, (index + 1) * riseM];
    return [
      ...box([0, treadY - riseM, backZ], [widthM, treadY - TREAD_THICKNESS_M, riserZ], PLASTER),
      ...box([0, treadY - TREAD_THICKNESS_M, backZ], [widthM, treadY, riserZ + nosingM], {
        ...FLOOR,
        colour: "#8A6240",
      }),
    ];
  };
  const start = { at: [0.8, 1.4, 1.7], towards: [0.45, 0.45, -0.5] };

  return {
    place: "stairs",
    facets: [
      ...emptyRoom({ outline: rectangle([0, backZ], [3, 2.5]), heightM: 3.4, openings: [], colour: "#D3D8EA" }),
      ...range(stepCount).flatMap(step),
    ],
    posters: [{ text: "Upp", centre: [0.6, 2.1, backZ], normal: [0, 0, 1] }],
    start,
    walks: {
      stairs: through([
        start,
        { at: [0.45, 1.3, 0.9], towards: [0.45, 0.1, 0] },
        { at: [0.45, 2, -0.3], towards: [0.45, 1.05, -1.5] },
        { at: [1.6, 1.7, -0.2], towards: [0.45, 0.7, -0.9] },
        start,
      ]),
    },
  };
}
