import SurveyViewer from "../components/models/SurveyViewer.js";

export default function ModelScreen({ route }) {
  return <SurveyViewer captureId={route.params.captureId} />;
}
