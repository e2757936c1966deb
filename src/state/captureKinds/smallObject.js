export const smallObject = { type: "scan", subType: "smallObject" };
