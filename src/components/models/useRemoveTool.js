import { useState } from "react";
import { selectObject } from "../../measuring/terrain/removeObject.js";
import { useApp, useFormat, useRecord } from "../../state/hooks.js";
import { removeObject, undoRemoval } from "../../state/viewer/edits.js";

// The selection's vertices have the value 1, which is a strong red here.
const SELECTED_IN_RED = { ramp: "blueToRed", from: 0, to: 1.15 };

/** Remove object as a tool (see useModelTools.js): a tap shows what will go, and the action removes it. */
export function useRemoveTool(captureId, model, work) {
  const app = useApp();
  const { t } = useFormat();
  const { removals } = useRecord(captureId);
  const [selection, setSelection] = useState(null);

  const onPick = (point) => work.start(async (run) => setSelection(await run(selectObject(model.scan, point))));
  if (!selection) return { onPick, undo: removals.length > 0 && (() => undoRemoval(app, captureId)) };

  async function remove() {
    await work.start((run) => removeObject(app, captureId, model, selection, run));
    setSelection(null);
  }

  return {
    onPick,
    hint: t("models.remove.preview"),
    layers: [{ scan: model.scan, values: selection.highlight, ...SELECTED_IN_RED }],
    shapes: [],
    action: { label: t("models.remove.confirm"), tone: "danger", onPress: remove },
    undo: () => setSelection(null),
  };
}
