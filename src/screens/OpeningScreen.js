import { useMemo } from "react";
import AppText from "../components/AppText.js";
import Card from "../components/Card.js";
import DrawingView from "../components/drawings/DrawingView.js";
import SizeRow from "../components/elements/SizeRow.js";
import TapedSizesModal from "../components/elements/TapedSizesModal.js";
import ExportButton from "../components/exporting/ExportButton.js";
import { useModal } from "../components/modals/useModal.js";
import Page from "../components/Page.js";
import Segments from "../components/Segments.js";
import TipsButton from "../components/TipsButton.js";
import UnitToggle from "../components/UnitToggle.js";
import { remarkOnSize } from "../exports/elements/opening.js";
import { openingDrawing } from "../exports/elements/openingDrawing.js";
import { nameOfSize } from "../exports/elements/sizes.js";
import { OPENING_RULES } from "../measuring/tapedSizes.js";
import { setOpeningKind, tapeOpening } from "../state/elements/edits.js";
import { useApp, useFormat, useRecord } from "../state/hooks.js";

export default function OpeningScreen({ route }) {
  const { captureId } = route.params;
  const app = useApp();
  const format = useFormat();
  const { t, show } = format;
  const showModal = useModal();
  const { capture, openings } = useRecord(captureId);
  const [opening] = openings;
  const drawing = useMemo(() => openingDrawing(opening, format), [opening, format]);

  const askForTaped = (name) =>
    showModal(TapedSizesModal, {
      title: t("elements.tapedTitle"),
      row: opening,
      rules: { [name]: OPENING_RULES[name] },
      onSave: (sizes) => tapeOpening(app, captureId, sizes),
    });

  const tools = (
    <>
      <UnitToggle />
      <TipsButton tipsKey="elements.tips.opening" />
    </>
  );
  return (
    <Page title={capture.name} tools={tools} footer={<ExportButton captureId={captureId} className="flex-1" />}>
      <Card className="gap-0.5 pb-2">
        <Segments
          label={t("elements.kind")}
          options={["door", "window"].map((value) => ({ value, label: t(`elements.kinds.${value}`) }))}
          value={opening.kind}
          onChange={(kind) => setOpeningKind(app, captureId, kind)}
        />
        {Object.keys(OPENING_RULES).map((name) => (
          <SizeRow
            key={name}
            name={nameOfSize(opening, name, format)}
            value={show("joinery", opening[name])}
            remark={remarkOnSize(opening, name, format)}
            onPress={() => askForTaped(name)}
          />
        ))}
      </Card>
      <DrawingView drawing={drawing} className="min-h-60 grow rounded-card" />
      <AppText variant="note">{t("elements.openingNote")}</AppText>
    </Page>
  );
}
