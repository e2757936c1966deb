import { View } from "react-native";
import { spansOf } from "../../measuring/stakeout/comparison.js";
import { useApp, useFormat } from "../../state/hooks.js";
import { tapeSpan } from "../../state/stakeout/layouts.js";
import AppText from "../AppText.js";
import Card from "../Card.js";
import { useModal } from "../modals/useModal.js";
import SpanRow from "./SpanRow.js";
import TapeModal from "./TapeModal.js";

export default function SpansCard({ captureId, layout, lines }) {
  const app = useApp();
  const { t } = useFormat();
  const showModal = useModal();

  const askForTape = (span) =>
    showModal(TapeModal, {
      span,
      onSubmit: (lengthM) => tapeSpan(app, captureId, { layoutId: layout.id, spanName: span.name, lengthM }),
    });

  return (
    <Card>
      <View>
        <View className="flex-row gap-2 pb-2">
          <AppText variant="label" className="flex-[4]">
            {t("stakeout.columns.designed")}
          </AppText>
          {["marked", "taped"].map((name) => (
            <AppText key={name} variant="label" className="flex-[3] text-center">
              {t(`stakeout.columns.${name}`)}
            </AppText>
          ))}
        </View>
        {spansOf(layout, lines).map((span) => (
          <SpanRow key={span.name} span={span} onTape={() => askForTape(span)} />
        ))}
      </View>
      <AppText variant="note">{t("stakeout.comparison.sharedDrift")}</AppText>
    </Card>
  );
}
