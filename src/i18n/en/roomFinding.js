export const roomFinding = {
  nothingScanned: "Too little was scanned. Walk slowly round the room and show the floor, every wall and the ceiling.",
  noFloor: "No floor was found. Point the phone down and scan the floor around you.",
  noWalls: "No walls were found. Scan each wall from the floor up to the ceiling.",
  noOutline: "The scanned walls do not close into a room. Scan the missing walls, or tap the corners.",
  noHeight: "The room's height is unknown. Scan the walls up to the ceiling, and the ceiling itself.",
  badCorners: "These corners do not enclose a room. Tap at least three, in order along the walls.",
};
