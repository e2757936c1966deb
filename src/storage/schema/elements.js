export const elementTables = ``;
