export const terrain = { type: "scan", subType: "terrain" };
