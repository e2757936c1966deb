export const modelFiles = {};
