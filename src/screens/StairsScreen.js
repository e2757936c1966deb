import { useMemo } from "react";
import Button from "../components/Button.js";
import Card from "../components/Card.js";
import DrawingView from "../components/drawings/DrawingView.js";
import StairFigures from "../components/elements/StairFigures.js";
import TapedSizesModal from "../components/elements/TapedSizesModal.js";
import ExportButton from "../components/exporting/ExportButton.js";
import { useModal } from "../components/modals/useModal.js";
import Page from "../components/Page.js";
import SectionCard from "../components/SectionCard.js";
import TipsButton from "../components/TipsButton.js";
import UnitToggle from "../components/UnitToggle.js";
import { stairDrawing } from "../exports/elements/stairDrawing.js";
import { flightSection, stepsSection } from "../exports/elements/stairs.js";
import { flightOf } from "../measuring/stairs/flight.js";
import { rulesOfStep } from "../measuring/tapedSizes.js";
import { tapeStep } from "../state/elements/edits.js";
import { useApp, useFormat, useRecord } from "../state/hooks.js";

export default function StairsScreen({ navigation, route }) {
  const { captureId } = route.params;
  const app = useApp();
  const format = useFormat();
  const { t } = format;
  const showModal = useModal();
  const record = useRecord(captureId);
  const steps = record.stairSteps;
  const drawing = useMemo(() => stairDrawing(steps, format), [steps, format]);

  const askForTaped = (index) =>
    showModal(TapedSizesModal, {
      title: t("elements.step", { number: index + 1 }),
      row: steps[index],
      rules: rulesOfStep(steps[index]),
      onSave: (sizes) => tapeStep(app, captureId, index, sizes),
    });

  const tools = (
    <>
      <UnitToggle />
      <TipsButton tipsKey="elements.tips.stairs" />
    </>
  );
  const footer = (
    <>
      <Button
        icon="cube-outline"
        label={t("elements.model")}
        tone="tinted"
        onPress={() => navigation.navigate("StepModel", { captureId })}
        className="flex-1"
      />
      <ExportButton captureId={captureId} className="flex-1" />
    </>
  );
  return (
    <Page title={record.capture.name} tools={tools} footer={footer}>
      <Card className="gap-0 p-1.5">
        <StairFigures steps={steps} />
        <DrawingView drawing={drawing} className="aspect-[3/2]" />
      </Card>
      <SectionCard
        section={stepsSection(steps, format, { asNotes: true })}
        onEditRow={askForTaped}
        warnedRow={flightOf(steps).oddStep?.index}
      />
      <SectionCard section={flightSection(record, format)} />
    </Page>
  );
}
