import { midpoint2 } from "../../geometry/vector2.js";
import { flightOf } from "../../measuring/stairs/flight.js";
import { sideProfileOf } from "../../measuring/stairs/stepModel.js";
import { dimension, label, line } from "../drawings/drawing.js";
import { sizeText } from "./sizes.js";

function stepLabels(step, { foot, nosing }, format) {
  const sizes = step.goingM === null ? ["riseM"] : ["riseM", "goingM"];
  return [
    label(nosing, String(step.index + 1), { towards: [-1, 0], isSmall: true }),
    label(midpoint2(foot, nosing), sizes.map((name) => sizeText(step, name, format)).join(" × "), {
      towards: [1, 0],
      isSmall: true,
    }),
  ];
}

/** The stair from the side, with any turns straightened out. */
export function stairDrawing(steps, format) {
  const { oddStep, totalRiseM } = flightOf(steps);
  const profile = sideProfileOf(steps);
  const cornersOf = ({ foot, nosing, back }) => [foot, nosing, back];
  const [lengthM] = profile.at(-1).nosing;
  const totals = [
    dimension([0, 0], [0, totalRiseM], format.show("joinery", totalRiseM), { row: 2 }),
    dimension([lengthM, 0], [0, 0], format.show("joinery", lengthM)),
  ];
  return {
    title: format.t("elements.profileTitle"),
    layers: [
      {
        name: "STAIR",
        stroke: "thick",
        items: [line([[0, 0], ...profile.flatMap(({ nosing, back }) => [nosing, back])])],
      },
      {
        name: "ODD_STEP",
        tone: "orange",
        stroke: "thick",
        items: oddStep ? [line(cornersOf(profile[oddStep.index]))] : [],
      },
      {
        name: "DIMENSIONS",
        items: [...totals, ...steps.flatMap((step, index) => stepLabels(step, profile[index], format))],
      },
    ],
  };
}
