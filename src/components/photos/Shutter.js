import { ActivityIndicator, View } from "react-native";
import { useFormat } from "../../state/hooks.js";
import { colours, shadows } from "../../utils/theme.js";
import Icon from "../Icon.js";
import Touchable from "../Touchable.js";

/** The round button that takes a photo. It turns green while the camera `isAimed` as suggested. */
export default function Shutter({ isAimed, onPress }) {
  const { t } = useFormat();
  const tone = isAimed ? colours.green : colours.blue;
  return (
    <Touchable
      label={t("photos.take")}
      disabled={!onPress}
      onPress={onPress}
      className="h-20 w-20 rounded-full border-4 bg-white p-1"
      style={[{ borderColor: tone.DEFAULT }, shadows.glow(tone.DEFAULT)]}
    >
      {(isBusy) => (
        <View className="flex-1 items-center justify-center rounded-full" style={{ backgroundColor: tone.deep }}>
          {isBusy ? (
            <ActivityIndicator color={colours.white} />
          ) : (
            <Icon name="camera" size={28} colour={colours.white} />
          )}
        </View>
      )}
    </Touchable>
  );
}
