import { useCallback } from "react";
import AppText from "../components/AppText.js";
import ChoiceRow from "../components/ChoiceRow.js";
import ExportButton from "../components/exporting/ExportButton.js";
import EstimateCard from "../components/materials/EstimateCard.js";
import { MATERIAL_LOOKS } from "../components/materials/materialLooks.js";
import Page from "../components/Page.js";
import SectionCard from "../components/SectionCard.js";
import UnitToggle from "../components/UnitToggle.js";
import { useJobResult } from "../components/useJobResult.js";
import { MATERIALS } from "../measuring/materials/materials.js";
import { useApp, useFormat, useProjects } from "../state/hooks.js";
import { estimateRooms, estimatesOf, projectShoppingSection } from "../state/materials/estimates.js";

export default function MaterialsScreen({ navigation, route }) {
  const { captureId } = route.params;
  const app = useApp();
  const format = useFormat();
  const { t } = format;
  const records = useProjects((state) => state.records);
  const record = records[captureId];
  const hasEstimates = record.materialEstimates.length > 0;
  const estimates = useJobResult(useCallback(() => estimatesOf(record, format), [record, format]));
  const projectSection = useJobResult(
    useCallback(() => projectShoppingSection(Object.values(records), format), [records, format]),
  );
  const openForm = (material, estimateId) => navigation.navigate("Estimate", { captureId, material, estimateId });

  return (
    <Page
      title={t("materials.title")}
      tools={<UnitToggle />}
      footer={hasEstimates && <ExportButton captureId={captureId} className="flex-1" />}
    >
      {!hasEstimates && record.rooms.length > 0 && (
        <ChoiceRow icon="room" {...t("materials.allRooms")} onPress={() => estimateRooms(app, record, format)} />
      )}
      {estimates?.map((estimate) => (
        <EstimateCard key={estimate.id} estimate={estimate} onOpen={() => openForm(estimate.material, estimate.id)} />
      ))}
      <AppText variant="label" role="heading" className="px-1 pt-2">
        {t("materials.newEstimate")}
      </AppText>
      {Object.keys(MATERIALS).map((material) => (
        <ChoiceRow
          key={material}
          {...MATERIAL_LOOKS[material]}
          name={t(`materials.names.${material}`)}
          explanation={t(`materials.explanations.${material}`)}
          onPress={() => openForm(material)}
        />
      ))}
      {projectSection && <SectionCard section={projectSection} />}
    </Page>
  );
}
