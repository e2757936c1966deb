export const stairs = { type: "element", subType: "stairs" };
