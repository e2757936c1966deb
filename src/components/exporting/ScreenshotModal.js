import { useRef } from "react";
import { View } from "react-native";
import { shareScreenshot } from "../../state/exporting/sharing.js";
import { useApp, useFormat, useProjects, useRecord } from "../../state/hooks.js";
import AppText from "../AppText.js";
import Button from "../Button.js";
import SheetModal from "../modals/SheetModal.js";
import SnapshotPicture from "./SnapshotPicture.js";

const WIDTH = 300;

/** Shows the capture's newest picture as it will be shared, with its names and the disclaimer under it. */
export default function ScreenshotModal({ captureId, onClose }) {
  const app = useApp();
  const { t, date } = useFormat();
  const projectName = useProjects((state) => state.project.name);
  const record = useRecord(captureId);
  const screenshot = useRef(null);
  const share = async () => shareScreenshot(app, record.capture, await app.services.captureView(screenshot));

  return (
    <SheetModal title={t("exporting.formats.screenshot.name")} onClose={onClose}>
      <Button icon="share-outline" label={t("exporting.share")} onPress={share} />
      <View ref={screenshot} collapsable={false} className="self-center bg-white" style={{ width: WIDTH }}>
        <SnapshotPicture record={record} snapshot={record.snapshots.at(-1)} width={WIDTH} />
        <View className="gap-1 p-2">
          <AppText variant="tiny" className="text-ink">
            {projectName} · {record.capture.name} · {date(record.capture.createdAt)}
          </AppText>
          <AppText variant="tiny" className="font-body text-[10px] leading-[13px]">
            {t("report.disclaimer")}
          </AppText>
        </View>
      </View>
    </SheetModal>
  );
}
