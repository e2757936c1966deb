import { useNavigation } from "@react-navigation/native";
import { useFormat } from "../../state/hooks.js";
import Button from "../Button.js";
import { useSpaceCheck } from "../projects/useSpaceCheck.js";

export default function MorePhotosButton({ captureId, className }) {
  const { t } = useFormat();
  const navigation = useNavigation();
  const afterSpaceCheck = useSpaceCheck();
  return (
    <Button
      icon="camera"
      label={t("smallObject.morePhotos")}
      tone="tinted"
      onPress={() => afterSpaceCheck(() => navigation.navigate("SmallObjectCapture", { captureId }))}
      className={className}
    />
  );
}
