export const analysisTables = ``;
