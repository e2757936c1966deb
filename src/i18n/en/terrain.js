export const terrain = {};
