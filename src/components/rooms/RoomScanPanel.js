import { useStore } from "zustand";
import { facingOf, invertRigid } from "../../geometry/transform.js";
import { cross2, dot2 } from "../../geometry/vector2.js";
import { useApp, useFormat, useRecord } from "../../state/hooks.js";
import { startProcessing } from "../../state/processing.js";
import { planToWorld } from "../../state/rooms/planFrame.js";
import { setOutlineClosed } from "../../state/rooms/tappedOutline.js";
import { useFrameSample } from "../camera/hooks.js";
import ScanPanel from "../scanning/ScanPanel.js";
import { useScanRun } from "../scanning/useScanRun.js";
import SideButton from "../stage/SideButton.js";
import LeaveScanButton from "./LeaveScanButton.js";
import { useWhereabouts } from "./useWhereabouts.js";

// The sensor's range, and the width of a mesh block.
const REACH_M = 8;

function sideOf(direction, facing) {
  const ahead = dot2(facing, direction);
  const right = cross2(facing, direction);
  if (Math.abs(ahead) >= Math.abs(right)) return ahead > 0 ? "ahead" : "behind";
  return right > 0 ? "right" : "left";
}

function hintKeyFor([missing], camera) {
  if (!missing) return "rooms.missing.nothing";
  if (missing.kind !== "wall") return `rooms.missing.${missing.kind}`;
  return `rooms.missing.wall.${sideOf(missing.direction, facingOf(camera))}`;
}

export default function RoomScanPanel({ captureId, coverage, goTo }) {
  const app = useApp();
  const { t } = useFormat();
  const { rooms } = useRecord(captureId);
  const run = useScanRun(captureId, {
    mode: "mesh",
    reachM: REACH_M,
    onBlock: coverage.onBlock,
    frameOf: (anchors, standpoint) => invertRigid(planToWorld(rooms, anchors, standpoint)),
  });
  const fraction = useStore(coverage.status, (seen) => seen.progress);
  const hintKey = useFrameSample(({ camera }) => hintKeyFor(coverage.status.getState().missing, camera));
  const finishedRoom = useWhereabouts(captureId)?.room;

  async function findRoom() {
    await setOutlineClosed(app, captureId, false);
    await startProcessing(app, captureId);
    goTo("finding");
  }

  async function tapCorners() {
    await run.finish();
    goTo("corners");
  }

  return (
    <ScanPanel
      run={run}
      hint={finishedRoom ? t("rooms.scannedAlready", { name: finishedRoom.name }) : t(hintKey ?? "rooms.missing.floor")}
      progress={{ label: t("rooms.seen"), fraction }}
      before={<SideButton icon="area" label={t("rooms.corners")} onPress={tapCorners} />}
      after={<LeaveScanButton captureId={captureId} run={run} />}
      onFinished={findRoom}
    />
  );
}
