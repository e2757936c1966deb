import ExcavationPage from "../components/excavation/ExcavationPage.js";
import GroundReading from "../components/excavation/GroundReading.js";
import Page from "../components/Page.js";
import { excavationOf } from "../state/excavation/edits.js";
import { useRecord } from "../state/hooks.js";

export default function ExcavationScreen({ route }) {
  const { captureId } = route.params;
  const record = useRecord(captureId);
  const excavation = excavationOf(record);

  if (excavation) return <ExcavationPage title={record.capture.name} excavation={excavation} />;
  return (
    <Page title={record.capture.name}>
      <GroundReading captureId={captureId} />
    </Page>
  );
}
