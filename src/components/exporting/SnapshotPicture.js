import { View } from "react-native";
import { SvgXml } from "react-native-svg";
import { overlaySvg, PILL, pillsOn, viewOf } from "../../exports/measurements/pictureSvg.js";
import { shapesOnSnapshot } from "../../state/exporting/captureSections.js";
import { useFormat } from "../../state/hooks.js";
import AppText from "../AppText.js";
import StoredPicture from "../StoredPicture.js";

/** A stored picture, `width` wide, with the capture's measurements drawn on it as in the report. */
export default function SnapshotPicture({ record, snapshot, width }) {
  const shapes = shapesOnSnapshot(record, snapshot, useFormat());
  const view = viewOf(snapshot);
  const scale = width / view.width;
  const placeOf = (pill) => ({
    left: scale * (pill.x - view.width / 2),
    top: scale * (pill.y - PILL.height / 2),
    width,
  });

  return (
    <View className="overflow-hidden bg-ink" style={{ width, height: scale * view.height }}>
      <StoredPicture path={snapshot.path} className="absolute inset-0" />
      <View className="absolute inset-0">
        <SvgXml xml={overlaySvg(snapshot, shapes)} width="100%" height="100%" />
      </View>
      {pillsOn(view, shapes).map((pill, index) => (
        <View key={index} className="absolute items-center" style={placeOf(pill)}>
          <View className="rounded-full border-2 bg-white px-1.5" style={{ borderColor: pill.colour }}>
            <AppText
              variant="tiny"
              allowFontScaling={false}
              className="text-ink"
              style={{ fontSize: scale * PILL.fontSize }}
            >
              {pill.text}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}
