import SurveyViewer from "../components/models/SurveyViewer.js";
import PhotoModelRow from "../components/photos/PhotoModelRow.js";
import { usePhotoLooks } from "../components/photos/usePhotoLooks.js";
import { useRecord } from "../state/hooks.js";

export default function ModelScreen({ route }) {
  const { captureId } = route.params;
  const record = useRecord(captureId);
  return (
    <SurveyViewer captureId={captureId} firstLooks={usePhotoLooks(record)}>
      {record.capture.subType === "site" && <PhotoModelRow captureId={captureId} />}
    </SurveyViewer>
  );
}
