import { useNavigation } from "@react-navigation/native";
import { useFormat, useRecord } from "../../state/hooks.js";
import Button from "../Button.js";
import { MATERIALS_LOOK } from "./materialLooks.js";
import { useAmounts } from "./useAmounts.js";

/**
 * Leads to a capture's estimates. With a `sourceKey` it starts one for that amount, unless there is one, and it is left
 * out where the capture has no such amount. A modal that holds it closes itself in `onLeave`.
 */
export default function MaterialsButton({ captureId, sourceKey, onLeave, ...props }) {
  const { t } = useFormat();
  const navigation = useNavigation();
  const record = useRecord(captureId);
  const amounts = useAmounts(record);
  if (sourceKey && !amounts?.some(({ key }) => key === sourceKey)) return null;

  function open() {
    const saved = record.materialEstimates.some(({ sources }) => sources.some(({ key }) => key === sourceKey));
    onLeave?.();
    if (sourceKey && !saved) navigation.navigate("Estimate", { captureId, sourceKey });
    else navigation.navigate("Materials", { captureId });
  }

  return <Button icon={MATERIALS_LOOK.icon} label={t("materials.title")} tone="tinted" onPress={open} {...props} />;
}
