import { ActivityIndicator } from "react-native";
import { useFormat } from "../../state/hooks.js";
import AppText from "../AppText.js";
import Glass from "../Glass.js";
import Message from "../Message.js";

/** Stands in for a viewer's panel while the model is being opened, or says why it cannot be, over its `children`. */
export default function OpeningCard({ failure, children }) {
  const { t } = useFormat();
  if (failure) {
    return (
      <Glass>
        <Message icon="alert-circle" tone="red" title={t("models.cannotOpen")} text={t(failure.key, failure.values)} />
        {children}
      </Glass>
    );
  }
  return (
    <Glass className="flex-row items-center justify-center gap-3 p-6">
      <ActivityIndicator />
      <AppText variant="strong">{t("models.opening")}</AppText>
    </Glass>
  );
}
