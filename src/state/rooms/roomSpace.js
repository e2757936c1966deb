import { Matrix4 } from "three";
import { invertRigid, positionOf, transformPoint } from "../../geometry/transform.js";
import { createCameraSpace } from "../measure/cameraSpace.js";
import { roomToWorld } from "./planFrame.js";

const multiply = (outer, inner) => new Matrix4().fromArray(outer).multiply(new Matrix4().fromArray(inner)).toArray();

/** A room as a space for the marker tools. Its points lie in the plan's frame, so they need no anchors of their own. */
export function createRoomSpace(app, rooms, room) {
  const camera = createCameraSpace(app);
  const toWorld = () => roomToWorld(rooms, app.ar.status.getState().anchors, room);

  return {
    ...camera,
    pin: async () => {},
    unpin: async () => {},
    locate: async (items) => items,
    floorBelow: async () => room.floorY,

    async takePicture(file) {
      const view = await camera.takePicture(file);
      const transform = toWorld();
      return view && transform && { ...view, viewProjection: multiply(view.viewProjection, transform) };
    },

    /** A point of the world, and where the phone is, in the plan's frame. */
    sight(worldPoint) {
      const toPlan = invertRigid(toWorld());
      const eye = positionOf(app.ar.latestFrame().camera);
      return { point: transformPoint(toPlan, worldPoint), eye: transformPoint(toPlan, eye) };
    },
  };
}
