import { useNavigation } from "@react-navigation/native";
import { LEAST_COMMON_POINTS } from "../../measuring/terrain/commonPoints.js";
import { messageOf } from "../../state/failures.js";
import { useApp, useFormat } from "../../state/hooks.js";
import { addCutFill, residualOf, undoCommonPoint } from "../../state/viewer/cutFill.js";
import { amount } from "../../utils/units.js";
import Button from "../Button.js";
import SideButton from "../stage/SideButton.js";
import ToolPanel from "../stage/ToolPanel.js";
import { useWork } from "./useWork.js";
import WorkProgress from "./WorkProgress.js";

function hintFor(picked, { t }) {
  const count = picked.earlier.length;
  if (count === picked.later.length && count < LEAST_COMMON_POINTS) {
    return t("models.cutFill.pick", { number: count + 1 });
  }
  try {
    return t("models.cutFill.agree", { residual: amount("joinery", residualOf(picked)) });
  } catch (error) {
    const { key, values } = messageOf(error);
    return t(key, values);
  }
}

/** `pair` is `{ captureId, otherId }`. The `models`, and the points `picked` in them, are `{ earlier, later }`. */
export default function CommonPointsPanel({ pair, models, picked }) {
  const app = useApp();
  const format = useFormat();
  const { t } = format;
  const navigation = useNavigation();
  const work = useWork();
  if (work.isBusy) return <ToolPanel hint={t("models.working")} actions={<WorkProgress work={work} />} />;

  async function calculate() {
    await work.start((run) => addCutFill(app, pair, models, run));
    if (navigation.isFocused()) navigation.goBack();
  }

  const actions = (
    <>
      <SideButton
        icon="arrow-undo"
        label={t("common.undo")}
        disabled={picked.earlier.length + picked.later.length === 0}
        onPress={() => undoCommonPoint(app, pair)}
      />
      <Button icon="swap-vertical" label={t("models.cutFill.calculate")} onPress={calculate} className="flex-1" />
    </>
  );
  return <ToolPanel hint={hintFor(picked, format)} actions={actions} />;
}
