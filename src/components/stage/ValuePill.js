import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { placeInView } from "../../geometry/projection.js";
import AppText from "../AppText.js";

// The pill is centred in a wide box that sits just above its point.
const BOX = { position: "absolute", left: -150, top: -42, width: 300, alignItems: "center" };

export default function ValuePill({ view, point, number, text, colour }) {
  const following = useAnimatedStyle(() => {
    const place = view.get() && placeInView(view.get(), point);
    const [x, y] = place ?? [0, 0];
    return { opacity: place ? 1 : 0, transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View style={[BOX, following]}>
      <View className="flex-row items-center rounded-full border-2 bg-white p-0.5" style={{ borderColor: colour }}>
        {number !== undefined && (
          <View className="h-6 min-w-6 items-center justify-center rounded-full bg-ink px-1">
            <AppText variant="tiny" className="text-white">
              {number}
            </AppText>
          </View>
        )}
        <AppText variant={number === undefined ? "label" : "strong"} className="px-2 text-ink">
          {text}
        </AppText>
      </View>
    </Animated.View>
  );
}
