export const materialScreens = {};
