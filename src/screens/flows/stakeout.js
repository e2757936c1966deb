export const stakeoutScreens = {};
