import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useFormat, useRecord } from "../../state/hooks.js";
import { amountsOf } from "../../state/materials/estimates.js";
import Button from "../Button.js";
import { useJobResult } from "../useJobResult.js";
import { MATERIALS_LOOK } from "./materialLooks.js";

/**
 * Leads to a capture's estimates. With a `sourceKey` it starts one for that amount, unless there is one, and it is left
 * out where the capture has no such amount. A modal that holds it closes itself in `onLeave`.
 */
export default function MaterialsButton({ captureId, sourceKey, onLeave, ...props }) {
  const format = useFormat();
  const navigation = useNavigation();
  const record = useRecord(captureId);
  const amounts = useJobResult(useCallback(() => amountsOf(record, format), [record, format]));
  if (sourceKey && !amounts?.some(({ key }) => key === sourceKey)) return null;

  function open() {
    const saved = record.materialEstimates.some(({ sources }) => sources.some(({ key }) => key === sourceKey));
    onLeave?.();
    if (sourceKey && !saved) navigation.navigate("Estimate", { captureId, sourceKey });
    else navigation.navigate("Materials", { captureId });
  }

  return (
    <Button icon={MATERIALS_LOOK.icon} label={format.t("materials.title")} tone="tinted" onPress={open} {...props} />
  );
}
