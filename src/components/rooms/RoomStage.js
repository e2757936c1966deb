import { useNavigation } from "@react-navigation/native";
import { reportFailure } from "../../state/failures.js";
import { useApp, useArStatus, useRecord } from "../../state/hooks.js";
import { isPlanPinned, ROOM_SESSION } from "../../state/rooms/planFrame.js";
import { Refusal } from "../../utils/refusal.js";
import CameraStage from "../camera/CameraStage.js";

/** The CameraStage of every step. Its panel waits until the plan has been pinned to the world. */
export default function RoomStage({ captureId, children, ...props }) {
  const app = useApp();
  const navigation = useNavigation();
  const { rooms } = useRecord(captureId);
  const isPinned = useArStatus(isPlanPinned);

  function leave() {
    reportFailure(app, new Refusal("rooms.lost"));
    navigation.popTo(rooms.length > 0 ? "Plan" : "Processing", { captureId });
  }

  return (
    <CameraStage captureId={captureId} session={ROOM_SESSION} tipsKey="rooms.scanTips" onLost={leave} {...props}>
      {isPinned && children}
    </CameraStage>
  );
}
