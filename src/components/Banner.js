import { View } from "react-native";
import { colours, tintOf } from "../utils/theme.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";

const ICONS = { blue: "information-circle", green: "checkmark-circle", orange: "warning", red: "alert-circle" };

export default function Banner({ tone = "orange", title, text }) {
  return (
    <View className="flex-row gap-3 rounded-2xl p-3" style={{ backgroundColor: tintOf(colours[tone].DEFAULT) }}>
      <Icon name={ICONS[tone]} size={20} colour={colours[tone].deep} />
      <View className="flex-1 gap-0.5">
        {title && (
          <AppText variant="label" className="text-ink">
            {title}
          </AppText>
        )}
        <AppText variant="note" className="text-ink-soft">
          {text}
        </AppText>
      </View>
    </View>
  );
}
