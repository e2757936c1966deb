import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import CommonPointsPanel from "../components/models/CommonPointsPanel.js";
import CommonPointsView from "../components/models/CommonPointsView.js";
import OpeningCard from "../components/models/OpeningCard.js";
import { useCovered } from "../components/models/useCovered.js";
import Stage from "../components/stage/Stage.js";
import { useLoaded } from "../components/useLoaded.js";
import { inBackground } from "../state/failures.js";
import { useApp, useFormat, useRecord } from "../state/hooks.js";
import { inOrderOfTime, pickCommonPoint, pickedPoints, SIDES } from "../state/viewer/cutFill.js";
import { openModel } from "../state/viewer/models.js";

const PANEL_HEIGHT = 120;

/** Two scans of one place, one over the other, for picking the points that they have in common. */
export default function CutFillScreen({ route }) {
  const pair = route.params;
  const app = useApp();
  const { t } = useFormat();
  const record = useRecord(pair.captureId);
  const records = inOrderOfTime(record, useRecord(pair.otherId));
  const picked = pickedPoints(record, pair.otherId);
  const { value: models, failure } = useLoaded(pair.otherId, async () => ({
    earlier: await openModel(app, records.earlier),
    later: await openModel(app, records.later),
  }));
  const clearOfControls = { ...useCovered(PANEL_HEIGHT), left: useSafeAreaInsets().left };

  const scene = (
    <View className="absolute gap-2 px-3" style={clearOfControls}>
      {models &&
        SIDES.map((side) => (
          <CommonPointsView
            key={side}
            title={t(`models.cutFill.${side}`, { name: records[side].capture.name })}
            model={models[side]}
            points={picked[side]}
            onPick={(point) => inBackground(app, pickCommonPoint(app, pair, side, point))}
          />
        ))}
    </View>
  );

  return (
    <Stage scene={scene} tipsKey="models.cutFill.tips">
      {models ? <CommonPointsPanel pair={pair} models={models} picked={picked} /> : <OpeningCard failure={failure} />}
    </Stage>
  );
}
