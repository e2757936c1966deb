import { extent, transpose } from "d3-array";
import { intoBox } from "../../geometry/box.js";
import { fromPlan } from "../../geometry/vector2.js";
import { rightwardsOf } from "../../measuring/excavation/rightwards.js";
import { colours } from "../../utils/theme.js";

const UNTOUCHED_GROUND_COLOUR = "#A9A395";
// Seen from towards a corner, a dig shows two of its sides.
const SIDELONG_RADIANS = 0.35;

// From this far above the level, in radians, the near side of a steep dig hides little of its bottom.
const PITCH = { open: 0.7, steep: 1.25 };
const FLATTEST_STEEP_SLOPE_HV = 0.5;

const closed = (ring) => [...ring, ring[0]];

/** The heading from which the dig lies as it does in the plan. */
function planHeadingOf(layout) {
  const [x, z] = rightwardsOf(layout);
  return Math.atan2(-z, x);
}

function boxAround(points, heading) {
  const coordinates = transpose(points.map((point) => intoBox({ heading }, point)));
  const [min, max] = transpose(coordinates.map((values) => extent(values)));
  return { min, max, heading };
}

/** A Viewer's props for the dig coloured by its depth, with its edges and the layout on its bottom. */
export function asDugScene(excavation, { mesh, cutDepthsM, topEdge, bottomEdge, bottomHeightM }) {
  const { layout, firstCornerNumber, basis, slopeHV } = excavation;
  const edges = [...topEdge, ...bottomEdge];
  const bounds = boxAround(edges.flat(), planHeadingOf(layout));
  const deepestFillM = bottomHeightM - bounds.min[1];
  const colouring = { ramp: "height", from: -deepestFillM, to: excavation[basis].greatestDepthM };
  const corners = layout.map((corner) => fromPlan(corner, bottomHeightM));
  return {
    layers: [
      { scan: mesh, values: cutDepthsM, colour: UNTOUCHED_GROUND_COLOUR, ...colouring },
      { lines: edges.map(closed), colour: colours.ink.DEFAULT },
      { lines: [closed(corners)], colour: colours.white },
    ],
    scale: { name: "depth", quantity: "length", ...colouring },
    captions: corners.map((point, index) => ({ point, lines: [String(firstCornerNumber + index)] })),
    bounds,
    heading: bounds.heading + SIDELONG_RADIANS,
    pitch: slopeHV > FLATTEST_STEEP_SLOPE_HV ? PITCH.open : PITCH.steep,
  };
}
