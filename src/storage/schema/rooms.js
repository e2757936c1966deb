export const roomTables = ``;
