import { useMemo, useState } from "react";
import { describeScale } from "../../exports/measurements/itemSections.js";
import { useApp, useFormat } from "../../state/hooks.js";
import { createModelSpace } from "../../state/measure/modelSpace.js";
import { takeSnapshot } from "../../state/measure/snapshots.js";
import Button from "../Button.js";
import ExportModal from "../exporting/ExportModal.js";
import Glass from "../Glass.js";
import { useModal } from "../modals/useModal.js";
import { useCovered } from "../models/useCovered.js";
import { usePictures } from "../models/usePictures.js";
import Stage from "../stage/Stage.js";
import ColourScale from "../viewer/ColourScale.js";
import ViewButtons from "../viewer/ViewButtons.js";
import Viewer from "../viewer/Viewer.js";
import { asDugScene } from "./asDugScene.js";
import MainFigures from "./MainFigures.js";

const PANEL_HEIGHT = 215;

/** The finished dig in 3D. `dug` is what `asDug` gives. The report gets the view from which it is exported. */
export default function AsDugStage({ excavation, dug }) {
  const app = useApp();
  const format = useFormat();
  const showModal = useModal();
  const { captureId } = excavation;
  const covered = useCovered(PANEL_HEIGHT);
  const [viewer, setViewer] = useState(null);
  const scene = useMemo(() => asDugScene(excavation, dug), [excavation, dug]);
  const space = useMemo(() => createModelSpace(app, dug.mesh, () => viewer?.snapshot()), [app, dug, viewer]);
  usePictures(captureId, space, {});

  async function exportView() {
    await takeSnapshot(app, captureId, space);
    showModal(ExportModal, { captureId });
  }

  return (
    <Stage
      scene={<Viewer ref={setViewer} covered={covered} {...scene} />}
      badge={<ColourScale {...describeScale(scene.scale, format)} />}
      corner={<ViewButtons viewerRef={{ current: viewer }} />}
      tipsKey="excavation.asDug.tips"
    >
      <Glass className="gap-1.5 p-3">
        <MainFigures excavation={excavation} />
        <Button icon="share-outline" label={format.t("exporting.export")} onPress={exportView} />
      </Glass>
    </Stage>
  );
}
