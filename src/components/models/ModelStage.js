import { useMemo, useState } from "react";
import { describeScale } from "../../exports/measurements/itemSections.js";
import { itemsShownWith } from "../../measuring/tools/items.js";
import { useApp, useFormat } from "../../state/hooks.js";
import { createModelSpace } from "../../state/measure/modelSpace.js";
import { takeSnapshot } from "../../state/measure/snapshots.js";
import ExportModal from "../exporting/ExportModal.js";
import ItemLegend from "../measure/ItemLegend.js";
import ItemModal from "../measure/ItemModal.js";
import { useModal } from "../modals/useModal.js";
import Stage from "../stage/Stage.js";
import { useAction } from "../useAction.js";
import ColourScale from "../viewer/ColourScale.js";
import ViewButtons from "../viewer/ViewButtons.js";
import Viewer from "../viewer/Viewer.js";
import { HEIGHT_LOOK } from "./looks.js";
import ModelPanel from "./ModelPanel.js";
import OpeningCard from "./OpeningCard.js";
import ResultCard from "./ResultCard.js";
import { useColouring } from "./useColouring.js";
import { useCovered } from "./useCovered.js";
import { useModelTools } from "./useModelTools.js";
import { useOverlay } from "./useOverlay.js";
import { usePictures } from "./usePictures.js";

const PANEL_HEIGHT = 270;
// Seen a little from the side, a model shows its depth.
const SIDELONG_RADIANS = 0.35;

/** A ModelViewer once its `model` is open. While a changed scan is being opened, that is not current. */
export default function ModelStage({
  captureId,
  model,
  isCurrent,
  looks = [HEIGHT_LOOK],
  heading = model.box.heading,
  shapes,
  legend,
  tipsKey,
  ...panel
}) {
  const app = useApp();
  const format = useFormat();
  const showModal = useModal();
  const [viewer, setViewer] = useState(null);
  const space = useMemo(() => createModelSpace(app, model.scan, () => viewer?.snapshot()), [app, model, viewer]);
  const tools = useModelTools(captureId, model, space);
  const { tool, result, measuring } = tools;

  const [lookKey, setLookKey] = useState(null);
  const look = looks.find(({ labelKey }) => labelKey === lookKey) ?? looks[0];
  const next = looks[(looks.indexOf(look) + 1) % looks.length];
  const nextLook = next !== look && {
    icon: next.icon,
    label: format.t(next.labelKey),
    onPress: () => setLookKey(next.labelKey),
  };

  const { layers, scale, captions } = useColouring(captureId, model, look, tools);
  const overlay = useOverlay({ shapes, captions, scale }, tools);
  const [drawnResult] = itemsShownWith(scale, result ? [result] : []);
  usePictures(captureId, space, { result: drawnResult, scanPath: model.path });

  const [onPick] = useAction((point) => isCurrent && !tools.work.isBusy && tool.onPick?.(point));
  async function exportModel() {
    await takeSnapshot(app, captureId, space);
    showModal(ExportModal, { captureId });
  }

  const scene = (
    <Viewer
      ref={setViewer}
      layers={layers}
      scale={scale}
      {...overlay}
      bounds={model.box}
      heading={heading + SIDELONG_RADIANS}
      covered={useCovered(PANEL_HEIGHT)}
      clipBox={tools.clipBox}
      pickIndex={model.pickIndex}
      onPick={onPick}
    />
  );
  const itemProps = { captureId, space, onShowMap: tools.show };
  const legends = (
    <>
      {legend}
      <ItemLegend items={measuring.items} foldedCount={0} {...itemProps} />
      {result && <ResultCard item={result} onPress={() => showModal(ItemModal, { itemId: result.id, ...itemProps })} />}
    </>
  );

  return (
    <Stage
      scene={scene}
      badge={scale && <ColourScale {...describeScale(scale, format)} />}
      legend={legends}
      corner={<ViewButtons viewerRef={{ current: viewer }} />}
      tipsKey={tipsKey}
    >
      {isCurrent ? <ModelPanel tools={tools} nextLook={nextLook} onExport={exportModel} {...panel} /> : <OpeningCard />}
    </Stage>
  );
}
