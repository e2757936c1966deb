import { FlatList, View } from "react-native";
import { useFormat } from "../../state/hooks.js";
import AppText from "../AppText.js";
import Message from "../Message.js";
import CaptureCard from "./CaptureCard.js";

const CAPTURE_TYPES = ["measure", "room", "element", "scan", "stakeout", "excavation"];

/** A project's captures under a heading for each type, the newest of each first. */
export default function CaptureList({ records }) {
  const { t } = useFormat();
  const inOrder = CAPTURE_TYPES.flatMap((type) => records.filter(({ capture }) => capture.type === type).reverse());

  function renderRecord({ item: record, index }) {
    const { type } = record.capture;
    return (
      <View className="gap-3">
        {type !== inOrder[index - 1]?.capture.type && (
          <AppText variant="label" role="heading" className="px-1 pt-1 text-ink-quiet">
            {t(`captures.groups.${type}`)}
          </AppText>
        )}
        <CaptureCard record={record} />
      </View>
    );
  }

  return (
    <FlatList
      data={inOrder}
      keyExtractor={({ capture }) => capture.id}
      renderItem={renderRecord}
      ListEmptyComponent={<Message icon="scan-outline" title={t("captures.emptyTitle")} text={t("captures.empty")} />}
      contentContainerClassName="w-full max-w-page grow gap-3 self-center px-4 pb-4 pt-2"
    />
  );
}
