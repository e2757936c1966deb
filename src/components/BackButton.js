import { useNavigation } from "@react-navigation/native";
import { useFormat } from "../state/hooks.js";
import RoundButton from "./RoundButton.js";

export default function BackButton() {
  const { t } = useFormat();
  const navigation = useNavigation();
  return <RoundButton icon="chevron-back" label={t("common.back")} onPress={navigation.goBack} />;
}
