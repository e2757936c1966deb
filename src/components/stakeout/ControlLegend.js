import { controlPointName } from "../../exports/stakeout/names.js";
import { useApp, useFormat, useRecord } from "../../state/hooks.js";
import { deleteControlPoint } from "../../state/stakeout/setup.js";
import { colours } from "../../utils/theme.js";
import { useQuestions } from "../modals/useQuestions.js";
import Legend from "../stage/Legend.js";

/** The control points with their last deviations. One whose mark has been disturbed is deleted from here. */
export default function ControlLegend({ captureId }) {
  const app = useApp();
  const format = useFormat();
  const { t } = format;
  const { askToDelete } = useQuestions();

  const entries = useRecord(captureId).controlPoints.map((point) => ({
    number: point.number,
    colour: colours.pink.DEFAULT,
    name: controlPointName(point, format),
    value:
      point.lastDeviationM === null ? t("stakeout.accuracy.notChecked") : format.show("joinery", point.lastDeviationM),
    onPress: () => askToDelete(controlPointName(point, format), () => deleteControlPoint(app, captureId, point.id)),
  }));
  return <Legend title={t("stakeout.control.title")} entries={entries} foldedCount={0} />;
}
