import { useRef, useState } from "react";
import { reportFailure } from "../state/failures.js";
import { useApp } from "../state/hooks.js";

/** Gives `[run, isBusy]`. `run` shows what `action` fails with, and does nothing while an earlier call is going on. */
export function useAction(action) {
  const app = useApp();
  const [isBusy, setBusy] = useState(false);
  // A second tap can come before the next render.
  const isRunning = useRef(false);

  async function run(...args) {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      const result = action(...args);
      if (result?.then) {
        setBusy(true);
        await result;
      }
    } catch (error) {
      reportFailure(app, error);
    } finally {
      isRunning.current = false;
      setBusy(false);
    }
  }
  return [run, isBusy];
}
