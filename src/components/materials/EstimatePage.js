import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";
import { estimateName } from "../../exports/materials/estimateTexts.js";
import { useApp, useFormat } from "../../state/hooks.js";
import { deleteEstimate, estimatesToStartFrom, saveEstimate } from "../../state/materials/estimates.js";
import AppText from "../AppText.js";
import Button from "../Button.js";
import Card from "../Card.js";
import ConfirmModal from "../modals/ConfirmModal.js";
import { useModal } from "../modals/useModal.js";
import Page from "../Page.js";
import Segments from "../Segments.js";
import UnitToggle from "../UnitToggle.js";
import EstimateFields from "./EstimateFields.js";
import EstimateResult from "./EstimateResult.js";
import { useEstimateForm } from "./useEstimateForm.js";

/** An estimate's result above its form. `wanted` is as for estimatesToStartFrom. */
export default function EstimatePage({ record, amounts, wanted }) {
  const { captureId, estimateId } = wanted;
  const app = useApp();
  const format = useFormat();
  const { t } = format;
  const navigation = useNavigation();
  const showModal = useModal();
  const [starts] = useState(() => estimatesToStartFrom(app, record, amounts, wanted));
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
