export const stakeout = {};
