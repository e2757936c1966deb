import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { createStore } from "zustand/vanilla";
import { Cancelled, runJob } from "../../utils/jobs.js";

/**
 * One long action at a time, which ends with the screen. `start(action)` calls `action(run)`, where `run(job)` reports
 * to `status` and stops at `cancel`.
 */
export function useWork() {
  const [status] = useState(() => createStore(() => ({ controller: null, percent: 0 })));
  useEffect(() => () => status.getState().controller?.abort(), [status]);

  async function start(action) {
    if (status.getState().controller) throw new Cancelled();
    const controller = new AbortController();
    const onProgress = (fraction) => status.setState({ percent: Math.round(100 * fraction) });
    status.setState({ controller, percent: 0 });
    try {
      await action((job) => runJob(job, { signal: controller.signal, onProgress }));
    } finally {
      status.setState({ controller: null });
    }
  }

  const controller = useStore(status, (state) => state.controller);
  return { status, start, isBusy: controller !== null, cancel: () => controller.abort() };
}
