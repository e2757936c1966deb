import { useMemo } from "react";
import ModelViewer from "../components/models/ModelViewer.js";
import { stepShapes } from "../exports/elements/stairs.js";
import { loadStepModel } from "../state/captureKinds/stairs.js";
import { useFormat, useRecord } from "../state/hooks.js";
import { colours } from "../utils/theme.js";

const LOOKS = [
  { labelKey: "elements.model", icon: "stairs", layersOf: ({ scan }) => [{ scan, colour: colours.line }] },
];

export default function StepModelScreen({ route }) {
  const { captureId } = route.params;
  const format = useFormat();
  const { stairSteps } = useRecord(captureId);
  const shapes = useMemo(() => stepShapes(stairSteps, format), [stairSteps, format]);
  return (
    <ModelViewer
      captureId={captureId}
      loadScan={loadStepModel}
      scanKey={captureId}
      looks={LOOKS}
      shapes={shapes}
      toolsOffReason={format.t("elements.modelNote")}
      tipsKey="elements.tips.stairs"
    />
  );
}
