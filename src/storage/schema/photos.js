export const photoTables = ``;
