export const stakeout = { type: "stakeout" };
