// How each layer of a plan or an elevation is drawn, by its name in CAD.
const STYLES = {
  ROOMS: { tone: "grey", fill: "tint", stroke: "none" },
  "WALL-BODIES": { fill: "solid", keepsLabelsOff: true },
  "WALLS-INFERRED": { fill: "white", isDashed: true, keepsLabelsOff: true },
  // Each wall's face at its true length, for CAD and for taps. On paper the bodies show the walls.
  WALLS: { stroke: "none" },
  "OPEN-SIDES": { tone: "grey", isDashed: true },
  DOORS: { tone: "violet", fill: "white", keepsLabelsOff: true },
  WINDOWS: { tone: "blue", fill: "tint", keepsLabelsOff: true },
  CEILINGS: { tone: "cyan", fill: "tint", isDashed: true },
  SOFFITS: { tone: "orange", fill: "tint", stroke: "none" },
  "SOFFIT-EDGES": { tone: "orange", stroke: "thick", keepsLabelsOff: true },
  FIXTURES: { tone: "red" },
  DIMENSIONS: {},
  "WALL-NUMBERS": { tone: "grey" },
  "ROOM-NAMES": {},
  CHOSEN: { tone: "blue", fill: "solid", stroke: "thick" },
  "ELEV-WALLS": { stroke: "medium", keepsLabelsOff: true },
  "ELEV-WALLS-INFERRED": { stroke: "medium", isDashed: true, keepsLabelsOff: true },
  "ELEV-DOORS": { tone: "violet", fill: "tint", stroke: "medium", keepsLabelsOff: true },
  "ELEV-WINDOWS": { tone: "blue", fill: "tint", stroke: "medium", keepsLabelsOff: true },
  "ELEV-FIXTURES": { tone: "red" },
  "ELEV-DIMENSIONS": {},
};

/** Which texts keep their place where there is not room for all. */
export const PRIORITY = { roomName: 6, opening: 5, wallSize: 4, soffitEdge: 3, ceiling: 2, wallNumber: 1 };

export const SYMBOL_OF_CATEGORY = { socket: "socket", switch: "switch", light: "light", custom: "triangle" };

export const layer = (name, items) => ({ name, ...STYLES[name], items });
