import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { hasFigures } from "../../measuring/excavation/figures.js";
import { LOOSE_VOLUME } from "../../state/captureKinds/excavation.js";
import { useFormat } from "../../state/hooks.js";
import { mergeClasses } from "../../utils/mergeClasses.js";
import AppText from "../AppText.js";
import Card from "../Card.js";
import ExportButton from "../exporting/ExportButton.js";
import FormPage from "../forms/FormPage.js";
import { useIsCramped } from "../forms/useIsCramped.js";
import MaterialsButton from "../materials/MaterialsButton.js";
import ToolButton from "../stage/ToolButton.js";
import TipsButton from "../TipsButton.js";
import UnitToggle from "../UnitToggle.js";
import BottomCard from "./BottomCard.js";
import DesignFields from "./DesignFields.js";
import FailedAttempt from "./FailedAttempt.js";
import FiguresLine from "./FiguresLine.js";
import GroundCard from "./GroundCard.js";
import MainFigures from "./MainFigures.js";
import { useExcavationForm } from "./useExcavationForm.js";

export default function ExcavationPage({ title, excavation }) {
  const { t } = useFormat();
  const navigation = useNavigation();
  const form = useExcavationForm(excavation);
  const isCramped = useIsCramped();
  const Figures = isCramped ? FiguresLine : MainFigures;
  const { captureId } = excavation;
  // The saved figures are not shown beside fields that say something else.
  const showsFigures = form.isValid && !form.failure && hasFigures(excavation);

  const tools = (
    <>
      <UnitToggle />
      <TipsButton tipsKey="excavation.tips" />
    </>
  );
  const wayTo = (screen) => ({
    disabled: !showsFigures,
    onPress: () => navigation.navigate(screen, { captureId }),
    className: "grow-0 rounded-2xl bg-white px-4",
  });
  const footer = (
    <>
      <ToolButton icon="cube-outline" label={t("excavation.asDug.open")} {...wayTo("AsDug")} />
      <ToolButton icon="pit" label={t("excavation.section.title")} {...wayTo("ExcavationSection")} />
      <ExportButton captureId={captureId} disabled={!showsFigures} className="flex-1" />
    </>
  );

  const figures = (
    <View testID="figures" aria-busy={form.isBusy} className={mergeClasses("gap-1.5", form.isBusy && "opacity-30")}>
      <Figures excavation={showsFigures ? excavation : null} />
    </View>
  );
  const outcome = <Card className="py-3">{form.failure ? <FailedAttempt attempt={form} /> : figures}</Card>;

  return (
    <FormPage title={title} tools={tools} outcome={outcome} footer={footer}>
      <DesignFields form={form} />
      {showsFigures && (
        <>
          <GroundCard excavation={excavation} />
          <BottomCard excavation={excavation} />
          <MaterialsButton captureId={captureId} sourceKey={LOOSE_VOLUME} />
        </>
      )}
      <AppText variant="note" className="px-1">
        {t("excavation.safety")}
      </AppText>
    </FormPage>
  );
}
