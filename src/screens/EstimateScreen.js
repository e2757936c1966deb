import { usePreventRemove } from "@react-navigation/native";
import { useMemo, useRef, useState } from "react";
import AppText from "../components/AppText.js";
import Button from "../components/Button.js";
import Card from "../components/Card.js";
import EstimateFields from "../components/materials/EstimateFields.js";
import EstimateResult from "../components/materials/EstimateResult.js";
import { useEstimateForm } from "../components/materials/useEstimateForm.js";
import ConfirmModal from "../components/modals/ConfirmModal.js";
import { useModal } from "../components/modals/useModal.js";
import Page from "../components/Page.js";
import Segments from "../components/Segments.js";
import UnitToggle from "../components/UnitToggle.js";
import { estimateName } from "../exports/materials/estimateTexts.js";
import { materialsFor, suggestedAmounts } from "../measuring/materials/amounts.js";
import { followAmounts } from "../measuring/materials/estimates.js";
import { useApp, useFormat, useRecord } from "../state/hooks.js";
import { amountsOf, deleteEstimate, newEstimate, saveEstimate } from "../state/materials/estimates.js";

/** An area may be for paint or for flooring, so one amount can give several estimates to choose between. */
function estimatesToStartFrom(app, record, amounts, { estimateId, material, sourceKey }) {
  if (material) return [newEstimate(app, material, suggestedAmounts(material, amounts))];
  const saved = record.materialEstimates.find(({ id }) => id === estimateId);
  if (saved) return [followAmounts(saved, amounts)];
  const source = amounts.find(({ key }) => key === sourceKey);
  return materialsFor(source).map((name) => newEstimate(app, name, [source]));
}

/** The form for a saved estimate (`estimateId`), or a new one for a `material` or from one amount (`sourceKey`). */
export default function EstimateScreen({ navigation, route }) {
  const { captureId, estimateId } = route.params;
  const app = useApp();
  const format = useFormat();
  const { t } = format;
  const showModal = useModal();
  const record = useRecord(captureId);
  const amounts = useMemo(() => amountsOf(record, format), [record, format]);
  const [starts] = useState(() => estimatesToStartFrom(app, record, amounts, route.params));
  const [material, setMaterial] = useState(starts[0].material);
  const initial = starts.find((start) => start.material === material);
  const form = useEstimateForm(initial, amounts);

  const isDone = useRef(false);
  usePreventRemove(form.isChanged, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (isDone.current) leave();
    else showModal(ConfirmModal, { ...t("materials.unsaved"), onConfirm: leave });
  });

  async function finishWith(saving) {
    await saving;
    isDone.current = true;
    navigation.popTo("Materials", { captureId });
  }

  const askToDelete = () =>
    showModal(ConfirmModal, {
      title: t("common.deleteNamed", { name: estimateName(initial, format) }),
      onConfirm: () => finishWith(deleteEstimate(app, captureId, estimateId)),
    });

  const footer = (
    <>
      {estimateId && (
        <Button icon="trash-outline" label={t("common.delete")} tone="quietDanger" onPress={askToDelete} />
      )}
      <Button
        label={t("common.save")}
        disabled={!form.estimate}
        onPress={() => finishWith(saveEstimate(app, captureId, form.estimate))}
        className="flex-1"
      />
    </>
  );

  return (
    <Page title={t(`materials.names.${material}`)} tools={<UnitToggle />} footer={footer}>
      {starts.length > 1 && (
        <Segments
          label={t("materials.material")}
          options={starts.map((start) => ({ value: start.material, label: estimateName(start, format) }))}
          value={material}
          onChange={setMaterial}
        />
      )}
      <Card title={t("materials.quantity")} className="min-h-[142px] gap-1">
        {form.estimate ? <EstimateResult estimate={form.estimate} /> : <AppText>{t("materials.incomplete")}</AppText>}
      </Card>
      <EstimateFields material={material} form={form} />
    </Page>
  );
}
