import { useMemo } from "react";
import CameraStage from "../components/camera/CameraStage.js";
import { useAim } from "../components/camera/hooks.js";
import ItemLegend from "../components/measure/ItemLegend.js";
import LiveDistance from "../components/measure/LiveDistance.js";
import MeasurePanel from "../components/measure/MeasurePanel.js";
import { useMeasuring } from "../components/measure/useMeasuring.js";
import { draftShape, itemShape } from "../exports/measurements/itemShapes.js";
import { useApp, useArStatus, useFormat, useSettings } from "../state/hooks.js";
import { createCameraSpace, onAnchors } from "../state/measure/cameraSpace.js";

export default function MeasureScreen({ navigation, route }) {
  const { captureId } = route.params;
  const app = useApp();
  const format = useFormat();
  const space = useMemo(() => createCameraSpace(app), [app]);
  const measuring = useMeasuring(captureId, space);
  const aim = useAim({ snaps: useSettings((settings) => settings.snapping) });
  const anchors = useArStatus((status) => status.anchors);

  const { items, draft, draftNumber } = measuring;
  const lastPoint = draft && onAnchors(draft, anchors).points.at(-1);
  const shapes = useMemo(() => {
    const finished = items.map((item) => itemShape(item, format, onAnchors(item, anchors).points));
    return draft ? [...finished, draftShape(onAnchors(draft, anchors), draftNumber, format)] : finished;
  }, [items, draft, draftNumber, anchors, format]);

  return (
    <CameraStage
      captureId={captureId}
      session={{ mesh: true }}
      tipsKey="measure.tips"
      legend={<ItemLegend captureId={captureId} space={space} items={items} />}
      shapes={shapes}
      aim={aim}
      aimFrom={lastPoint}
      overlay={lastPoint && <LiveDistance aim={aim} from={lastPoint} />}
      onPick={measuring.place}
      onLost={() => navigation.replace("Results", { captureId, wasLost: true })}
    >
      <MeasurePanel captureId={captureId} space={space} aim={aim} measuring={measuring} />
    </CameraStage>
  );
}
