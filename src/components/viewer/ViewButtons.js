import { View } from "react-native";
import { useFormat } from "../../state/hooks.js";
import RoundButton from "../RoundButton.js";

const ZOOM_STEP = 1.6;

/** The top and reset views of the Viewer that has `viewerRef`, and zooming for one hand. */
export default function ViewButtons({ viewerRef, withZoom = true }) {
  const { t } = useFormat();
  return (
    <View pointerEvents="box-none" className="gap-2">
      <RoundButton icon="map-outline" label={t("viewer.top")} onPress={() => viewerRef.current.showTop()} />
      <RoundButton icon="scan-outline" label={t("viewer.reset")} onPress={() => viewerRef.current.reset()} />
      {withZoom && (
        <>
          <RoundButton icon="add" label={t("viewer.zoomIn")} onPress={() => viewerRef.current.zoom(ZOOM_STEP)} />
          <RoundButton
            icon="remove"
            label={t("viewer.zoomOut")}
            onPress={() => viewerRef.current.zoom(1 / ZOOM_STEP)}
          />
        </>
      )}
    </View>
  );
}
