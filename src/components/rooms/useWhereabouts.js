import { canMeasure } from "../../ar/session.js";
import { positionOf } from "../../geometry/transform.js";
import { roomAround } from "../../measuring/rooms/whichRoom.js";
import { useApp } from "../../state/hooks.js";
import { pointInPlan } from "../../state/rooms/planFrame.js";
import { useFrameSample } from "../camera/hooks.js";
import { useRooms } from "./hooks.js";

/** `{ room }`: the finished room that the phone is in, or null outside them all. Null while that is not known. */
export function useWhereabouts(captureId) {
  const app = useApp();
  const rooms = useRooms(captureId);
  return useFrameSample(({ camera }) =>
    canMeasure(app.ar.status.getState())
      ? { room: roomAround(rooms, pointInPlan(app, rooms, positionOf(camera))) }
      : null,
  );
}
