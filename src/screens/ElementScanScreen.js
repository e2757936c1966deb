import { useMemo } from "react";
import CameraStage from "../components/camera/CameraStage.js";
import ElementScanPanel from "../components/elements/ElementScanPanel.js";
import FitPanel from "../components/elements/FitPanel.js";
import { moveShapes } from "../exports/measurements/moveShapes.js";
import { kindOf } from "../state/captureKinds/index.js";
import { useArStatus, useFormat, useRecord } from "../state/hooks.js";
import { assetOf, RAW_SCAN, scanToWorld } from "../state/scanning/scanFiles.js";

/** Scans a door, a window or a stair, and then draws the fitted sizes on it. */
export default function ElementScanScreen({ navigation, route }) {
  const { captureId } = route.params;
  const format = useFormat();
  const record = useRecord(captureId);
  const anchors = useArStatus((status) => status.anchors);
  const { capture } = record;
  const isScanning = capture.status === "capturing";

  const shapes = useMemo(() => {
    if (record.capture.status !== "ready") return [];
    const inScan = kindOf(record.capture).snapshotShapes(record, format);
    return moveShapes(inScan, scanToWorld(assetOf(record, RAW_SCAN), anchors));
  }, [record, anchors, format]);

  // The mesh is not measured. It only shows what the camera has covered.
  return (
    <CameraStage
      captureId={captureId}
      session={{ mesh: true }}
      tipsKey={`elements.tips.${capture.subType}`}
      showMesh={isScanning}
      shapes={shapes}
      onLost={navigation.goBack}
    >
      {isScanning ? <ElementScanPanel capture={capture} /> : <FitPanel record={record} />}
    </CameraStage>
  );
}
