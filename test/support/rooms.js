// Rooms with exact sizes. The first wall runs along x from the origin, and the floor lies at y = 0.
import { edgesOf } from "../../src/geometry/polygon.js";
import { normalize } from "../../src/geometry/vector3.js";
import { levelCeilingPlane } from "../../src/measuring/rooms/ceilings.js";

const DOOR = { kind: "door", wall: 0, offsetM: 0.5, widthM: 0.9, heightM: 2.1, sillM: 0, depthM: 0.12 };
const WINDOW = { kind: "window", wall: 2, offsetM: 0.6, widthM: 1.2, heightM: 1.2, sillM: 0.9, depthM: 0.2 };

export function rectangle([x, z], widthM, depthM) {
  return [
    [x, z],
    [x + widthM, z],
    [x + widthM, z + depthM],
    [x, z + depthM],
  ];
}

function openingsFrom(standard, changes) {
  return changes.map((change, index) => {
    const { wall, ...opening } = { ...standard, ...change };
    return { id: `${opening.kind}-${index + 1}`, wallId: `wall-${wall + 1}`, inferred: false, ...opening };
  });
}

function withCeiling(room, ceiling) {
  const id = `ceiling-${room.ceilings.length + 1}`;
  return { ...room, ceilings: [...room.ceilings, { id, kind: "ceiling", inferred: false, ...ceiling }] };
}

/** A door or window names its `wall` by index. It takes standard sizes for those that it leaves out. */
export function roomWithOutline(
  corners,
  { heightM = 2.5, doors = [], windows = [], openWalls = [], inferredWalls = [] } = {},
) {
  const walls = edgesOf(corners).map(([start, end], index) => ({
    id: `wall-${index + 1}`,
    start,
    end,
    inferred: inferredWalls.includes(index),
    open: openWalls.includes(index),
  }));
  const openings = [...openingsFrom(DOOR, doors), ...openingsFrom(WINDOW, windows)];
  return withCeiling(
    { floorY: 0, walls, openings, ceilings: [] },
    { ring: corners, plane: levelCeilingPlane(heightM) },
  );
}

export function rectangularRoom({ widthM = 4, depthM = 3, origin = [0, 0], ...rest } = {}) {
  return roomWithOutline(rectangle(origin, widthM, depthM), rest);
}

/** The notch is cut from the corner opposite the origin. */
export function lShapedRoom({ widthM = 6, depthM = 5, notchWidthM = 3, notchDepthM = 2, ...rest } = {}) {
  const [innerX, innerZ] = [widthM - notchWidthM, depthM - notchDepthM];
  return roomWithOutline(
    [
      [0, 0],
      [widthM, 0],
      [widthM, innerZ],
      [innerX, innerZ],
      [innerX, depthM],
      [0, depthM],
    ],
    rest,
  );
}

/** The soffit runs along the first wall. */
export function roomWithSoffit({
  widthM = 4,
  heightM = 2.5,
  soffitDepthM = 0.6,
  stepM = 0.3,
  origin = [0, 0],
  ...rest
} = {}) {
  return withCeiling(rectangularRoom({ widthM, heightM, origin, ...rest }), {
    kind: "soffit",
    ring: rectangle(origin, widthM, soffitDepthM),
    plane: levelCeilingPlane(heightM - stepM),
  });
}

/** The slope rises from `kneeM` at the first wall, and meets the level ceiling `runM` into the room. */
export function roomWithSlopedCeiling({
  widthM = 4,
  heightM = 2.5,
  kneeM = 1,
  runM = 2,
  origin = [0, 0],
  ...rest
} = {}) {
  return withCeiling(rectangularRoom({ widthM, heightM, origin, ...rest }), {
    ring: rectangle(origin, widthM, runM),
    plane: { normal: normalize([0, -runM, heightM - kneeM]), centre: [origin[0], kneeM, origin[1]] },
  });
}
