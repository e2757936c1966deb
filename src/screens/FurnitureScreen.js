import { useMemo } from "react";
import BoxSizes from "../components/elements/BoxSizes.js";
import ModelViewer from "../components/models/ModelViewer.js";
import { boxShapes } from "../exports/elements/furniture.js";
import { headingOfFront } from "../measuring/furniture/front.js";
import { loadPiece } from "../state/captureKinds/furniture.js";
import { useFormat, useRecord } from "../state/hooks.js";

export default function FurnitureScreen({ route }) {
  const { captureId } = route.params;
  const format = useFormat();
  const [box] = useRecord(captureId).furnitureBoxes;
  const shapes = useMemo(() => boxShapes(box, format), [box, format]);
  return (
    <ModelViewer
      captureId={captureId}
      loadScan={loadPiece}
      scanKey={box.id}
      shapes={shapes}
      heading={headingOfFront(box)}
    >
      <BoxSizes box={box} />
    </ModelViewer>
  );
}
