import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { inBackground } from "../../state/failures.js";
import { useApp } from "../../state/hooks.js";
import { createScanRun } from "../../state/scanning/scanRun.js";

/**
 * Scans while the component is mounted, and saves what it has when it goes. Mount it inside a CameraStage.
 * Gives the run's `{ count, limit, stoppedBy }` and `finish`: see state/scanning/scanRun.js. `onBlock` must not change.
 */
export function useScanRun(captureId, { mode, role, onBlock }) {
  const app = useApp();
  const run = useMemo(
    () => createScanRun(app, captureId, { mode, role, onBlock }),
    [app, captureId, mode, role, onBlock],
  );

  useEffect(() => {
    run.start();
    // As a camera step, so that the scan is saved before the capture is put to rest.
    return () => inBackground(app, app.enqueueCameraStep(run.stop));
  }, [app, run]);

  return { ...useStore(run.status), finish: run.finish };
}
