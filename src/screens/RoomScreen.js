import { useEffect, useState } from "react";
import { useHeldCamera } from "../components/camera/hooks.js";
import CornersStep from "../components/rooms/CornersStep.js";
import FindingStep from "../components/rooms/FindingStep.js";
import { useRooms } from "../components/rooms/hooks.js";
import ReviewStep from "../components/rooms/ReviewStep.js";
import ScanStep from "../components/rooms/ScanStep.js";
import { useApp, useRecord } from "../state/hooks.js";
import { hasUnfinishedScan } from "../state/rooms/newRoom.js";
import { keepPlanPinned, ROOM_SESSION } from "../state/rooms/planFrame.js";

function firstStep(record, roomId) {
  if (roomId) return { name: "review", roomId };
  return { name: hasUnfinishedScan(record) ? "finding" : "scan" };
}

/** Scans, finds and reviews one room after another, in one AR session. With a `roomId` it opens on that room's review. */
export default function RoomScreen({ route }) {
  const { captureId, roomId } = route.params;
  const app = useApp();
  const record = useRecord(captureId);
  const rooms = useRooms(captureId);
  const [step, setStep] = useState(() => firstStep(record, roomId));
  useHeldCamera(captureId, ROOM_SESSION);
  useEffect(() => keepPlanPinned(app, captureId), [app, captureId]);

  const stepProps = { captureId, goTo: (name) => setStep({ name }) };
  const isFinding = step.name === "finding";
  if (step.name === "corners") return <CornersStep {...stepProps} />;
  if (isFinding && hasUnfinishedScan(record)) return <FindingStep {...stepProps} />;

  const room = isFinding ? rooms.at(-1) : rooms.find(({ id }) => id === step.roomId);
  return room ? <ReviewStep key={room.id} room={room} {...stepProps} /> : <ScanStep {...stepProps} />;
}
