export const excavation = {};
