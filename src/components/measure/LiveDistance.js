import { View } from "react-native";
import { distance } from "../../geometry/vector3.js";
import { useFormat } from "../../state/hooks.js";
import AppText from "../AppText.js";
import { useFrameSample } from "../camera/hooks.js";

/** The large figure over the reticle: how far the aim is `from` the last point. */
export default function LiveDistance({ aim, from }) {
  const format = useFormat();
  const text = useFrameSample(() => {
    const { point } = aim.status.getState();
    return point && format.show("length", distance(from, point));
  });
  if (!text) return null;
  return (
    <View className="absolute inset-x-0 bottom-1/2 mb-14 items-center">
      <View className="rounded-card bg-ink/85 px-4 py-1.5">
        <AppText testID="live-distance" variant="figure" className="text-white">
          {text}
        </AppText>
      </View>
    </View>
  );
}
