import { useEffect, useState } from "react";
import { useApp, useRecord } from "../../state/hooks.js";
import { createCoverage } from "../../state/rooms/coverage.js";
import { hasUnfinishedScan } from "../../state/rooms/newRoom.js";
import CoverageMap from "./CoverageMap.js";
import RoomScanPanel from "./RoomScanPanel.js";
import RoomStage from "./RoomStage.js";
import WalkOnPanel from "./WalkOnPanel.js";

/** A later room's scan starts once the user has left the finished rooms, so a change of mind leaves nothing behind. */
export default function ScanStep({ captureId, goTo }) {
  const app = useApp();
  const record = useRecord(captureId);
  const [isScanning, setScanning] = useState(record.rooms.length === 0 || hasUnfinishedScan(record));
  const [coverage] = useState(() => createCoverage(app));
  useEffect(() => coverage.start(), [coverage]);

  return (
    <RoomStage captureId={captureId} showMesh legend={<CoverageMap captureId={captureId} coverage={coverage} />}>
      {isScanning ? (
        <RoomScanPanel captureId={captureId} coverage={coverage} goTo={goTo} />
      ) : (
        <WalkOnPanel captureId={captureId} onArrived={() => setScanning(true)} />
      )}
    </RoomStage>
  );
}
