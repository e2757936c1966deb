import { useApp, useFormat, useRecord } from "../../state/hooks.js";
import { undoRemoval } from "../../state/viewer/edits.js";
import { currentScanPath, modelOfScan, openModel } from "../../state/viewer/models.js";
import Button from "../Button.js";
import Stage from "../stage/Stage.js";
import { useLoaded } from "../useLoaded.js";
import ModelStage from "./ModelStage.js";
import OpeningCard from "./OpeningCard.js";

/**
 * A whole screen: a capture's scan with all the tools. Only `captureId` is needed.
 *
 *   loadScan(app, record)   gives the scan to measure on, where that is not the capture's raw one.
 *                           It is called again when `scanKey` changes
 *   looks                   the ways to show it, which a button steps through: see looks.js
 *   heading                 the side to open it from, where that is not the one that most of it faces
 *   shapes                  drawn beside the measurements. Keep the list's identity between renders
 *   legend, children        more for the top left corner, and more rows for the panel
 *   toolGroups, extraTools  see ToolGroups.js
 *   toolsOffReason          a text that stands in place of the tools
 *   tipsKey
 */
export default function ModelViewer({ captureId, loadScan, scanKey, tipsKey = "models.viewerTips", ...props }) {
  const app = useApp();
  const { t } = useFormat();
  const record = useRecord(captureId);
  const open = async () => (loadScan ? modelOfScan(await loadScan(app, record)) : openModel(app, record));
  const { value: model, failure, isCurrent } = useLoaded(loadScan ? scanKey : currentScanPath(record), open);

  if (model)
    return <ModelStage captureId={captureId} model={model} isCurrent={isCurrent} tipsKey={tipsKey} {...props} />;
  return (
    <Stage tipsKey={tipsKey}>
      <OpeningCard failure={failure}>
        {record.removals.length > 0 && (
          <Button label={t("models.remove.undo")} onPress={() => undoRemoval(app, captureId)} className="m-4 mt-0" />
        )}
      </OpeningCard>
    </Stage>
  );
}
