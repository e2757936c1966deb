export const elementScreens = {};
