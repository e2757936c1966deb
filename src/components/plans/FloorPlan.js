import { useMemo, useState } from "react";
import { View } from "react-native";
import { planForScreen, storeyName } from "../../exports/rooms/planDrawings.js";
import { useFormat } from "../../state/hooks.js";
import DrawingView from "../drawings/DrawingView.js";
import Segments from "../Segments.js";

/** The plan, one storey at a time. `onPick` gets the `{ roomId, elementId }` of what is tapped. */
export default function FloorPlan({ plan, showsCeilings, onPick }) {
  const format = useFormat();
  const [chosenIndex, setChosenIndex] = useState(0);
  const storeyIndex = Math.min(chosenIndex, plan.storeys.length - 1);
  const drawing = useMemo(
    () => planForScreen(plan, plan.storeys[storeyIndex], format, { showsCeilings }),
    [plan, storeyIndex, format, showsCeilings],
  );

  return (
    <View className="flex-1 gap-2">
      {plan.storeys.length > 1 && (
        <Segments
          label={format.t("plans.storeys")}
          options={plan.storeys.map((storey, index) => ({ value: index, label: storeyName(plan, storey, format) }))}
          value={storeyIndex}
          onChange={setChosenIndex}
        />
      )}
      <DrawingView drawing={drawing} onTap={({ id }) => id && onPick(id)} className="flex-1 rounded-card" />
    </View>
  );
}
