import { HEIGHT_LOOK } from "../components/models/looks.js";
import ModelViewer from "../components/models/ModelViewer.js";
import PhotoModelRow from "../components/photos/PhotoModelRow.js";
import { usePhotoLooks } from "../components/photos/usePhotoLooks.js";
import { useRecord } from "../state/hooks.js";
import { loadWholeScan, scanPathsOf } from "../state/photos/scanSources.js";

/** A room capture's scans in the model viewer, with its photo model once there is one. */
export default function RoomModelScreen({ route }) {
  const { captureId } = route.params;
  const record = useRecord(captureId);
  const looks = [...usePhotoLooks(record), HEIGHT_LOOK];
  return (
    <ModelViewer captureId={captureId} loadScan={loadWholeScan} scanKey={scanPathsOf(record).join()} looks={looks}>
      <PhotoModelRow captureId={captureId} />
    </ModelViewer>
  );
}
