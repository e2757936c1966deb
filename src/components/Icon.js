import Ionicons from "@expo/vector-icons/Ionicons";
import Svg, { Path } from "react-native-svg";
import { colours } from "../utils/theme.js";

const ring = (x, y, radius) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;

// Our own icons for the trade's tools, as strokes on a grid of 24.
const TOOL_PATHS = {
  distance: `M6.5 17.5l11-11${ring(4.8, 19.2, 2.2)}${ring(19.2, 4.8, 2.2)}`,
  area: "M3 8l12-5 6 10-7 8-9-3zM8 12l6-4M10 16l6-4.5",
  height: "M4 21h16M12 3v14M8.5 6.5L12 3l3.5 3.5M8.5 13.5L12 17l3.5-3.5",
  diameter: `${ring(12, 12, 9)}M5.6 18.4L18.4 5.6`,
  slope: "M3 19h18V6zM12 19q0-3-1.6-5",
  angle: "M16 4L3 20h18M12 20q0-4.5-3.3-7",
  socket: `${ring(12, 12, 9)}${ring(8.8, 12, 0.6)}${ring(15.2, 12, 0.6)}M12 3v2.5M12 21v-2.5`,
  pipe: "M3 5h10a6 6 0 0 1 6 6v10M3 11h9a1 1 0 0 1 1 1v9M3 3.5v9M11.5 21h9",
  column: "M6 6c0-4 12-4 12 0s-12 4-12 0v12c0 4 12 4 12 0V6",
  room: "M10 21H3V3h18v18h-6M3 12h5M13 3v9h3",
  door: "M3 21h18M6 21V3h12v18M14.5 12v1",
  stairs: "M3 21v-5h5v-4.5h5V7h4V3h4v18z",
  pile: "M2 19c4-1 5-13 10-13s6 12 10 13zM8 12.5c3 1.5 5 1.5 8 0",
  pit: "M2 7h3l3.5 11h7L19 7h3M12 4v9M9.8 11l2.2 2.3 2.2-2.3",
};

/** One of our tool icons, or any Ionicon. */
export default function Icon({ name, size = 22, colour = colours.ink.DEFAULT }) {
  if (!TOOL_PATHS[name]) return <Ionicons name={name} size={size} color={colour} aria-hidden />;
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={TOOL_PATHS[name]}
        stroke={colour}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
    </Svg>
  );
}
