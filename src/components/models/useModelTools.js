import { useState } from "react";
import { useFormat } from "../../state/hooks.js";
import { useMeasuring } from "../measure/useMeasuring.js";
import { useAnalysisTools } from "./useAnalysisTools.js";
import { useClipTool } from "./useClipTool.js";
import { useRemoveTool } from "./useRemoveTool.js";
import { useWork } from "./useWork.js";

/**
 * The viewer's tools. `tool` is what the chosen one does now, and may have:
 *
 *   onPick(point), undo()
 *   hint, options, action   its line of help, its own row in the panel, and the props of its main button
 *   smallAction             a button in place of the one that changes the look
 *   layers, shapes          what is drawn in place of the model and of the measurements
 *
 * `result` is its newest item, or the one that the user has since asked for with `show(item)`.
 */
export function useModelTools(captureId, model, space) {
  const { t } = useFormat();
  const work = useWork();
  const measuring = useMeasuring(captureId, space);
  const analyses = useAnalysisTools(captureId, model, work, measuring);
  const edits = { clip: useClipTool(captureId, model), remove: useRemoveTool(captureId, model, work) };
  const [asked, setAsked] = useState(null);

  const { tool: name, items, draft } = measuring;
  const { finish = measuring.finish, ...analysis } = analyses[name] ?? {};
  const placing = {
    onPick: measuring.place,
    undo: measuring.canUndo && measuring.undo,
    action: measuring.canFinish && { icon: "checkmark", label: t("common.done"), onPress: finish },
  };

  async function choose(nextName) {
    if (draft) await finish();
    await measuring.chooseTool(nextName);
  }

  async function show(item) {
    await choose(item.tool);
    setAsked({ id: item.id, newestNumber: items.at(-1).number });
  }

  const results = draft ? [] : items.filter((item) => item.tool === name);
  const isAskedOrNewer = (item) => item.id === asked?.id || item.number > asked?.newestNumber;
  return {
    name,
    tool: { hint: measuring.hint, ...(edits[name] ?? { ...placing, ...analysis }) },
    result: results.findLast(isAskedOrNewer) ?? results.at(-1),
    clipBox: edits.clip.box,
    measuring,
    work,
    choose,
    show,
  };
}
