import { useEffect, useState } from "react";
import Button from "../components/Button.js";
import Card from "../components/Card.js";
import FactRow from "../components/FactRow.js";
import Message from "../components/Message.js";
import { useModal } from "../components/modals/useModal.js";
import Page from "../components/Page.js";
import Chips from "../components/rooms/Chips.js";
import ElementModal from "../components/rooms/ElementModal.js";
import ElementRow from "../components/rooms/ElementRow.js";
import { useRooms } from "../components/rooms/hooks.js";
import MarkerRows from "../components/rooms/MarkerRows.js";
import RoomKey from "../components/rooms/RoomKey.js";
import { useRoomQuestions } from "../components/rooms/useRoomQuestions.js";
import RoundButton from "../components/RoundButton.js";
import { elementsOf } from "../measuring/rooms/elements.js";
import { floorAreaM2 } from "../measuring/rooms/room.js";
import { useFormat } from "../state/hooks.js";

/** Corrects a room away from it. With an `elementId` it opens on that element's form. */
export default function RoomEditorScreen({ navigation, route }) {
  const { captureId, roomId, elementId } = route.params;
  const { t, show } = useFormat();
  const showModal = useModal();
  const rooms = useRooms(captureId);
  const [chosenId, setChosenId] = useState(roomId);
  const room = rooms.find(({ id }) => id === chosenId) ?? rooms[0];
  const { askForName, askToDelete } = useRoomQuestions(captureId, room);

  useEffect(() => {
    if (elementId) showModal(ElementModal, { captureId, roomId, elementId, onDone: navigation.goBack });
  }, [showModal, navigation, captureId, roomId, elementId]);

  if (!room) {
    return (
      <Page title={t("plans.edit")}>
        <Message icon="room" {...t("plans.empty")} />
      </Page>
    );
  }

  const footer = (
    <Button
      icon="scan-outline"
      label={t("rooms.checkInRoom")}
      tone="tinted"
      onPress={() => navigation.navigate("Room", { captureId, roomId: room.id })}
      className="flex-1"
    />
  );

  return (
    <Page
      title={room.name}
      tools={<RoundButton icon="pencil" label={t("common.rename")} onPress={askForName} />}
      footer={footer}
    >
      {rooms.length > 1 && (
        <Chips
          chips={rooms.map(({ id, name }) => ({
            label: name,
            isChosen: id === room.id,
            onPress: () => setChosenId(id),
          }))}
        />
      )}
      <Card>
        <RoomKey rooms={rooms} room={room} size={200} />
        <FactRow name={t("plans.columns.floorArea")} value={show("area", floorAreaM2(room))} />
      </Card>
      {elementsOf(room).map((element) => (
        <ElementRow
          key={element.id}
          rooms={rooms}
          room={room}
          element={element}
          onPress={() => showModal(ElementModal, { captureId, roomId: room.id, elementId: element.id })}
        />
      ))}
      <MarkerRows captureId={captureId} rooms={rooms} room={room} />
      <Button
        icon="trash-outline"
        label={t("rooms.deleteRoom")}
        tone="quietDanger"
        onPress={() => askToDelete(navigation.goBack)}
      />
    </Page>
  );
}
