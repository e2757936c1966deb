export const viewer = {
  model: "3D model",
  top: "View from above",
  reset: "Reset the view",
  zoomIn: "Zoom in",
  zoomOut: "Zoom out",
};
