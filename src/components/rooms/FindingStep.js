import { View } from "react-native";
import { useFormat, useProcessing, useRecord } from "../../state/hooks.js";
import Banner from "../Banner.js";
import Button from "../Button.js";
import Glass from "../Glass.js";
import ProcessingStatus from "../scanning/ProcessingStatus.js";
import LeaveScanButton from "./LeaveScanButton.js";
import RoomStage from "./RoomStage.js";

// The same scan would be refused again, so there is nothing to retry.
const isFaultOfScan = ({ key }) => key.startsWith("roomFinding.") || key === "rooms.scannedAlready";

export default function FindingStep({ captureId, goTo }) {
  const { t } = useFormat();
  const { failure } = useRecord(captureId).capture;
  const isWorking = Boolean(useProcessing(captureId));

  return (
    <RoomStage captureId={captureId} showMesh>
      <Glass className="gap-3 p-3">
        {failure && isFaultOfScan(failure) ? (
          <Banner text={t(failure.key, failure.values)} />
        ) : (
          <ProcessingStatus captureId={captureId} />
        )}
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
