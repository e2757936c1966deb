import { View } from "react-native";
import { floorAreaM2 } from "../../measuring/rooms/room.js";
import { useApp, useFormat } from "../../state/hooks.js";
import { renameRoom } from "../../state/rooms/editRooms.js";
import { unusedName } from "../../utils/typedNames.js";
import { useSpaceCheck } from "../projects/useSpaceCheck.js";
import MainButton from "../stage/MainButton.js";
import ToolButton from "../stage/ToolButton.js";
import ToolPanel from "../stage/ToolPanel.js";
import Chips from "./Chips.js";
import { useShowPlan } from "./hooks.js";
import { useRoomQuestions } from "./useRoomQuestions.js";

/** "Bedroom", or "Bedroom 2" if there is one already. */
function freeName(name, takenNames) {
  return takenNames.includes(name) ? unusedName(name, [...takenNames, `${name} 1`]) : name;
}

/** Ends a room's review: its name, and where to go next. */
export default function RoomDonePanel({ review: { captureId, rooms, room, count, setIndex }, onTool, onScan }) {
  const app = useApp();
  const { t, show } = useFormat();
  const showPlan = useShowPlan(captureId);
  const afterSpaceCheck = useSpaceCheck();
  const { askForName, askToDelete } = useRoomQuestions(captureId, room);

  const takenNames = rooms.filter(({ id }) => id !== room.id).map(({ name }) => name);
  const chips = t("rooms.names")
    .map((name) => freeName(name, takenNames))
    .map((name) => ({
      label: name,
      isChosen: name === room.name,
      onPress: () => renameRoom(app, captureId, room.id, name),
    }));

  const actions = (
    <>
      <MainButton label={t("rooms.nextRoom")} tone="tinted" onPress={() => afterSpaceCheck(onScan)} />
      <MainButton label={t("rooms.showPlan")} onPress={showPlan} />
    </>
  );

  return (
    <ToolPanel hint={`${room.name} · ${show("area", floorAreaM2(room))}`} actions={actions}>
      <Chips chips={chips} />
      <View className="flex-row">
        <ToolButton icon="chevron-back" label={t("rooms.previous")} onPress={() => setIndex(count - 1)} />
        <ToolButton icon="pencil" label={t("common.name")} onPress={askForName} />
        <ToolButton icon="trash-outline" label={t("common.delete")} onPress={() => askToDelete(onScan)} />
        <ToolButton icon="socket" label={t("rooms.markFixtures")} onPress={() => onTool("add")} />
      </View>
    </ToolPanel>
  );
}
