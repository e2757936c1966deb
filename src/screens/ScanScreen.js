import CameraStage from "../components/camera/CameraStage.js";
import MeshScanPanel from "../components/models/MeshScanPanel.js";

export default function ScanScreen({ navigation, route }) {
  const { captureId } = route.params;
  // Plane detection would flatten the very bumps that volumes and flatness are about.
  return (
    <CameraStage
      captureId={captureId}
      session={{ mesh: true }}
      tipsKey="models.scanTips"
      showMesh
      onLost={navigation.goBack}
    >
      <MeshScanPanel captureId={captureId} />
    </CameraStage>
  );
}
