export const opening = { type: "element", subType: "opening" };
