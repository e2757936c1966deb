import ObjectViewer from "../components/smallObject/ObjectViewer.js";
import PhotosPage from "../components/smallObject/PhotosPage.js";
import { useRecord } from "../state/hooks.js";

export default function SmallObjectScreen({ route }) {
  const record = useRecord(route.params.captureId);
  return record.objectModels.length > 0 ? <ObjectViewer record={record} /> : <PhotosPage record={record} />;
}
