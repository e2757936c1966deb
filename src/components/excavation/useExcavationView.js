import { excavationOf } from "../../state/excavation/edits.js";
import { useApp, useRecord } from "../../state/hooks.js";
import { useLoaded } from "../useLoaded.js";

/** A capture's `excavation`, with the `view` that `load(app, excavation)` gives of it, or else its `failure`. */
export function useExcavationView(captureId, load) {
  const app = useApp();
  const excavation = excavationOf(useRecord(captureId));
  const { value, failure } = useLoaded(JSON.stringify(excavation), () => load(app, excavation));
  return { excavation, view: value, failure };
}
