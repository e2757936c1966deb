import { View } from "react-native";
import { colours, shadows } from "../../utils/theme.js";
import AppText from "../AppText.js";
import Icon from "../Icon.js";

export default function StatusBadge({ tone, icon, text, detail }) {
  return (
    <View
      accessible
      role="status"
      className="min-h-touch max-w-full flex-row items-center gap-2 rounded-panel px-3 py-1"
      style={[shadows.card, { backgroundColor: colours[tone].deep }]}
    >
      <Icon name={icon} size={18} colour={colours.white} />
      <View className="shrink">
        <AppText variant="label" className="text-white">
          {text}
        </AppText>
        {detail && (
          <AppText variant="tiny" className="font-body text-white">
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}
