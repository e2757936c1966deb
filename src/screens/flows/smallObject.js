export const smallObjectScreens = {};
