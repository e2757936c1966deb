import { useMemo } from "react";
import { View } from "react-native";
import { drawingOfSketch } from "../../exports/stakeout/siteDrawing.js";
import { useFormat } from "../../state/hooks.js";
import { shadows } from "../../utils/theme.js";
import DrawingView from "../drawings/DrawingView.js";
import { useIsCramped } from "../forms/useIsCramped.js";
import ToolButton from "../stage/ToolButton.js";

// Line A is level in the drawing.
const FLIP_ICONS = { A: "swap-vertical", B: "swap-horizontal" };

/** The plan of a `sketch` from measuring/stakeout/templates.js, with a button to flip it over each line. */
export default function LayoutPreview({ lines, sketch, firstNumber, standpoint, onFlip }) {
  const format = useFormat();
  const isCramped = useIsCramped();
  // Every render of the form brings a new sketch, and only one that differs should load the drawing again.
  const sketchText = JSON.stringify(sketch);
  const drawing = useMemo(
    () => drawingOfSketch({ lines, sketch: JSON.parse(sketchText), firstNumber, standpoint }, format),
    [lines, sketchText, firstNumber, standpoint, format],
  );

  return (
    <View className="flex-1 flex-row rounded-card bg-white p-1.5" style={shadows.card}>
      <DrawingView drawing={drawing} className="flex-1" />
      {!isCramped && (
        <View className="border-l border-line pl-1">
          {Object.entries(FLIP_ICONS).map(([name, icon]) => (
            <ToolButton
              key={name}
              icon={icon}
              label={format.t("stakeout.form.flip", { name })}
              onPress={() => onFlip(name)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
