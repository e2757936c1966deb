export const MATERIALS_LOOK = { icon: "calculator-outline", tone: "pink" };

export const MATERIAL_LOOKS = {
  paint: { icon: "color-fill-outline", tone: "pink" },
  flooring: { icon: "grid-outline", tone: "violet" },
  skirting: { icon: "distance", tone: "cyan" },
  earthworks: { icon: "pile", tone: "red" },
  pipe: { icon: "pipe", tone: "blue" },
};
