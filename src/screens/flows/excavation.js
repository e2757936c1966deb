export const excavationScreens = {};
