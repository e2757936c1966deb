import { useEffect, useEffectEvent, useId, useMemo, useState } from "react";
import { useStore } from "zustand";
import { shallow } from "zustand/shallow";
import { createAim } from "../../state/aim.js";
import { holdCamera } from "../../state/camera.js";
import { useApp, useArStatus } from "../../state/hooks.js";

const SAMPLE_EVERY_S = 0.09;

/** Keeps the capture's AR session running, and the screen awake, while the component is mounted. */
export function useHeldCamera(captureId, { mesh }) {
  const app = useApp();
  const tag = useId();
  useEffect(() => holdCamera(app, captureId, { mesh }), [app, captureId, mesh]);
  useEffect(() => {
    app.services.keepAwake.start(tag);
    return () => {
      app.services.keepAwake.stop(tag);
    };
  }, [app, tag]);
}

/** The phase of this capture's session: "off", "relocalising", "live" or "lost". */
export function useCameraPhase(captureId) {
  const hasCamera = useStore(useApp().camera, (camera) => camera.captureId === captureId);
  return useArStatus((status) => (hasCamera ? status.phase : "off"));
}

/** See state/aim.js. */
export function useAim({ snaps }) {
  const app = useApp();
  const aim = useMemo(() => createAim(app, { snaps }), [app, snaps]);
  useEffect(() => aim.start(), [aim]);
  return aim;
}

/**
 * For a live figure: `read(frame)` about ten times a second, with a render only when its text or flat object changes.
 * Use it in a small component of its own.
 */
export function useFrameSample(read) {
  const { ar } = useApp();
  const [sample, setSample] = useState(null);
  const takeSample = useEffectEvent((frame) => {
    const next = read(frame);
    if (!shallow(next, sample)) setSample(next);
  });

  useEffect(() => {
    let lastTimeS = -Infinity;
    return ar.on("frame", (frame) => {
      if (frame.timeS - lastTimeS < SAMPLE_EVERY_S) return;
      lastTimeS = frame.timeS;
      takeSample(frame);
    });
  }, [ar]);
  return sample;
}
