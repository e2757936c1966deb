import { settleCapture } from "./captures.js";
import { inBackground } from "./failures.js";

/** Takes the ids of the captures that have a screen open, and puts those that no longer do to rest. */
export function noteShownCaptures(app, captureIds) {
  const isShown = (captureId) => app.projects.getState().shownIds.includes(captureId);
  const earlierIds = app.projects.getState().shownIds;
  app.projects.setState({ shownIds: [...new Set(captureIds)] });

  for (const captureId of earlierIds.filter((id) => !isShown(id))) {
    // After the camera's last saves, and not if the user has gone back in by then.
    inBackground(
      app,
      app.enqueueCameraStep(() => isShown(captureId) || settleCapture(app, captureId)),
    );
  }
}
