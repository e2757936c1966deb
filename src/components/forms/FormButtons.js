import { View } from "react-native";
import { useFormat } from "../../state/hooks.js";
import Button from "../Button.js";

export default function FormButtons({ isValid, saveLabel, onCancel, onSave }) {
  const { t } = useFormat();
  return (
    <View className="flex-row gap-3">
      <Button label={t("common.cancel")} tone="quiet" onPress={onCancel} className="flex-1" />
      <Button label={saveLabel ?? t("common.save")} disabled={!isValid} onPress={onSave} className="flex-1" />
    </View>
  );
}
