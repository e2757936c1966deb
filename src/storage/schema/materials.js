export const materialTables = ``;
