export const smallObject = {};
