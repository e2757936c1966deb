import { ActivityIndicator, useWindowDimensions } from "react-native";
import PlanAndSection from "../components/excavation/PlanAndSection.js";
import { useExcavationView } from "../components/excavation/useExcavationView.js";
import ExportButton from "../components/exporting/ExportButton.js";
import Message from "../components/Message.js";
import Page from "../components/Page.js";
import TipsButton from "../components/TipsButton.js";
import UnitToggle from "../components/UnitToggle.js";
import { loadPlanAndSection } from "../state/excavation/views.js";
import { useFormat } from "../state/hooks.js";

export default function ExcavationSectionScreen({ route }) {
  const { captureId } = route.params;
  const { t } = useFormat();
  const { width, height } = useWindowDimensions();
  const { excavation, view, failure } = useExcavationView(captureId, loadPlanAndSection);

  const tools = (
    <>
      <UnitToggle />
      <TipsButton tipsKey="excavation.section.tips" />
    </>
  );
  // In landscape, the drawings need all of the height.
  const footer = height > width && <ExportButton captureId={captureId} className="flex-1" />;

  return (
    <Page title={t("excavation.section.title")} tools={tools} footer={footer} scrolls={false}>
      {view && <PlanAndSection excavation={excavation} drawn={view} />}
      {failure && (
        <Message icon="alert-circle" tone="red" title={t("common.notDone")} text={t(failure.key, failure.values)} />
      )}
      {!view && !failure && <ActivityIndicator className="flex-1" />}
    </Page>
  );
}
