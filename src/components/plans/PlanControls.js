import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useFormat } from "../../state/hooks.js";
import { mergeClasses } from "../../utils/mergeClasses.js";
import ExportButton from "../exporting/ExportButton.js";
import MaterialsButton from "../materials/MaterialsButton.js";
import Segments from "../Segments.js";
import ToolButton from "../stage/ToolButton.js";

/** The controls under a plan, or beside it in landscape. */
export default function PlanControls({
  captureId,
  isLandscape,
  view,
  onView,
  showsCeilings,
  onShowCeilings,
  onAddRoom,
}) {
  const { t } = useFormat();
  const navigation = useNavigation();
  const open = (screenName) => navigation.navigate(screenName, { captureId });
  const compact = isLandscape ? { icon: null } : {};

  return (
    <View className={mergeClasses("justify-end gap-2", isLandscape ? "w-60" : "w-full max-w-page self-center")}>
      <Segments
        label={t("plans.view")}
        options={["plan", "elevations"].map((value) => ({ value, label: t(`plans.${value}`) }))}
        value={view}
        onChange={onView}
      />
      <View className="flex-row flex-wrap">
        <ToolButton
          role="switch"
          aria-checked={showsCeilings}
          icon="layers-outline"
          label={t("plans.planes")}
          isActive={showsCeilings && view === "plan"}
          disabled={view !== "plan"}
          onPress={() => onShowCeilings(!showsCeilings)}
        />
        <ToolButton icon="pencil" label={t("plans.edit")} onPress={() => open("RoomEditor")} />
        <ToolButton icon="add-circle-outline" label={t("plans.addRoom")} onPress={onAddRoom} />
        <ToolButton icon="cube-outline" label={t("photoModel.open")} onPress={() => open("RoomModel")} />
        <ToolButton icon="list" label={t("plans.tables")} onPress={() => open("Results")} />
      </View>
      <View className="flex-row gap-2">
        <MaterialsButton captureId={captureId} className="grow" {...compact} />
        <ExportButton captureId={captureId} className="grow" {...compact} />
      </View>
    </View>
  );
}
