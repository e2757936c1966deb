import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { rotate2 } from "../../geometry/vector2.js";
import { mergeClasses } from "../../utils/mergeClasses.js";
import { colours } from "../../utils/theme.js";
import Icon from "../Icon.js";

const RADII = [37, 25];
const SECTOR_GAP_RADIANS = 0.04;
const DOWNWARDS_RADIANS = Math.PI / 2;
const TURN_STEP_RADIANS = 0.1;

/** The rings turn in steps, so that a trembling hand causes no render. */
export const inTurnSteps = (radians) => TURN_STEP_RADIANS * Math.round(radians / TURN_STEP_RADIANS);

/**
 * The sides of a thing that have been seen, from above: one or two `rings`, the outer first. They turn so that the
 * user, at `standRadians`, is at the bottom. `firstSectorStart` is counted in sectors.
 */
export default function WalkRings({ rings, standRing = 0, standRadians = 0, firstSectorStart = 0, icon, className }) {
  function arcOf(ring, sector) {
    const radius = RADII[ring];
    const span = (2 * Math.PI) / rings[ring].length;
    const start = span * (firstSectorStart + sector) - standRadians + DOWNWARDS_RADIANS;
    const placeAt = (radians) => rotate2([radius, 0], start + radians);
    return `M${placeAt(SECTOR_GAP_RADIANS)}A${radius} ${radius} 0 0 1 ${placeAt(span - SECTOR_GAP_RADIANS)}`;
  }
  const arcsWhere = (wanted) =>
    rings
      .flatMap((seen, ring) => seen.map((isSeen, sector) => (isSeen === wanted ? arcOf(ring, sector) : "")))
      .join("");

  return (
    <View
      aria-hidden
      pointerEvents="none"
      className={mergeClasses("h-28 w-28 items-center justify-center rounded-full bg-ink/85", className)}
    >
      <Icon name={icon} size={26} colour={colours.white} />
      <View className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="-48 -48 96 96">
          <Path d={arcsWhere(false)} stroke={colours.ink.faint} strokeWidth={8} fill="none" />
          <Path d={arcsWhere(true)} stroke={colours.green.DEFAULT} strokeWidth={8} fill="none" />
          <Circle cy={RADII[standRing]} r={5} fill={colours.blue.DEFAULT} stroke={colours.white} strokeWidth={2} />
        </Svg>
      </View>
    </View>
  );
}
