import { invertRigid, positionOf, transformPoint } from "../../geometry/transform.js";
import { createFramedSpace } from "../measure/framedSpace.js";
import { roomToWorld } from "./planFrame.js";

/** A room as a space for the marker tools. Its points lie in the plan's frame. */
export function createRoomSpace(app, rooms, room) {
  const toWorld = () => roomToWorld(rooms, app.ar.status.getState().anchors, room);

  return {
    ...createFramedSpace(app, toWorld),
    floorBelow: () => room.floorY,

    /** A point of the world, and where the phone is, in the plan's frame. */
    sight(worldPoint) {
      const toPlan = invertRigid(toWorld());
      const eye = positionOf(app.ar.latestFrame().camera);
      return { point: transformPoint(toPlan, worldPoint), eye: transformPoint(toPlan, eye) };
    },
  };
}
