import { useMemo } from "react";
import StairFigures from "../components/elements/StairFigures.js";
import ModelViewer from "../components/models/ModelViewer.js";
import { stepShapes } from "../exports/elements/stairs.js";
import { flightOf } from "../measuring/stairs/flight.js";
import { layOutSteps, stepMeshOf } from "../measuring/stairs/stepModel.js";
import { loadStepModel } from "../state/captureKinds/stairs.js";
import { useFormat, useRecord } from "../state/hooks.js";
import { colours } from "../utils/theme.js";

/** The odd step's block in orange, if there is one. `mesh` has a block for each step, in their order. */
function oddStepLayers(mesh, steps) {
  const { oddStep } = flightOf(steps);
  if (!oddStep) return [];
  const blockSize = mesh.faces.length / steps.length;
  const faces = mesh.faces.slice(oddStep.index * blockSize, (oddStep.index + 1) * blockSize);
  return [{ scan: { ...mesh, faces }, colour: colours.orange.DEFAULT, liesOnScan: true }];
}

/** The steps' sizes are captions and not pills, since those give way to each other as the model turns. */
function lookOfSteps(steps, format) {
  const shapes = stepShapes(layOutSteps(steps), format);
  const odd = oddStepLayers(stepMeshOf(steps), steps);
  const nosings = shapes.map(({ colour, line }) => ({ colour, lines: [line] }));
  return {
    labelKey: "elements.model",
    icon: "stairs",
    layersOf: ({ scan }) => [{ scan, colour: colours.line }, ...odd, ...nosings],
    captions: shapes.map(({ labels: [{ point, number, text }] }) => ({ point, lines: [`${number} ${text}`] })),
  };
}

/** As seen by someone who is about to climb. */
const headingFromFoot = ([{ direction }]) => Math.atan2(-direction[0], -direction[2]);

export default function StepModelScreen({ route }) {
  const { captureId } = route.params;
  const format = useFormat();
  const { stairSteps } = useRecord(captureId);
  const looks = useMemo(() => [lookOfSteps(stairSteps, format)], [stairSteps, format]);
  return (
    <ModelViewer
      captureId={captureId}
      loadScan={loadStepModel}
      scanKey={captureId}
      toolsOffReason={format.t("elements.modelNote")}
      tipsKey="elements.tips.stairs"
      looks={looks}
      heading={headingFromFoot(stairSteps)}
    >
      <StairFigures steps={stairSteps} />
    </ModelViewer>
  );
}
