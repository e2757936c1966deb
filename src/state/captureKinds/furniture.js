export const furniture = { type: "scan", subType: "furniture" };
