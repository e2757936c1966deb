export const photoModel = {};
