import { useNavigation } from "@react-navigation/native";
import { takeGroundAgain } from "../../state/excavation/start.js";
import { useApp, useFormat } from "../../state/hooks.js";
import Button from "../Button.js";
import { useSpaceCheck } from "../projects/useSpaceCheck.js";
import { useAction } from "../useAction.js";

/** Opens the camera on an excavation's site, and takes over the ground that it has seen when the user comes back. */
export default function ScanMoreButton({ captureId, siteId }) {
  const app = useApp();
  const { t } = useFormat();
  const navigation = useNavigation();
  const afterSpaceCheck = useSpaceCheck();
  const [takeGround, isReading] = useAction(() => takeGroundAgain(app, captureId, siteId));

  function scan() {
    const stopWaiting = navigation.addListener("focus", () => {
      stopWaiting();
      takeGround();
    });
    navigation.navigate("StakeoutSetup", { captureId: siteId, scansGround: true });
  }

  return (
    <Button
      icon="scan-outline"
      label={t(isReading ? "excavation.ground.reading" : "excavation.ground.scanMore")}
      tone="tinted"
      disabled={isReading}
      onPress={() => afterSpaceCheck(scan)}
    />
  );
}
