import { useWindowDimensions, View } from "react-native";
import { toDegrees } from "../../geometry/angles.js";
import { placeInView } from "../../geometry/projection.js";
import { transformPoint } from "../../geometry/transform.js";
import { useFormat } from "../../state/hooks.js";
import { useFrameSample } from "../camera/hooks.js";
import TurnArrow from "../camera/TurnArrow.js";

const ORBIT = 56;
const STEP_DEG = 5;

/** An arrow that shows which way to turn while `point` is off the screen. */
export default function Pointer({ point, colour }) {
  const { t } = useFormat();
  const { width, height } = useWindowDimensions();
  const turnDeg = useFrameSample(({ viewProjection }) => {
    if (placeInView({ viewProjection, width, height }, point)) return null;
    // Before the division by depth, these say right and up also for a point behind the camera.
    const [right, up] = transformPoint(viewProjection, point);
    return STEP_DEG * Math.round(toDegrees(Math.atan2(right * width, up * height)) / STEP_DEG);
  });
  if (turnDeg === null) return null;

  return (
    <View className="absolute inset-x-0 bottom-1/4 top-0 items-center justify-center">
      <TurnArrow accessible aria-label={t("rooms.turnThisWay")} turnDeg={turnDeg} orbit={ORBIT} colour={colour} />
    </View>
  );
}
