import { View } from "react-native";
import { useFormat } from "../../state/hooks.js";
import AppText from "../AppText.js";
import RoundButton from "../RoundButton.js";
import GlassModal from "./GlassModal.js";

export default function SheetModal({ title, onClose, children }) {
  const { t } = useFormat();
  return (
    <GlassModal isSheet onDismiss={onClose}>
      <View className="flex-row items-center gap-3 pl-1">
        <AppText variant="heading" role="heading" numberOfLines={2} className="flex-1">
          {title}
        </AppText>
        <RoundButton icon="close" label={t("common.close")} onPress={onClose} />
      </View>
      {children}
    </GlassModal>
  );
}
