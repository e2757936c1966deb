import { roundSmallObject, sofa, table, TOY_HOUSE, toyHouse } from "./furniture.js";
import { emptyRoom } from "./roomShapes.js";
import { box, rectangle } from "./shapes.js";
import { circle, lookAround, through } from "./walks.js";

/** The wall at z = 0 is bare, with both its corners. The window is in the wall at x = 4, and the door at x = 0. */
export const ROOM = {
  widthM: 4,
  depthM: 3,
  heightM: 2.5,
  window: { kind: "window", wall: 1, startM: 0.7, widthM: 1.2, sillM: 0.9, heightM: 1.1, revealM: 0.15 },
  door: { kind: "door", wall: 3, startM: 0.5, widthM: 0.9, sillM: 0, heightM: 2.1, revealM: 0.1 },
  sofa: { corner: [1.1, 0, 2], widthM: 1.8, depthM: 0.85, heightM: 0.8 },
  table: { corner: [2.7, 0, 0.8], widthM: 0.8, depthM: 0.6, heightM: 0.72 },
  wardrobe: { min: [3.4, 0, 2.2], max: [4, 2, 3] },
  smallObject: { foot: [3.1, 0.72, 1.1], ...TOY_HOUSE },
};

const START = { at: [1.5, 1.4, 1.9], towards: [1.5, 0.9, 0] };

const walks = () => ({
  room: [...lookAround([2, 1.4, 1.5]), ...lookAround([3.1, 1.4, 0.5]), ...lookAround([0.6, 1.4, 2.2]), START],
  window: through([
    { at: [2.2, 1.4, 1.3], towards: [4, 1.45, 1.3] },
    { at: [2.6, 1.1, 1.9], towards: [4, 1.8, 0.7] },
    { at: [2.6, 1.6, 1.8], towards: [4, 0.3, 1.6] },
    { at: [2.6, 1.6, 0.5], towards: [4, 0.3, 0.8] },
    { at: [2.6, 1.1, 0.6], towards: [4, 1.8, 1.9] },
    { at: [2.2, 1.4, 1.3], towards: [4, 1.45, 1.3] },
  ]),
  door: through([
    { at: [1.8, 1.4, 1.9], towards: [0, 1.1, 2.05] },
    { at: [1.3, 1.3, 1.3], towards: [0, 1.9, 2.5] },
    { at: [1, 1.3, 1.3], towards: [0, 0.4, 2.4] },
    { at: [1, 1.3, 2.6], towards: [0, 0.4, 1.7] },
    { at: [1.3, 1.3, 2.6], towards: [0, 1.9, 1.6] },
    { at: [1.8, 1.4, 1.9], towards: [0, 1.1, 2.05] },
  ]),
  sofa: circle({ centre: [1.9, 1.4, 1.95], radiiM: [1.45, 1], towards: [2, 0.44, 2.4] }),
  smallObject: roundSmallObject(ROOM.smallObject.foot),
});

export function room() {
  return {
    place: "room",
    facets: [
      ...emptyRoom({
        outline: rectangle([0, 0], [ROOM.widthM, ROOM.depthM]),
        heightM: ROOM.heightM,
        openings: [ROOM.window, ROOM.door],
        colour: "#E4DCCB",
      }),
      ...sofa(ROOM.sofa),
      ...table(ROOM.table),
      ...box(ROOM.wardrobe.min, ROOM.wardrobe.max, { colour: "#C9A227" }),
      ...toyHouse(ROOM.smallObject.foot),
    ],
    smallObject: toyHouse(ROOM.smallObject.foot),
    posters: [
      { text: "Fjäll", centre: [1.5, 1.55, 0], normal: [0, 0, 1] },
      { text: "Skog", centre: [2, 1.6, 3], normal: [0, 0, -1] },
      { text: "Berg", centre: [0, 1.5, 0.8], normal: [1, 0, 0] },
    ],
    start: START,
    walks: walks(),
  };
}
