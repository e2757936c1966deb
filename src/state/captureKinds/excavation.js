export const excavation = { type: "excavation" };
