import Animated, { useAnimatedProps } from "react-native-reanimated";
import { G, Path } from "react-native-svg";
import { colours } from "../../utils/theme.js";

const AnimatedPath = Animated.createAnimatedComponent(Path);

// The native view keeps its last path when it is given an empty one.
const NOTHING = "M0 0";

function Stroke({ path, ...props }) {
  const animatedProps = useAnimatedProps(() => ({ d: path.get() || NOTHING }));
  return <AnimatedPath animatedProps={animatedProps} fill="none" {...props} />;
}

/** Glowing lines and white-ringed dots, from SVG paths in shared values. */
export default function OverlayLayer({ linePath, dotPath, colour, filled, dashed }) {
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Stroke
        path={linePath}
        stroke={colour}
        strokeWidth={10}
        strokeOpacity={0.28}
        fill={filled ? colour : "none"}
        fillOpacity={0.2}
      />
      <Stroke path={linePath} stroke={colour} strokeWidth={3} strokeDasharray={dashed ? "6 8" : undefined} />
      <Stroke path={dotPath} stroke={colours.white} strokeWidth={15} />
      <Stroke path={dotPath} stroke={colour} strokeWidth={10} />
    </G>
  );
}
