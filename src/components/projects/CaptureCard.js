import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";
import { kindNameOf, kindOf, screenOf } from "../../state/captureKinds/index.js";
import { useFormat, useProcessing } from "../../state/hooks.js";
import { colours, shadows } from "../../utils/theme.js";
import AppText from "../AppText.js";
import Icon from "../Icon.js";
import ProgressBar from "../ProgressBar.js";
import PlanThumbnail from "../rooms/PlanThumbnail.js";
import Touchable from "../Touchable.js";
import { CAPTURE_LOOKS } from "./captureLooks.js";
import Thumbnail from "./Thumbnail.js";
import { useCaptureMenu } from "./useCaptureMenu.js";

function summaryOf(record, format) {
  const { status } = record.capture;
  return status === "ready" ? kindOf(record.capture).summary(record, format) : format.t(`captures.statuses.${status}`);
}

function CaptureCard({ record }) {
  const format = useFormat();
  const navigation = useNavigation();
  const openMenu = useCaptureMenu(record);
  const { capture } = record;
  const job = useProcessing(capture.id);
  const summary = summaryOf(record, format);

  return (
    <View className="flex-row rounded-card bg-white" style={shadows.card}>
      <Touchable
        label={capture.name}
        accessibilityHint={summary}
        onPress={() => navigation.navigate(screenOf(record), { captureId: capture.id })}
        className="flex-1 flex-row items-center gap-3 py-3 pl-3"
      >
        {record.rooms.length > 0 ? (
          <PlanThumbnail record={record} />
        ) : (
          <Thumbnail path={capture.thumbnailPath} {...CAPTURE_LOOKS[kindNameOf(capture)]} />
        )}
        <View className="flex-1">
          <AppText variant="strong" numberOfLines={2}>
            {capture.name}
          </AppText>
          <AppText variant="note" className={capture.status === "failed" ? "text-orange-deep" : "text-ink-soft"}>
            {summary}
          </AppText>
          {job ? (
            <ProgressBar label={summary} fraction={job.progress} />
          ) : (
            <AppText variant="tiny" className="font-body text-ink-quiet">
              {format.dateTime(capture.createdAt)}
            </AppText>
          )}
        </View>
      </Touchable>
      <Touchable
        label={format.t("common.moreFor", { name: capture.name })}
        onPress={openMenu}
        className="w-12 items-center justify-center"
      >
        <Icon name="ellipsis-horizontal" colour={colours.ink.soft} />
      </Touchable>
    </View>
  );
}

// The list stays mounted under the camera, where every saved point changes one of its records.
export default memo(CaptureCard);
