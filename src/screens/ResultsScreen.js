import { useCallback } from "react";
import { ActivityIndicator, FlatList, View } from "react-native";
import Banner from "../components/Banner.js";
import Button from "../components/Button.js";
import ExportButton from "../components/exporting/ExportButton.js";
import SnapshotPicture from "../components/exporting/SnapshotPicture.js";
import Message from "../components/Message.js";
import Page from "../components/Page.js";
import SectionCard from "../components/SectionCard.js";
import UnitToggle from "../components/UnitToggle.js";
import { useLoaded } from "../components/useLoaded.js";
import { screenOf } from "../state/captureKinds/index.js";
import { captureSections } from "../state/exporting/captureSections.js";
import { useApp, useFormat, useRecord } from "../state/hooks.js";

const PICTURE_WIDTH = 170;

/** The `sections` of the capture's report that have a table, once they are worked out, or the `failure` of that. */
function useTableSections(record) {
  const app = useApp();
  const format = useFormat();
  const load = useCallback(() => captureSections(app, record, format, { withPictures: false }), [app, record, format]);
  const { value, failure } = useLoaded(load, load);
  return { sections: value?.filter((section) => section.table), failure };
}

/** Any capture's pictures and tables, read-only and without the camera. */
export default function ResultsScreen({ navigation, route }) {
  const { captureId, wasLost } = route.params;
  const { t } = useFormat();
  const record = useRecord(captureId);
  const { sections, failure } = useTableSections(record);

  const footer = (
    <>
      {wasLost && (
        <Button
          icon="refresh"
          label={t("ar.lookAgain")}
          tone="tinted"
          onPress={() => navigation.replace(screenOf(record), { captureId })}
          className="flex-1"
        />
      )}
      <ExportButton captureId={captureId} className="flex-1" />
    </>
  );

  return (
    <Page title={record.capture.name} tools={<UnitToggle />} footer={footer}>
      {wasLost && <Banner title={t("ar.moveSlowly")} text={t("ar.readOnly")} />}
      {failure && <Banner tone="red" text={t(failure.key, failure.values)} />}
      {!sections && !failure && <ActivityIndicator className="flex-1" />}
      {sections?.length === 0 && <Message icon="list" title={t("report.nothingMeasured")} />}
      {sections?.map((section, index) => (
        <SectionCard key={index} section={section} />
      ))}
      <FlatList
        horizontal
        data={record.snapshots}
        renderItem={({ item }) => (
          <View className="self-start overflow-hidden rounded-card">
            <SnapshotPicture record={record} snapshot={item} width={PICTURE_WIDTH} />
          </View>
        )}
        contentContainerClassName="gap-3"
      />
    </Page>
  );
}
