import { createStore } from "zustand/vanilla";

// ARKit goes on looking for a saved place for ever.
const RELOCALISING_LIMIT_S = 30;

// ARKit may nudge its anchors by less than this on every frame, which is not worth a render.
const SMALLEST_ANCHOR_MOVE = 0.0005;

const NOT_TRACKING = { state: "unavailable", reason: "initializing", mapping: "notAvailable", thermal: "nominal" };

// `phase` is "off", "relocalising", "live", or "lost" when the capture's saved frame was not found again.
// A provisional session is live in a frame that is not yet the capture's, so its map must not replace the saved one.
const OFF = { phase: "off", isProvisional: false, tracking: NOT_TRACKING, anchors: {} };

export const canMeasure = ({ phase, tracking }) => phase === "live" && tracking.state === "normal";
export const canSaveWorldMap = (status) =>
  canMeasure(status) && !status.isProvisional && ["mapped", "extending"].includes(status.tracking.mapping);

const byId = (anchors) => Object.fromEntries(anchors.map(({ id, transform }) => [id, transform]));

function haveMoved(anchors, known) {
  const differs = (transform, other) =>
    transform.some((value, at) => Math.abs(value - other[at]) > SMALLEST_ANCHOR_MOVE);
  return anchors.some(({ id, transform }) => !known[id] || differs(transform, known[id]));
}

/** The one AR session: its status, its frames and its anchors. */
export function createSession(sensor, events) {
  const status = createStore(() => OFF);
  let latestFrame = null;

  sensor.addListener("onFrame", (frame) => {
    if (status.getState().phase === "off") return;
    latestFrame = frame;
    events.emit("frame", frame);
  });
  sensor.addListener("onTracking", (tracking) => {
    status.setState({ tracking });
    events.emit("trackingState", tracking);
  });
  sensor.addListener("onAnchorsMoved", ({ anchors }) => {
    if (!haveMoved(anchors, status.getState().anchors)) return;
    status.setState({ anchors: byId(anchors) });
    events.emit("anchorsMoved");
  });

  async function start(firstStatus, options) {
    latestFrame = null;
    status.setState({ ...OFF, ...firstStatus });
    await sensor.startSession(options);
  }

  async function stopSession() {
    latestFrame = null;
    status.setState(OFF);
    await sensor.stopSession();
  }

  // Tracking can be normal for a moment before the map is loaded, in a frame that is not the capture's.
  // So the place is found only when tracking turns normal after it has been seen to search.
  function watchRelocalising() {
    let hasSearched = false;
    let firstTimeS;
    const stopWatching = [
      events.on("trackingState", ({ state, reason }) => {
        hasSearched ||= reason === "relocalizing";
        if (hasSearched && state === "normal") status.setState({ phase: "live" });
        if (reason === "failed") status.setState({ phase: "lost" });
      }),
      events.on("frame", ({ timeS }) => {
        firstTimeS ??= timeS;
        if (timeS - firstTimeS > RELOCALISING_LIMIT_S) status.setState({ phase: "lost" });
      }),
      status.subscribe(({ phase }) => {
        if (phase !== "relocalising") stopWatching.forEach((stop) => stop());
      }),
    ];
  }

  /** Starts in the frame of a saved world map. The status says how that ends. With no map it is lost at once. */
  async function relocalize(worldMapUri, options) {
    await start({ phase: worldMapUri ? "relocalising" : "lost" }, options);
    if (!worldMapUri) return;
    watchRelocalising();
    await sensor.loadWorldMap(worldMapUri).catch(() => status.setState({ phase: "lost" }));
  }

  async function addAnchor(id, transform) {
    await sensor.addAnchor(id, transform);
    status.setState(({ anchors }) => ({ anchors: { ...anchors, [id]: transform } }));
    events.emit("anchorAdded");
  }

  async function removeAnchor(id) {
    await sensor.removeAnchor(id);
    const { [id]: removed, ...anchors } = status.getState().anchors;
    status.setState({ anchors });
  }

  return {
    status,
    startSession: (options) => start({ phase: "live" }, options),
    startProvisionalSession: (options) => start({ phase: "live", isProvisional: true }, options),
    confirmSession: () => status.setState({ isProvisional: false }),
    stopSession,
    relocalize,
    latestFrame: () => latestFrame,
    addAnchor,
    removeAnchor,
    /** Each anchor's transform by its id, as it lies now. */
    readAnchors: async () => byId(await sensor.getAnchors()),
  };
}
