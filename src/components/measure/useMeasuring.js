import { useMemo, useState } from "react";
import { itemsOf, nextItemNumber, readingOfDraft } from "../../measuring/tools/items.js";
import { hasEnoughPoints, MARKER_CATEGORIES } from "../../measuring/tools/tools.js";
import { inBackground } from "../../state/failures.js";
import { useApp, useFormat, useRecord } from "../../state/hooks.js";
import { finishDraft, addToDraft, undoPoint } from "../../state/measure/drafts.js";

function hintFor(tool, draft, { t }) {
  if (!draft) return t(`measure.firstHints.${tool}`);
  const reading = readingOfDraft(draft);
  return reading ? t("measure.soFar", { value: reading }) : t("measure.nextHint", { number: draft.points.length + 1 });
}

/** The state and actions of the measuring tools, in the camera's space or a model's. */
export function useMeasuring(captureId, space) {
  const app = useApp();
  const format = useFormat();
  const { capture, measurements, markers } = useRecord(captureId);
  const { draft } = capture;
  const [chosenTool, setChosenTool] = useState("distance");
  const tool = draft?.tool ?? chosenTool;
  const items = useMemo(() => itemsOf({ measurements, markers }), [measurements, markers]);
  const finish = () => finishDraft(app, captureId, space);

  const [waitingPoints, setWaitingPoints] = useState(0);
  // In a large mesh, finding the floor below a point takes a second or two.
  const isFindingFloor = waitingPoints > 0 && !draft && (tool === "height" || MARKER_CATEGORIES.includes(tool));

  async function place(point) {
    setWaitingPoints((count) => count + 1);
    try {
      await addToDraft(app, captureId, space, { tool, point });
    } finally {
      setWaitingPoints((count) => count - 1);
    }
    app.services.haptics.tap();
  }

  return {
    tool,
    items,
    draft,
    draftNumber: nextItemNumber({ measurements, markers }),
    hint: isFindingFloor ? format.t("measure.findingFloor") : hintFor(tool, draft, format),
    canUndo: Boolean(draft) || items.length > 0,
    canFinish: Boolean(draft) && hasEnoughPoints(draft),
    finish,
    undo: () => undoPoint(app, captureId, space),
    // No button waits for this, so that a point which follows quickly is queued, and not taken for a double tap.
    place: (point) => inBackground(app, place(point)),
    async chooseTool(name) {
      if (draft) await finish();
      setChosenTool(name);
    },
  };
}
