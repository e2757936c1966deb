import { useCallback, useState } from "react";
import { ActivityIndicator, useWindowDimensions, View } from "react-native";
import Button from "../components/Button.js";
import Message from "../components/Message.js";
import Page from "../components/Page.js";
import Elevations from "../components/plans/Elevations.js";
import FloorPlan from "../components/plans/FloorPlan.js";
import PlanControls from "../components/plans/PlanControls.js";
import { useSpaceCheck } from "../components/projects/useSpaceCheck.js";
import TipsButton from "../components/TipsButton.js";
import UnitToggle from "../components/UnitToggle.js";
import { useJobResult } from "../components/useJobResult.js";
import { facesOf } from "../exports/rooms/elevation.js";
import { planOf } from "../measuring/plans/plan.js";
import { useFormat, useRecord } from "../state/hooks.js";
import { mergeClasses } from "../utils/mergeClasses.js";

export default function PlanScreen({ navigation, route }) {
  const { captureId } = route.params;
  const { t } = useFormat();
  const afterSpaceCheck = useSpaceCheck();
  const { width, height } = useWindowDimensions();
  const { capture, rooms, roomElements, markers } = useRecord(captureId);
  const plan = useJobResult(
    useCallback(() => planOf({ rooms, roomElements, markers }), [rooms, roomElements, markers]),
  );
  const [view, setView] = useState("plan");
  const [showsCeilings, setShowsCeilings] = useState(true);

  const addRoom = () => afterSpaceCheck(() => navigation.navigate("Room", { captureId }));
  const edit = (target) => navigation.navigate("RoomEditor", { captureId, ...target });

  if (rooms.length === 0) {
    const footer = <Button icon="add" label={t("plans.addRoom")} onPress={addRoom} className="flex-1" />;
    return (
      <Page title={capture.name} footer={footer}>
        <Message icon="room" {...t("plans.empty")} />
      </Page>
    );
  }

  const isLandscape = width > height;
  // A room whose sides are all open has no elevations.
  const Drawings = view === "elevations" && facesOf(plan?.rooms ?? []).length > 0 ? Elevations : FloorPlan;
  const tools = (
    <>
      <UnitToggle />
      <TipsButton tipsKey="plans.tips" />
    </>
  );

  return (
    <Page title={capture.name} tools={tools} scrolls={false}>
      <View className={mergeClasses("flex-1 gap-2 px-3 pb-2", isLandscape && "flex-row")}>
        {!plan?.rooms.length && <ActivityIndicator className="flex-1" />}
        {plan?.rooms.length > 0 && <Drawings plan={plan} showsCeilings={showsCeilings} onPick={edit} />}
        <PlanControls
          captureId={captureId}
          isLandscape={isLandscape}
          view={view}
          onView={setView}
          showsCeilings={showsCeilings}
          onShowCeilings={setShowsCeilings}
          onAddRoom={addRoom}
        />
      </View>
    </Page>
  );
}
