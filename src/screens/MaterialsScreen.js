import { useMemo } from "react";
import AppText from "../components/AppText.js";
import ChoiceRow from "../components/ChoiceRow.js";
import ExportButton from "../components/exporting/ExportButton.js";
import EstimateCard from "../components/materials/EstimateCard.js";
import { MATERIAL_LOOKS } from "../components/materials/materialLooks.js";
import Page from "../components/Page.js";
import SectionCard from "../components/SectionCard.js";
import UnitToggle from "../components/UnitToggle.js";
import { suggestedAmounts } from "../measuring/materials/amounts.js";
import { MATERIALS } from "../measuring/materials/materials.js";
import { useApp, useFormat, useProjects } from "../state/hooks.js";
import {
  amountsOf,
  estimatesOf,
  newEstimate,
  projectShoppingSection,
  saveFirstEstimates,
} from "../state/materials/estimates.js";

const ROOM_MATERIALS = ["paint", "flooring", "skirting"];

export default function MaterialsScreen({ navigation, route }) {
  const { captureId } = route.params;
  const app = useApp();
  const format = useFormat();
  const { t } = format;
  const records = useProjects((state) => state.records);
  const record = records[captureId];
  const estimates = useMemo(() => estimatesOf(record, format), [record, format]);
  const projectSection = useMemo(() => projectShoppingSection(Object.values(records), format), [records, format]);
  const openForm = (params) => navigation.navigate("Estimate", { captureId, ...params });

  function estimateAllRooms() {
    const amounts = amountsOf(record, format);
    const usual = ROOM_MATERIALS.map((material) => newEstimate(app, material, suggestedAmounts(material, amounts)));
    const measured = usual.filter(({ sources }) => sources.length > 0);
    return saveFirstEstimates(app, captureId, measured);
  }

  return (
    <Page
      title={t("materials.title")}
      tools={<UnitToggle />}
      footer={estimates.length > 0 && <ExportButton captureId={captureId} className="flex-1" />}
    >
      {estimates.length === 0 && record.rooms.length > 0 && (
        <ChoiceRow icon="room" {...t("materials.allRooms")} onPress={estimateAllRooms} />
      )}
      {estimates.map((estimate) => (
        <EstimateCard key={estimate.id} estimate={estimate} onOpen={() => openForm({ estimateId: estimate.id })} />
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
          onPress={() => openForm({ material })}
        />
      ))}
      {projectSection && <SectionCard section={projectSection} />}
    </Page>
  );
}
