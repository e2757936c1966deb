import { createStore as createState } from "zustand/vanilla";
import { createDepthAr } from "../ar/depthAr.js";
import { createStore } from "../storage/store.js";
import { createQueue } from "../utils/queue.js";
import { reportFailure } from "./failures.js";
import { createSettings } from "./settings.js";

/** All that the app knows, built from the services. Every action is a function that takes this first. */
export function createApp(services) {
  const app = {
    services,
    store: createStore(services),
    ar: createDepthAr(services.sensor),

    settings: createSettings(services),
    // `cards` is the list on the start screen. `records` holds the open project's captures, by id,
    // and `shownIds` says which of them have a screen open.
    projects: createState(() => ({ cards: [], project: null, records: {}, shownIds: [] })),
    // `{ progress, cancel }` of each capture that is being processed, by its id.
    jobs: createState(() => ({})),
    notice: createState(() => ({ message: null })),
    // The capture that has the AR session, and how many screens show it.
    camera: createState(() => ({ captureId: null, screenCounts: {}, stopKeepingMap: null })),
    // What a stake-out knows only while its AR session lasts: see stakeout/visit.js.
    siteVisit: createState(() => ({ captureId: null, isAveraging: false })),

    // Edits take turns, so that each sees what the last one saved. So do the openings and closings of the camera.
    enqueueEdit: createQueue(),
    enqueueCameraStep: createQueue(),
  };
  app.ar.on("failure", (error) => reportFailure(app, error));
  return app;
}
