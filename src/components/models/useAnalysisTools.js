import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useApp, useFormat } from "../../state/hooks.js";
import { addCylinder, addFlatness, finishVolume } from "../../state/viewer/analyses.js";
import { scansToCompare } from "../../state/viewer/cutFill.js";
import { Refusal } from "../../utils/refusal.js";
import Button from "../Button.js";
import MenuModal from "../modals/MenuModal.js";
import { useModal } from "../modals/useModal.js";
import { CAPTURE_LOOKS } from "../projects/captureLooks.js";
import Segments from "../Segments.js";

const BASE_KINDS = ["fitted", "level"];

function useVolumeTool(captureId, model, work, { draft, canFinish }) {
  const app = useApp();
  const { t } = useFormat();
  const [baseKind, setBaseKind] = useState(BASE_KINDS[0]);
  const choices = BASE_KINDS.map((value) => ({ value, label: t(`models.bases.${value}`) }));
  const options = draft && (
    <Segments label={t("models.base")} options={choices} value={baseKind} onChange={setBaseKind} />
  );
  if (!canFinish) return { options };
  const finish = () => work.start((run) => finishVolume(app, captureId, model, baseKind, run));
  return { options, finish, hint: t("models.volumeHint") };
}

function useCutFillTool(captureId, { items }) {
  const app = useApp();
  const { t, dateTime } = useFormat();
  const navigation = useNavigation();
  const showModal = useModal();

  function chooseScan() {
    const choices = scansToCompare(app.projects.getState().records, captureId).map(({ capture }) => ({
      ...CAPTURE_LOOKS[capture.subType],
      name: capture.name,
      explanation: dateTime(capture.createdAt),
      onPress: () => navigation.navigate("CutFill", { captureId, otherId: capture.id }),
    }));
    if (choices.length === 0) throw new Refusal("models.cutFill.noOtherScan");
    showModal(MenuModal, { title: t("models.cutFill.compareWith"), choices });
  }

  const choosing = { icon: "git-compare-outline", onPress: chooseScan };
  if (items.some(({ tool }) => tool === "cutFill")) {
    return { onPick: null, smallAction: { ...choosing, label: t("models.cutFill.again") } };
  }
  return { onPick: null, options: <Button {...choosing} label={t("models.cutFill.choose")} className="min-h-touch" /> };
}

/** How the tools that work on a whole scan differ from those that only place points. See useModelTools.js. */
export function useAnalysisTools(captureId, model, work, measuring) {
  const app = useApp();
  const fromOneTap = (add) => ({ onPick: (tap) => work.start((run) => add(app, captureId, model, tap, run)) });
  return {
    volume: useVolumeTool(captureId, model, work, measuring),
    cylinder: fromOneTap(addCylinder),
    flatness: fromOneTap(addFlatness),
    cutFill: useCutFillTool(captureId, measuring),
  };
}
