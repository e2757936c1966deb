import { useNavigation } from "@react-navigation/native";
import { useRef } from "react";
import { canMeasure } from "../../ar/session.js";
import { positionOf } from "../../geometry/transform.js";
import { subtract } from "../../geometry/vector3.js";
import { FURNITURE_RADIUS_M } from "../../measuring/furniture/measureFurniture.js";
import { EMPTY_RING, ringAfter } from "../../measuring/furniture/ring.js";
import { useApp, useFormat } from "../../state/hooks.js";
import { startProcessing } from "../../state/processing.js";
import { useFrameSample } from "../camera/hooks.js";
import WalkRings, { inTurnSteps } from "../camera/WalkRings.js";
import ScanPanel from "../scanning/ScanPanel.js";
import { useScanRun } from "../scanning/useScanRun.js";
import SideButton from "../stage/SideButton.js";

function useWalk(picked) {
  const { ar } = useApp();
  const ring = useRef(EMPTY_RING);
  const walk = useFrameSample(({ camera }) => {
    if (canMeasure(ar.status.getState())) ring.current = ringAfter(ring.current, picked, camera);
    const [x, , z] = subtract(positionOf(camera), picked);
    return { ring: ring.current, standRadians: inTurnSteps(Math.atan2(z, x)) };
  });
  return walk ?? { ring: EMPTY_RING, standRadians: 0 };
}

/** Gathers the points round a `picked` piece of furniture, and shows from which sides it has been seen. */
export default function WalkRoundPanel({ captureId, picked, onPickAgain }) {
  const app = useApp();
  const { t } = useFormat();
  const navigation = useNavigation();
  const run = useScanRun(captureId, { mode: "points", centre: picked, radiusM: FURNITURE_RADIUS_M });
  const walk = useWalk(picked);
  const fraction = walk.ring.filter(Boolean).length / walk.ring.length;

  async function process() {
    await startProcessing(app, captureId);
    navigation.replace("Processing", { captureId });
  }

  return (
    <>
      <WalkRings rings={[walk.ring]} standRadians={walk.standRadians} icon="bed-outline" className="self-end" />
      <ScanPanel
        run={run}
        hint={t(fraction === 1 ? "furniture.allSidesSeen" : "furniture.walkHint")}
        progress={{ label: t("furniture.sidesSeen"), fraction }}
        before={
          <SideButton
            icon="arrow-undo"
            label={t("furniture.pickAgain")}
            onPress={() => run.abandon().then(onPickAgain)}
          />
        }
        onFinished={process}
      />
    </>
  );
}
