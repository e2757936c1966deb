import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { inBackground } from "../../state/failures.js";
import { useApp } from "../../state/hooks.js";
import { createScanRun } from "../../state/scanning/scanRun.js";

/**
 * Scans while the component is mounted, and saves what it has when it goes. Mount it inside a CameraStage.
 * Gives the run's `{ count, limit, stoppedBy, finish, abandon, peek }`: see state/scanning/scanRun.js.
 * The options are read once, when the scan starts.
 */
export function useScanRun(captureId, options) {
  const app = useApp();
  const [run] = useState(() => createScanRun(app, captureId, options));

  useEffect(() => {
    run.start();
    // As a camera step, so that the scan is saved before the capture is put to rest.
    return () => inBackground(app, app.enqueueCameraStep(run.leave));
  }, [app, run]);

  return { ...useStore(run.status), finish: run.finish, abandon: run.abandon, peek: run.peek };
}
