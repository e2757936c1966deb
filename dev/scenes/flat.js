import { CEILING } from "./looks.js";
import { emptyRoom } from "./roomShapes.js";
import { box, rectangle, solidBetween } from "./shapes.js";
import { lookAround } from "./walks.js";

// The walls between rooms are 12 cm thick, and each room has its half of a doorway.
const DOORWAY = { kind: "doorway", sillM: 0, heightM: 2.05, revealM: 0.06 };
const WINDOW = { kind: "window", sillM: 0.9, heightM: 1.1, revealM: 0.15 };

export const FLAT = {
  living: {
    outline: rectangle([0, 0], [5, 4]),
    heightM: 2.6,
    openings: [
      { ...DOORWAY, wall: 1, startM: 1.2, widthM: 0.9 },
      { ...WINDOW, wall: 3, startM: 1.7, widthM: 1.2 },
    ],
    soffit: { depthM: 0.6, heightM: 2.3 },
    slope: { depthM: 1.5, leastHeightM: 1.85 },
  },
  kitchen: {
    outline: [
      [5.12, 0],
      [9.12, 0],
      [9.12, 2.5],
      [7.62, 2.5],
      [7.62, 4],
      [5.12, 4],
    ],
    heightM: 2.5,
    openings: [
      { ...DOORWAY, wall: 0, startM: 0.7, widthM: 0.8 },
      { ...WINDOW, wall: 1, startM: 0.6, widthM: 1.4 },
      { ...DOORWAY, wall: 5, startM: 1.9, widthM: 0.9 },
    ],
  },
  bedroom: {
    outline: rectangle([5.12, -3.12], [8.62, -0.12]),
    heightM: 2.5,
    openings: [
      { ...WINDOW, wall: 0, startM: 1.2, widthM: 1 },
      { ...DOORWAY, wall: 2, startM: 2, widthM: 0.8 },
    ],
  },
};

const roomOf = ({ outline, heightM, openings }, colour) => emptyRoom({ outline, heightM, openings, colour });

/** A soffit along the wall at z = 0, and a slope down to the wall at z = 4. */
function livingCeiling({ heightM, soffit, slope }) {
  const wedgeAt = (x) => [
    [x, heightM, 4 - slope.depthM],
    [x, heightM, 4],
    [x, slope.leastHeightM, 4],
  ];
  return [
    ...box([0, soffit.heightM, 0], [5, heightM, soffit.depthM], CEILING),
    ...solidBetween(wedgeAt(0), wedgeAt(5), CEILING),
  ];
}

export function flat() {
  const start = { at: [2.5, 1.4, 2.8], towards: [2.5, 1.5, 0] };
  return {
    place: "flat",
    facets: [
      ...roomOf(FLAT.living, "#E4DCCB"),
      ...livingCeiling(FLAT.living),
      ...roomOf(FLAT.kitchen, "#CFE0D2"),
      ...roomOf(FLAT.bedroom, "#D3D8EA"),
    ],
    posters: [
      { text: "Fjäll", centre: [2.5, 1.5, 0], normal: [0, 0, 1] },
      { text: "Kök", centre: [7.8, 1.5, 0], normal: [0, 0, 1] },
      { text: "Sovrum", centre: [8.62, 1.5, -1.6], normal: [-1, 0, 0] },
    ],
    start,
    walks: {
      living: [...lookAround([1.5, 1.4, 1.7]), ...lookAround([3.5, 1.4, 1.9]), start],
      kitchen: [
        ...lookAround([6.3, 1.4, 3]),
        ...lookAround([7.9, 1.4, 1.3]),
        { at: [6.5, 1.4, 2], towards: [7, 1.3, 0] },
      ],
      bedroom: [
        ...lookAround([6.2, 1.4, -1.3]),
        ...lookAround([7.2, 1.4, -1.9]),
        { at: [6.5, 1.4, -1.6], towards: [8.62, 1.3, -1.6] },
      ],
    },
  };
}
