import { IDENTITY } from "../../../src/geometry/transform.js";
import { createCameraSpace } from "../../../src/state/measure/cameraSpace.js";
import { addToDraft } from "../../../src/state/measure/drafts.js";

export const PEGS = [
  [-1.8, 0, -1],
  [1.8, 0, -1],
  [0, 0, 1.8],
];

export const PICTURE = { bytes: Uint8Array.of(1, 2), width: 4, height: 3, viewProjection: IDENTITY };

/** Most actions take the app, the capture's id, and what `restOf(record, arranged)` gives. */
export const call =
  (action, restOf = () => []) =>
  ({ app, captureId, record }, arranged) =>
    action(app, captureId, ...restOf(record(), arranged));

// A finished item's picture is an action of its own.
export const blindSpace = ({ app }) => ({ ...createCameraSpace(app), writePicture: () => null });

export const draftOf = (tool) => async (context) => {
  const space = blindSpace(context);
  for (const point of PEGS) await addToDraft(context.app, context.captureId, space, { tool, point });
  return space;
};

export const on = (sample, actions) => Object.entries(actions).map(([name, action]) => ({ name, sample, ...action }));

export const inCamera = (sample, actions) => on(sample, actions).map((action) => ({ ...action, needsCamera: true }));
