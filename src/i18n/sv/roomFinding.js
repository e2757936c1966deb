export const roomFinding = {};
