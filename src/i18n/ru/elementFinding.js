export const elementFinding = {};
