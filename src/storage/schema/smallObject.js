export const smallObjectTables = ``;
