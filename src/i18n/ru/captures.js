export const captures = {};
