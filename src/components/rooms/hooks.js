import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { withSharedSizes } from "../../measuring/plans/sharedOpenings.js";
import { roomsOf } from "../../measuring/rooms/roomRows.js";
import { useApp, useFormat, useRecord } from "../../state/hooks.js";
import { correctRoom } from "../../state/rooms/editRooms.js";

/** A capture's rooms, with the sizes that the plan shows. */
export function useRooms(captureId) {
  const { rooms, roomElements, markers } = useRecord(captureId);
  return useMemo(() => withSharedSizes(roomsOf({ rooms, roomElements, markers })), [rooms, roomElements, markers]);
}

/** Gives `correct(change)`, which saves `change(room)`. `onCorrected` gets what it takes to undo that. */
export function useCorrect(captureId, roomId, onCorrected) {
  const app = useApp();
  const format = useFormat();
  return async (change) => {
    const earlier = await correctRoom(app, captureId, roomId, format, change);
    onCorrected?.(earlier);
  };
}

export function useShowPlan(captureId) {
  const navigation = useNavigation();
  return () => navigation.popTo("Plan", { captureId });
}
