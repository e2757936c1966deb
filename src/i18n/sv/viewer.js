export const viewer = {
  model: "3D-modell",
  top: "Visa ovanifrån",
  reset: "Återställ vyn",
  zoomIn: "Zooma in",
  zoomOut: "Zooma ut",
};
