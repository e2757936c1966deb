export const excavationTables = ``;
