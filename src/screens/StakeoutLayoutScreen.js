import { useState } from "react";
import Button from "../components/Button.js";
import FormPage from "../components/forms/FormPage.js";
import { useLeaveQuestion } from "../components/forms/useLeaveQuestion.js";
import DivisionFields from "../components/stakeout/DivisionFields.js";
import { useIsForDigging, useSite } from "../components/stakeout/hooks.js";
import LayoutPreview from "../components/stakeout/LayoutPreview.js";
import OutlineFields from "../components/stakeout/OutlineFields.js";
import PointFields from "../components/stakeout/PointFields.js";
import RectangleFields from "../components/stakeout/RectangleFields.js";
import { useLayoutForm } from "../components/stakeout/useLayoutForm.js";
import TipsButton from "../components/TipsButton.js";
import UnitToggle from "../components/UnitToggle.js";
import { flipAcross, quadrantAt } from "../measuring/stakeout/quadrant.js";
import { sketchOf } from "../measuring/stakeout/templates.js";
import { useApp, useFormat } from "../state/hooks.js";
import { createLayout } from "../state/stakeout/layouts.js";
import { nextNumberIn } from "../state/stakeout/setup.js";
import { standpointOf } from "../state/stakeout/siteFrame.js";

const FIELDS = {
  rect_offsets: RectangleFields,
  point_from_line: PointFields,
  divide_line: DivisionFields,
  outline: OutlineFields,
};

/** Puts screens in place of all that the capture has open, so that Back does not lead through the setup again. */
function replaceCaptureScreens(navigation, captureId, screens) {
  const { routes } = navigation.getState();
  const below = routes.filter((each) => each.params?.captureId !== captureId);
  const above = screens.map(({ name, params }) => ({ name, params: { captureId, ...params } }));
  navigation.reset({ index: below.length + above.length - 1, routes: [...below, ...above] });
}

export default function StakeoutLayoutScreen({ navigation, route }) {
  const { captureId, template } = route.params;
  const app = useApp();
  const { t } = useFormat();
  const { referenceLines: lines, stakeTargets } = useSite(captureId);
  const isForDigging = useIsForDigging(captureId);
  const [firstNumber] = useState(() => nextNumberIn(stakeTargets));
  const [standpoint] = useState(() => standpointOf(app, captureId));
  const [quadrant, setQuadrant] = useState(() => quadrantAt(lines, standpoint));
  const form = useLayoutForm(template);
  const { problem, ...sketch } = sketchOf(template, form, quadrant);
  const Fields = FIELDS[template];
  const allowLeaving = useLeaveQuestion(form.hasText);

  async function create() {
    const layoutId = await createLayout(app, captureId, { template, inputs: form.inputs, quadrant });
    const toStakeOut = [{ name: "Stakeout" }, { name: "StakeoutGuide", params: { layoutId } }];
    allowLeaving();
    replaceCaptureScreens(navigation, captureId, isForDigging ? [{ name: "Excavation" }] : toStakeOut);
  }

  const footer = (
    <>
      <UnitToggle />
      <Button
        label={t("common.create")}
        disabled={!form.isValid || Boolean(problem)}
        onPress={create}
        className="flex-1"
      />
    </>
  );

  const preview = (
    <LayoutPreview
      lines={lines}
      sketch={sketch}
      firstNumber={firstNumber}
      standpoint={standpoint}
      onFlip={(lineName) => setQuadrant(flipAcross(quadrant, lineName))}
    />
  );

  return (
    <FormPage
      title={t(`stakeout.templates.${template}.short`)}
      tools={<TipsButton tipsKey="stakeout.form.tips" />}
      outcome={preview}
      outcomeClassName="h-[42%]"
      problem={problem && t(problem.key, problem.values)}
      footer={footer}
    >
      <Fields form={form} firstNumber={firstNumber} />
    </FormPage>
  );
}
