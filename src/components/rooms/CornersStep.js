import { useMemo } from "react";
import { moveShapes } from "../../exports/measurements/moveShapes.js";
import { useApp, useArStatus, useFormat, useRecord } from "../../state/hooks.js";
import { startProcessing } from "../../state/processing.js";
import { roomToWorld } from "../../state/rooms/planFrame.js";
import { addCorner, setOutlineClosed, tappedCornersOf, undoCorner } from "../../state/rooms/tappedOutline.js";
import { colours } from "../../utils/theme.js";
import MainButton from "../stage/MainButton.js";
import SideButton from "../stage/SideButton.js";
import ToolPanel from "../stage/ToolPanel.js";
import RoomStage from "./RoomStage.js";
import { usePicking } from "./usePicking.js";

const FEWEST_CORNERS = 3;

export default function CornersStep({ captureId, goTo }) {
  const app = useApp();
  const { t } = useFormat();
  const record = useRecord(captureId);
  const anchors = useArStatus((status) => status.anchors);
  const picking = usePicking((point) => addCorner(app, captureId, point));
  const corners = tappedCornersOf(record);
  const canClose = corners.length >= FEWEST_CORNERS;

  const shapes = useMemo(() => {
    if (corners.length === 0) return [];
    const outline = { colour: colours.blue.DEFAULT, line: corners, dots: corners };
    return moveShapes([outline], roomToWorld(record.rooms, anchors, { anchorPoint: corners.at(-1) }));
  }, [corners, record.rooms, anchors]);

  async function findRoom() {
    await setOutlineClosed(app, captureId, true);
    await startProcessing(app, captureId);
    goTo("finding");
  }

  const actions = (
    <>
      {corners.length > 0 ? (
        <SideButton icon="arrow-undo" label={t("common.undo")} onPress={() => undoCorner(app, captureId)} />
      ) : (
        <SideButton icon="close" label={t("common.cancel")} onPress={() => goTo("scan")} />
      )}
      <MainButton label={t("rooms.addCorner")} {...picking.button} />
      <SideButton
        icon="checkmark"
        label={t("common.done")}
        isActive={canClose}
        disabled={!canClose}
        onPress={findRoom}
      />
    </>
  );

  return (
    <RoomStage captureId={captureId} shapes={shapes} aimFrom={shapes[0]?.line.at(-1)} {...picking.stage}>
      <ToolPanel
        hint={t(canClose ? "rooms.lastCornerHint" : "rooms.cornerHint", { number: corners.length + 1 })}
        actions={actions}
      />
    </RoomStage>
  );
}
