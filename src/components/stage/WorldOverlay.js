import { memo } from "react";
import { View } from "react-native";
import { useDerivedValue } from "react-native-reanimated";
import Svg from "react-native-svg";
import { dotsPath, linesPath } from "../../geometry/projection.js";
import OverlayLayer from "./OverlayLayer.js";
import { layersOf } from "./overlayLayers.js";
import ValuePill from "./ValuePill.js";

function ProjectedLayer({ view, lines, dots, ...look }) {
  const linePath = useDerivedValue(() => (view.get() ? linesPath(view.get(), lines) : ""));
  const dotPath = useDerivedValue(() => (view.get() ? dotsPath(view.get(), dots) : ""));
  return <OverlayLayer linePath={linePath} dotPath={dotPath} {...look} />;
}

/**
 * Draws `shapes` (see exports/measurements/itemShapes.js) over the camera or a model. `view` is a shared value of
 * `{ viewProjection, width, height }`, or of null, and the overlay follows it with no React render.
 */
function WorldOverlay({ view, shapes }) {
  const pills = shapes.flatMap(({ colour, labels = [] }) => labels.map((label) => ({ ...label, colour })));
  return (
    <View pointerEvents="none" className="absolute inset-0">
      <Svg width="100%" height="100%">
        {layersOf(shapes).map(({ look, ...layer }) => (
          <ProjectedLayer key={look} view={view} {...layer} />
        ))}
      </Svg>
      {pills.map((pill, index) => (
        <ValuePill key={index} view={view} {...pill} />
      ))}
    </View>
  );
}

export default memo(WorldOverlay);
