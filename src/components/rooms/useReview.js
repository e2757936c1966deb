import { useMemo, useState } from "react";
import { elementsOf } from "../../measuring/rooms/elements.js";
import { useApp } from "../../state/hooks.js";
import { undoCorrection } from "../../state/rooms/editRooms.js";
import { createRoomSpace } from "../../state/rooms/roomSpace.js";
import { useCorrect, useRooms } from "./hooks.js";

/** A walk through a room's elements. Past the last one there is no `element`. Each change can be undone. */
export function useReview(captureId, room) {
  const app = useApp();
  const rooms = useRooms(captureId);
  const elements = elementsOf(room);
  const [chosenIndex, setIndex] = useState(() =>
    Math.max(
      0,
      elements.findIndex(({ accepted }) => !accepted),
    ),
  );
  const index = Math.min(chosenIndex, elements.length);
  const [history, setHistory] = useState([]);
  const remember = (earlier) => setHistory((steps) => [...steps, { earlier, index }]);
  const correct = useCorrect(captureId, room.id, remember);
  const space = useMemo(() => createRoomSpace(app, rooms, room), [app, rooms, room]);

  async function undo() {
    const last = history.at(-1);
    await undoCorrection(app, captureId, last.earlier);
    setHistory(history.slice(0, -1));
    setIndex(last.index);
  }

  return {
    captureId,
    rooms,
    room,
    space,
    index,
    count: elements.length,
    element: elements[index],
    setIndex,
    correct,
    remember,
    changeCount: history.length,
    undo,
  };
}
