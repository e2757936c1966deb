import { useMemo, useState } from "react";
import { View } from "react-native";
import { elevationOf, facesOf } from "../../exports/rooms/elevation.js";
import { keyPlan } from "../../exports/rooms/planDrawings.js";
import { useFormat } from "../../state/hooks.js";
import AppText from "../AppText.js";
import DrawingView from "../drawings/DrawingView.js";
import RoundButton from "../RoundButton.js";
import { useViewSize } from "../useViewSize.js";

const LEAST_HEIGHT_FOR_KEY_PLAN = 360;

/** One wall at a time, over a small plan to choose it from. `onPick` gets the `{ roomId, elementId }` of what is tapped. */
export default function Elevations({ plan, onPick }) {
  const format = useFormat();
  const { t } = format;
  const [{ height }, onLayout] = useViewSize();
  const [position, setPosition] = useState(0);
  const faces = useMemo(() => facesOf(plan.rooms), [plan]);
  const face = faces.at(position % faces.length);
  const elevation = useMemo(() => elevationOf(plan, face, format), [plan, face, format]);
  const key = useMemo(() => keyPlan(plan, face, format), [plan, face, format]);

  function chooseWall({ id }) {
    const ofRoom = faces.filter(({ room }) => room.id === id?.roomId);
    const tapped = ofRoom.find(({ wall }) => wall.id === id.elementId) ?? ofRoom[0];
    if (tapped) setPosition(faces.indexOf(tapped));
  }

  return (
    <View className="flex-1 gap-2" onLayout={onLayout}>
      <DrawingView drawing={elevation} onTap={({ id }) => id && onPick(id)} className="flex-[3] rounded-card" />
      <View className="flex-row items-center gap-2">
        <RoundButton icon="arrow-back" label={t("plans.previousWall")} onPress={() => setPosition(position - 1)} />
        <AppText variant="strong" numberOfLines={2} className="flex-1 text-center leading-5">
          {elevation.title}
          {format.unitSystem === "metric" && <AppText variant="note">{` (${format.unit("joinery")})`}</AppText>}
        </AppText>
        <RoundButton icon="arrow-forward" label={t("plans.nextWall")} onPress={() => setPosition(position + 1)} />
      </View>
      {height >= LEAST_HEIGHT_FOR_KEY_PLAN && (
        <DrawingView drawing={key} onTap={chooseWall} className="flex-[2] rounded-card" />
      )}
    </View>
  );
}
