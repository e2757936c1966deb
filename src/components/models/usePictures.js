import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { inBackground } from "../../state/failures.js";
import { useApp, useRecord } from "../../state/hooks.js";
import { takeSnapshot } from "../../state/measure/snapshots.js";

// By then a screen has slid into place, and its view has a context to draw in.
const SETTLING_MS = 500;

/** Takes the pictures that the report would lack: a first one, one of a new `result`, and one of a changed scan. */
export function usePictures(captureId, space, { result, scanPath }) {
  const app = useApp();
  const isFocused = useIsFocused();
  const { snapshots } = useRecord(captureId);
  const [picturedPath, setPicturedPath] = useState(scanPath);
  const isPictured = snapshots.some(({ pointsById }) => !result || result.id in pointsById);
  const isDue = isFocused && (!isPictured || scanPath !== picturedPath);

  const take = useEffectEvent(() => {
    setPicturedPath(scanPath);
    inBackground(app, takeSnapshot(app, captureId, space));
  });
  useEffect(() => {
    if (!isDue) return;
    const timer = setTimeout(() => take(), SETTLING_MS);
    return () => clearTimeout(timer);
  }, [isDue, result?.id]);
}
