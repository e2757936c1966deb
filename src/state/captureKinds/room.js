export const room = { type: "room" };
