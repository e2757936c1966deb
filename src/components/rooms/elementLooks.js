export const ELEMENT_LOOKS = {
  wall: { icon: "distance", tone: "blue" },
  door: { icon: "door", tone: "violet" },
  window: { icon: "grid-outline", tone: "cyan" },
  ceiling: { icon: "layers-outline", tone: "pink" },
  soffit: { icon: "layers-outline", tone: "pink" },
};
