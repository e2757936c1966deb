import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { useApp } from "../../state/hooks.js";
import WorldOverlay from "../stage/WorldOverlay.js";
import { useViewSize } from "../useViewSize.js";
import PickSurface from "./PickSurface.js";
import Reticle from "./Reticle.js";

/** The camera's picture and, once the session is live, all that is drawn and picked on it. */
export default function CameraScene({ isLive, showMesh = false, shapes, aim, aimFrom, onPick, onLoupe, overlay }) {
  const { ar, services } = useApp();
  const { CameraView } = services.sensor;
  const [size, onLayout] = useViewSize();
  const view = useSharedValue(null);
  useEffect(() => ar.on("frame", ({ viewProjection }) => view.set({ viewProjection, ...size })), [ar, view, size]);

  return (
    <View className="flex-1" onLayout={onLayout}>
      <CameraView showMesh={showMesh} style={StyleSheet.absoluteFill} />
      {isLive && (
        <>
          {aim && <Reticle view={view} aim={aim} from={aimFrom} />}
          {shapes && <WorldOverlay view={view} shapes={shapes} />}
          <View pointerEvents="none" className="absolute inset-0">
            {overlay}
          </View>
          {onPick && <PickSurface aim={aim} size={size} onPick={onPick} onLoupe={onLoupe} />}
        </>
      )}
    </View>
  );
}
