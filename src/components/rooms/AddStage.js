import { useState } from "react";
import { transformPoint } from "../../geometry/transform.js";
import { addOpening } from "../../measuring/rooms/corrections/correct.js";
import { openingBetween } from "../../measuring/rooms/corrections/openings.js";
import { itemsOf } from "../../measuring/tools/items.js";
import { useApp, useFormat } from "../../state/hooks.js";
import { addToDraft } from "../../state/measure/drafts.js";
import { deleteItem } from "../../state/measure/items.js";
import ItemLegend from "../measure/ItemLegend.js";
import { toolChoices } from "../measure/toolLooks.js";
import MainButton from "../stage/MainButton.js";
import SideButton from "../stage/SideButton.js";
import ToolPanel from "../stage/ToolPanel.js";
import ToolRow from "../stage/ToolRow.js";
import { ELEMENT_LOOKS } from "./elementLooks.js";
import RoomStage from "./RoomStage.js";
import { usePicking } from "./usePicking.js";

const MARKERS = ["socket", "switch", "light"];
const OPENINGS = ["door", "window"];

/** Marks sockets, switches and lights with one point each, and a missed door or window with two. */
export default function AddStage({ review: { captureId, room, space, correct, setIndex }, stage, toWorld, onDone }) {
  const app = useApp();
  const format = useFormat();
  const { t } = format;
  const [tool, setTool] = useState(MARKERS[0]);
  const [firstCorner, setFirstCorner] = useState(null);
  const items = itemsOf({ measurements: [], markers: room.markers });

  async function finishOpening(sightings) {
    await correct((saved) => addOpening(saved, { id: app.store.newId(), ...openingBetween(saved, tool, sightings) }));
    setIndex(room.walls.length + room.openings.length);
    onDone();
  }

  const picking = usePicking((worldPoint) => {
    const sighting = space.sight(worldPoint);
    if (MARKERS.includes(tool)) return addToDraft(app, captureId, space, { tool, point: sighting.point });
    return firstCorner ? finishOpening([firstCorner, sighting]) : setFirstCorner(sighting);
  });

  function chooseTool(name) {
    setFirstCorner(null);
    setTool(name);
  }
  const undo = () => (firstCorner ? setFirstCorner(null) : deleteItem(app, captureId, space, items.at(-1)));

  const tools = [
    ...toolChoices(MARKERS, format),
    ...OPENINGS.map((name) => ({ name, label: t(`plans.kinds.${name}`), ...ELEMENT_LOOKS[name] })),
  ];
  const openingHint = t(firstCorner ? "rooms.secondCornerHint" : "rooms.firstCornerHint");
  const actions = (
    <>
      <SideButton
        icon="arrow-undo"
        label={t("common.undo")}
        disabled={!firstCorner && items.length === 0}
        onPress={undo}
      />
      <MainButton label={t("rooms.placeHere")} {...picking.button} />
      <SideButton icon="checkmark" label={t("common.done")} isActive onPress={onDone} />
    </>
  );

  return (
    <RoomStage
      {...stage}
      {...picking.stage}
      aimFrom={firstCorner && toWorld && transformPoint(toWorld, firstCorner.point)}
      legend={<ItemLegend captureId={captureId} space={space} items={items} />}
    >
      <ToolPanel hint={MARKERS.includes(tool) ? t(`measure.firstHints.${tool}`) : openingHint} actions={actions}>
        <ToolRow tools={tools} activeName={tool} onChoose={chooseTool} />
      </ToolPanel>
    </RoomStage>
  );
}
