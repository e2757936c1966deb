export const modelScreens = {};
