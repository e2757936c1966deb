export const site = { type: "scan", subType: "site" };
