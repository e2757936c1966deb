import { useState } from "react";
import { View } from "react-native";
import { edgeLineOfBox } from "../../geometry/box.js";
import { inBackground } from "../../state/failures.js";
import { useApp, useFormat, useRecord } from "../../state/hooks.js";
import { saveClipBox } from "../../state/viewer/edits.js";
import { colours } from "../../utils/theme.js";
import Segments from "../Segments.js";
import RangeSlider from "./RangeSlider.js";

const AXES = { height: 1, width: 0, depth: 2 };

/** Where a box starts and ends along an axis, as shares of the `whole` one. */
function rangeOf(box, whole, axis) {
  return [box.min, box.max].map((corner) => (corner[axis] - whole.min[axis]) / (whole.max[axis] - whole.min[axis]));
}

function withRange(box, whole, axis, range) {
  const placeOf = (share) => whole.min[axis] + share * (whole.max[axis] - whole.min[axis]);
  const [min, max] = [box.min, box.max].map((corner, end) =>
    corner.map((value, index) => (index === axis ? placeOf(range[end]) : value)),
  );
  return { ...box, min, max, whole };
}

/** The clip box as a tool (see useModelTools.js), with the `box` that holds whichever tool is chosen. */
export function useClipTool(captureId, model) {
  const app = useApp();
  const { t } = useFormat();
  const saved = useRecord(captureId).clipBoxes[0]?.box;
  // A saved box keeps the one that it was cut from, since the model's own changes when an object is removed.
  const whole = saved?.whole ?? model.box;
  const [axisName, setAxisName] = useState("height");
  const [dragged, setDragged] = useState(null);
  const axis = AXES[axisName];
  const box = dragged ?? saved;
  const boxWith = (range) => withRange(saved ?? whole, whole, axis, range);

  function settle(range) {
    inBackground(
      app,
      saveClipBox(app, captureId, boxWith(range)).finally(() => setDragged(null)),
    );
  }

  const options = (
    <View className="flex-row gap-1">
      <Segments
        label={t("measure.tools.clip")}
        options={Object.keys(AXES).map((value) => ({ value, ...t(`models.clip.axes.${value}`) }))}
        value={axisName}
        onChange={setAxisName}
        sharesRow
      />
      <RangeSlider
        labels={t(`models.clip.sides.${axisName}`)}
        range={rangeOf(saved ?? whole, whole, axis)}
        shown={rangeOf(box ?? whole, whole, axis)}
        onChange={(range) => setDragged(boxWith(range))}
        onSettle={settle}
      />
    </View>
  );

  return {
    box,
    options,
    shapes: [{ colour: colours.blue.DEFAULT, line: edgeLineOfBox(box ?? whole) }],
    undo: saved && (() => saveClipBox(app, captureId, null)),
  };
}
