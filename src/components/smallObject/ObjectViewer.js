import { useMemo } from "react";
import { formatIn } from "../../exports/quantities.js";
import { noScaleText } from "../../exports/smallObject/objectSections.js";
import { smallObject } from "../../state/captureKinds/smallObject.js";
import { FormatContext, useFormat } from "../../state/hooks.js";
import { loadObject } from "../../state/smallObject/objectFiles.js";
import { HEIGHT_LOOK } from "../models/looks.js";
import ModelViewer from "../models/ModelViewer.js";
import ObjectRows from "./ObjectRows.js";

// The analyses work in cells of centimetres, and the markers are for rooms.
const TOOL_GROUPS = ["measure", "edit"];

const photoLookOf = (picturePath) => ({
  labelKey: "photoModel.look",
  icon: "image-outline",
  layersOf: ({ scan }) => [{ scan, picturePath }],
});

/** The model, in millimetres. One with no true scale shows no figure at all, not even heights. */
export default function ObjectViewer({ record }) {
  const usualFormat = useFormat();
  const format = useMemo(() => formatIn(smallObject.quantities, usualFormat), [usualFormat]);
  const [model] = record.objectModels;
  const { id, scaleFault, texturePath } = model;
  const looks = useMemo(
    () => [photoLookOf(texturePath), ...(scaleFault ? [] : [HEIGHT_LOOK])],
    [texturePath, scaleFault],
  );

  return (
    <FormatContext value={format}>
      <ModelViewer
        // A rebuilt model's picture does not fit the earlier mesh, so the viewer starts afresh.
        key={id}
        captureId={record.capture.id}
        loadScan={loadObject}
        looks={looks}
        toolGroups={TOOL_GROUPS}
        toolsOffReason={scaleFault && noScaleText(model, format)}
        tipsKey="smallObject.viewerTips"
      >
        <ObjectRows record={record} />
      </ModelViewer>
    </FormatContext>
  );
}
