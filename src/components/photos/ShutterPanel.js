import { View } from "react-native";
import { useFormat } from "../../state/hooks.js";
import Button from "../Button.js";
import ToolPanel from "../stage/ToolPanel.js";
import FrameStrip from "./FrameStrip.js";
import Shutter from "./Shutter.js";

/** The panel for taking photos: a hint, the frames so far, the shutter, and the button that builds the model. */
export default function ShutterPanel({ hint, frames, isAimed, canBuild, buildLabel, onShoot, onBuild }) {
  const { t } = useFormat();
  const actions = (
    <>
      <View className="flex-1" />
      <Shutter isAimed={isAimed} onPress={onShoot} />
      <View className="flex-1 justify-center">
        <Button label={buildLabel ?? t("photos.build")} tone="tinted" disabled={!canBuild} onPress={onBuild} />
      </View>
    </>
  );
  return (
    <ToolPanel hint={hint} actions={actions}>
      {frames.length > 0 && <FrameStrip frames={frames} />}
    </ToolPanel>
  );
}
