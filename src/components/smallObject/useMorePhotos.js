import { useNavigation } from "@react-navigation/native";
import { useFormat } from "../../state/hooks.js";
import { useSpaceCheck } from "../projects/useSpaceCheck.js";

/** The props of a button that goes back to the camera. */
export function useMorePhotos(captureId) {
  const { t } = useFormat();
  const navigation = useNavigation();
  const afterSpaceCheck = useSpaceCheck();
  const onPress = () => afterSpaceCheck(() => navigation.navigate("SmallObjectCapture", { captureId }));
  return { icon: "camera-outline", label: t("smallObject.morePhotos"), onPress };
}
