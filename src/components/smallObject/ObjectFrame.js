import { View } from "react-native";

const DARK_RIM = { boxShadow: "0 0 0 1px rgba(0, 0, 0, 0.25)" };

/** The frame in the middle of the picture that the object belongs in. */
export default function ObjectFrame() {
  return (
    <View className="flex-1 items-center justify-center">
      <View className="aspect-square h-[34%] rounded-[40px] border-2 border-white/80" style={DARK_RIM} />
    </View>
  );
}
