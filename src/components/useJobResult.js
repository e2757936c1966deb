import { useEffect, useState } from "react";
import { inBackground } from "../state/failures.js";
import { useApp } from "../state/hooks.js";
import { runJob } from "../utils/jobs.js";

/** What the job of a memoised `startJob()` gives. It is null at first, and the last result while a new one is made. */
export function useJobResult(startJob) {
  const app = useApp();
  const [result, setResult] = useState(null);
  useEffect(() => {
    const stopper = new AbortController();
    inBackground(app, runJob(startJob(), { signal: stopper.signal }).then(setResult));
    return () => stopper.abort();
  }, [app, startJob]);
  return result;
}
