export const TOOL_LOOKS = {
  distance: { icon: "distance", tone: "blue" },
  area_surface: { icon: "area", tone: "violet" },
  height: { icon: "height", tone: "cyan" },
  circle: { icon: "diameter", tone: "pink" },
  slope: { icon: "slope", tone: "cyan" },
  angle: { icon: "angle", tone: "pink" },
  volume: { icon: "pile", tone: "violet" },
  cylinder: { icon: "column", tone: "cyan" },
  flatness: { icon: "grid-outline", tone: "pink" },
  cutFill: { icon: "swap-vertical", tone: "blue" },
  clip: { icon: "crop-outline", tone: "blue" },
  remove: { icon: "bandage-outline", tone: "red" },
  marker: { icon: "location-outline", tone: "red" },
  socket: { icon: "socket", tone: "red" },
  switch: { icon: "toggle-outline", tone: "red" },
  light: { icon: "bulb-outline", tone: "red" },
  pipe: { icon: "pipe", tone: "red" },
  custom: { icon: "pricetag-outline", tone: "red" },
};

/** Tools as a ToolRow takes them. */
export function toolChoices(names, { t }) {
  return names.map((name) => ({ name, label: t(`measure.tools.${name}`), ...TOOL_LOOKS[name] }));
}
