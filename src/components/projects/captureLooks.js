/** The icon and tone of each mode in the picker, and of each kind of capture. */
export const CAPTURE_LOOKS = {
  measure: { icon: "distance", tone: "blue" },
  room: { icon: "room", tone: "violet" },
  element: { icon: "door", tone: "cyan" },
  opening: { icon: "door", tone: "cyan" },
  stairs: { icon: "stairs", tone: "cyan" },
  scan: { icon: "cube-outline", tone: "pink" },
  terrain: { icon: "pile", tone: "pink" },
  furniture: { icon: "bed-outline", tone: "violet" },
  site: { icon: "home-outline", tone: "cyan" },
  smallObject: { icon: "camera-outline", tone: "blue" },
  stakeout: { icon: "flag-outline", tone: "red" },
  excavation: { icon: "pit", tone: "violet" },
};
