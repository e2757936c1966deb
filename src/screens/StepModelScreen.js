import { useMemo } from "react";
import ModelViewer from "../components/models/ModelViewer.js";
import { stepShapes } from "../exports/elements/stairs.js";
import { layOutSteps } from "../measuring/stairs/stepModel.js";
import { loadStepModel } from "../state/captureKinds/stairs.js";
import { useFormat, useRecord } from "../state/hooks.js";
import { colours } from "../utils/theme.js";

/** The steps' sizes are captions and not pills, since those give way to each other as the model turns. */
function viewOfSteps(steps, format) {
  const shapes = stepShapes(layOutSteps(steps), format);
  const look = {
    labelKey: "elements.model",
    icon: "stairs",
    layersOf: ({ scan }) => [{ scan, colour: colours.line }],
    captions: shapes.map(({ labels: [{ point, number, text }] }) => ({ point, lines: [`${number} ${text}`] })),
  };
  const [upX, , upZ] = steps[0].direction;
  return {
    looks: [look],
    shapes: shapes.map(({ colour, line }) => ({ colour, line })),
    heading: Math.atan2(-upX, -upZ),
  };
}

export default function StepModelScreen({ route }) {
  const { captureId } = route.params;
  const format = useFormat();
  const { stairSteps } = useRecord(captureId);
  const view = useMemo(() => viewOfSteps(stairSteps, format), [stairSteps, format]);
  return (
    <ModelViewer
      captureId={captureId}
      loadScan={loadStepModel}
      scanKey={captureId}
      toolsOffReason={format.t("elements.modelNote")}
      tipsKey="elements.tips.stairs"
      {...view}
    />
  );
}
