export const stakeoutTables = ``;
