import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { estimateName } from "../../exports/materials/estimateTexts.js";
import { useApp, useFormat } from "../../state/hooks.js";
import { deleteEstimate, estimatesToStartFrom, saveEstimate } from "../../state/materials/estimates.js";
import AppText from "../AppText.js";
import Button from "../Button.js";
import Card from "../Card.js";
import FormPage from "../forms/FormPage.js";
import { useLeaveQuestion } from "../forms/useLeaveQuestion.js";
import { useQuestions } from "../modals/useQuestions.js";
import Segments from "../Segments.js";
import UnitToggle from "../UnitToggle.js";
import EstimateCautions from "./EstimateCautions.js";
import EstimateFields from "./EstimateFields.js";
import EstimateResult from "./EstimateResult.js";
import { useEstimateForm } from "./useEstimateForm.js";

/** An estimate's form, which scrolls under its result. `wanted` is as for estimatesToStartFrom. */
export default function EstimatePage({ record, amounts, wanted }) {
  const { captureId, estimateId } = wanted;
  const app = useApp();
  const format = useFormat();
  const { t } = format;
  const navigation = useNavigation();
  const { askToDelete } = useQuestions();
  const [starts] = useState(() => estimatesToStartFrom(app, record, amounts, wanted));
  const [material, setMaterial] = useState(starts[0].material);
  const initial = starts.find((start) => start.material === material);
  const form = useEstimateForm(initial, amounts);
  const allowLeaving = useLeaveQuestion(form.isChanged);

  async function finishWith(saving) {
    await saving;
    allowLeaving();
    navigation.popTo("Materials", { captureId });
  }

  const remove = () =>
    askToDelete(estimateName(initial, format), () => finishWith(deleteEstimate(app, captureId, estimateId)));

  const footer = (
    <>
      {estimateId && <Button icon="trash-outline" label={t("common.delete")} tone="quietDanger" onPress={remove} />}
      <Button
        label={t("common.save")}
        disabled={!form.estimate}
        onPress={() => finishWith(saveEstimate(app, captureId, form.estimate))}
        className="flex-1"
      />
    </>
  );

  const outcome = (
    <Card className="min-h-[106px] justify-center py-3">
      {form.estimate ? <EstimateResult estimate={form.estimate} /> : <AppText>{t("materials.incomplete")}</AppText>}
    </Card>
  );

  return (
    <FormPage title={t(`materials.names.${material}`)} tools={<UnitToggle />} footer={footer} outcome={outcome}>
      {starts.length > 1 && (
        <Segments
          label={t("materials.material")}
          options={starts.map((start) => ({ value: start.material, label: estimateName(start, format) }))}
          value={material}
          onChange={setMaterial}
        />
      )}
      {form.estimate && <EstimateCautions estimate={form.estimate} />}
      <EstimateFields material={material} form={form} />
    </FormPage>
  );
}
