import { useState } from "react";
import { transformPoint } from "../../geometry/transform.js";
import { useFormat } from "../../state/hooks.js";
import Glass from "../Glass.js";
import ToolButton from "../stage/ToolButton.js";
import AddStage from "./AddStage.js";
import EdgeStage from "./EdgeStage.js";
import ElementPanel from "./ElementPanel.js";
import Pointer from "./Pointer.js";
import RoomDonePanel from "./RoomDonePanel.js";
import RoomKey from "./RoomKey.js";
import RoomStage from "./RoomStage.js";
import { useReview } from "./useReview.js";
import { useReviewShapes } from "./useReviewShapes.js";

export default function ReviewStep({ captureId, room, goTo }) {
  const { t } = useFormat();
  const review = useReview(captureId, room);
  const [tool, setTool] = useState(null);
  const [showsCeilings, setShowsCeilings] = useState(true);
  const { shapes, highlight, toWorld } = useReviewShapes(review, showsCeilings);

  const pointer = highlight && toWorld && (
    <Pointer point={transformPoint(toWorld, highlight.middle)} colour={highlight.colour} />
  );
  const stage = { captureId, shapes, tipsKey: "rooms.reviewTips" };
  const putToolAway = () => setTool(null);
  if (tool === "edge") return <EdgeStage review={review} stage={{ ...stage, overlay: pointer }} onDone={putToolAway} />;
  if (tool === "add") return <AddStage review={review} stage={stage} toWorld={toWorld} onDone={putToolAway} />;

  const legend = (
    <Glass>
      <RoomKey rooms={review.rooms} room={room} size={120} highlight={highlight} />
    </Glass>
  );
  const corner = (
    <Glass className="gap-1 p-2">
      <ToolButton
        role="switch"
        aria-checked={showsCeilings}
        icon="layers-outline"
        label={t("plans.planes")}
        isActive={showsCeilings}
        onPress={() => setShowsCeilings(!showsCeilings)}
        className="grow-0"
      />
      <ToolButton
        icon="arrow-undo"
        label={t("common.undo")}
        disabled={review.changeCount === 0}
        onPress={review.undo}
        className="grow-0"
      />
    </Glass>
  );

  return (
    <RoomStage {...stage} legend={legend} corner={corner} overlay={pointer}>
      {review.element ? (
        <ElementPanel key={`${review.element.id} ${review.changeCount}`} review={review} onTool={setTool} />
      ) : (
        <RoomDonePanel review={review} onTool={setTool} onScan={() => goTo("scan")} />
      )}
    </RoomStage>
  );
}
