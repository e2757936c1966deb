import { View } from "react-native";
import { useFormat, useProcessing } from "../../state/hooks.js";
import Button from "../Button.js";
import Glass from "../Glass.js";
import ProcessingStatus from "../scanning/ProcessingStatus.js";
import LeaveScanButton from "./LeaveScanButton.js";
import RoomStage from "./RoomStage.js";

export default function FindingStep({ captureId, goTo }) {
  const { t } = useFormat();
  const isWorking = Boolean(useProcessing(captureId));

  return (
    <RoomStage captureId={captureId} showMesh>
      <Glass className="gap-3 p-3">
        <ProcessingStatus captureId={captureId} />
        {!isWorking && (
          <>
            <View className="flex-row gap-2">
              <Button label={t("rooms.tapCorners")} tone="tinted" onPress={() => goTo("corners")} className="flex-1" />
              <LeaveScanButton captureId={captureId} />
            </View>
            <Button label={t("rooms.scanMore")} onPress={() => goTo("scan")} />
          </>
        )}
      </Glass>
    </RoomStage>
  );
}
