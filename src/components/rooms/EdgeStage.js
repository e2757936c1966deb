import { useState } from "react";
import { elementName } from "../../exports/rooms/elementNames.js";
import { edgesFor, placeEdge } from "../../measuring/rooms/corrections/correct.js";
import { useFormat } from "../../state/hooks.js";
import Segments from "../Segments.js";
import MainButton from "../stage/MainButton.js";
import SideButton from "../stage/SideButton.js";
import ToolPanel from "../stage/ToolPanel.js";
import RoomStage from "./RoomStage.js";
import { usePicking } from "./usePicking.js";

/** Places one edge of the element under review again. */
export default function EdgeStage({ review: { rooms, room, element, space, correct }, stage, onDone }) {
  const format = useFormat();
  const { t } = format;
  const name = elementName(rooms, room, element, format);
  const [edges] = useState(() => edgesFor(room, element));
  const [edge, setEdge] = useState(edges[0]);
  const picking = usePicking(async (point) => {
    const sighting = space.sight(point);
    await correct((saved) => placeEdge(saved, element.id, edge, sighting));
    onDone();
  });

  const actions = (
    <>
      <SideButton icon="close" label={t("common.cancel")} onPress={onDone} />
      <MainButton label={t("rooms.placeHere")} {...picking.button} />
    </>
  );

  return (
    <RoomStage {...stage} {...picking.stage}>
      <ToolPanel hint={t(edge === "face" ? "rooms.faceHint" : "rooms.edgeHint", { name })} actions={actions}>
        {edges.length > 1 && (
          <Segments
            label={t("rooms.moveEdge")}
            options={edges.map((value) => ({ value, label: t(`rooms.edges.${value}`) }))}
            value={edge}
            onChange={setEdge}
          />
        )}
      </ToolPanel>
    </RoomStage>
  );
}
