import { useRef } from "react";
import { View } from "react-native";
import { colourOfNumber } from "../../utils/theme.js";
import AppText from "../AppText.js";
import ViewButtons from "../viewer/ViewButtons.js";
import Viewer from "../viewer/Viewer.js";
import { HEIGHT_LOOK } from "./looks.js";

/** One of the two scans of a cut/fill, with the numbered `points` that have been picked in it. */
export default function CommonPointsView({ title, model, points, onPick }) {
  const viewerRef = useRef(null);
  const shapes = points.map((point, index) => ({
    colour: colourOfNumber(index + 1),
    dots: [point],
    labels: [{ point, text: String(index + 1) }],
  }));

  return (
    <View className="flex-1 overflow-hidden rounded-card border border-white/25">
      <Viewer
        ref={viewerRef}
        layers={HEIGHT_LOOK.layersOf(model)}
        bounds={model.box}
        heading={model.box.heading}
        shapes={shapes}
        pickIndex={model.pickIndex}
        onPick={onPick}
      />
      <View pointerEvents="box-none" className="absolute inset-x-2 top-2 flex-row items-start justify-between gap-2">
        <View pointerEvents="none" className="shrink rounded-lg bg-ink/85 px-2 py-1">
          <AppText variant="label" numberOfLines={1} className="text-white">
            {title}
          </AppText>
        </View>
        <ViewButtons viewerRef={viewerRef} withZoom={false} />
      </View>
    </View>
  );
}
