import { View } from "react-native";
import { colours } from "../../utils/theme.js";
import TurnArrow from "../camera/TurnArrow.js";
import Icon from "../Icon.js";
import { useGuidance } from "./useGuidance.js";

const RIM_RADIUS = 70;
const DARK_RIM = "0 0 0 1px rgba(0, 0, 0, 0.35)";

/** The ring that the next shot's dot belongs in, with an arrow on its rim that shows the way. */
export default function AimRing({ guide }) {
  const next = useGuidance(guide, ({ step, arrowDeg }) => ({ step, arrowDeg: Math.round(arrowDeg) }));
  if (!next) return null;

  const isAimed = next.step === "shoot";
  const ring = { borderColor: isAimed ? colours.green.DEFAULT : colours.white, boxShadow: DARK_RIM };
  return (
    <View className="flex-1 items-center justify-center">
      <View className="h-36 w-36 rounded-full border-4" style={ring} />
      {!isAimed && <TurnArrow turnDeg={next.arrowDeg} orbit={RIM_RADIUS} colour={colours.violet.deep} />}
      {next.step === "walk" && (
        <View className="absolute rounded-full bg-ink/50 p-2">
          <Icon name="walk" size={28} colour={colours.white} />
        </View>
      )}
    </View>
  );
}
