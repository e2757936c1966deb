import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { rotate2 } from "../../geometry/vector2.js";
import { colours } from "../../utils/theme.js";
import Icon from "../Icon.js";

const RADIUS = 34;
const SECTOR_GAP_RADIANS = 0.05;
const DOWNWARDS_RADIANS = Math.PI / 2;

/** The sides of the piece that have been seen, from above. It turns so that the user, at `standRadians`, is at the bottom. */
export default function WalkRing({ ring, standRadians }) {
  const placeAt = (sector, nudge) =>
    rotate2([RADIUS, 0], (2 * Math.PI * sector) / ring.length + nudge - standRadians + DOWNWARDS_RADIANS);
  const arcOf = (sector) =>
    `M${placeAt(sector, SECTOR_GAP_RADIANS)}A${RADIUS} ${RADIUS} 0 0 1 ${placeAt(sector + 1, -SECTOR_GAP_RADIANS)}`;

  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="h-28 w-28 items-center justify-center self-end rounded-full bg-ink/85"
    >
      <Icon name="bed-outline" size={28} colour={colours.white} />
      <View className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="-48 -48 96 96">
          {ring.map((isSeen, sector) => (
            <Path
              key={sector}
              d={arcOf(sector)}
              stroke={isSeen ? colours.green.DEFAULT : colours.ink.faint}
              strokeWidth={8}
              fill="none"
            />
          ))}
          <Circle cy={RADIUS} r={6} fill={colours.blue.DEFAULT} stroke={colours.white} strokeWidth={2.5} />
        </Svg>
      </View>
    </View>
  );
}
