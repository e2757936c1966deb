import { View } from "react-native";
import { spanName } from "../../exports/stakeout/names.js";
import { differenceFromDesign } from "../../exports/stakeout/stakeoutSections.js";
import { isOnTarget } from "../../measuring/stakeout/guidance.js";
import { useFormat } from "../../state/hooks.js";
import { colours, tintOf } from "../../utils/theme.js";
import AppText from "../AppText.js";
import Icon from "../Icon.js";
import Touchable from "../Touchable.js";

function signed(differenceM, format) {
  const size = format.show("joinery", Math.abs(differenceM));
  if (size === format.show("joinery", 0)) return size;
  return `${differenceM < 0 ? "−" : "+"}${size}`;
}

function Reading({ span, lengthM }) {
  const format = useFormat();
  const differenceM = differenceFromDesign(span, lengthM);
  return (
    <>
      <AppText variant="strong">{format.show("length", lengthM)}</AppText>
      {differenceM !== null && (
        <AppText variant="label" className={isOnTarget(Math.abs(differenceM)) ? "text-green-deep" : "text-orange-deep"}>
          {signed(differenceM, format)}
        </AppText>
      )}
    </>
  );
}

/** One span as designed, as marked and as taped. The last is a button. */
export default function SpanRow({ span, onTape }) {
  const format = useFormat();
  const name = spanName(span, format);
  return (
    <View className="flex-row items-center gap-2 border-t border-line py-2">
      <View accessible className="flex-[4]">
        <AppText variant="note">{name}</AppText>
        <AppText variant="strong">{format.show("length", span.designedM)}</AppText>
      </View>
      <View accessible className="flex-[3] items-center">
        <Reading span={span} lengthM={span.markedM} />
      </View>
      <Touchable
        label={format.t("stakeout.comparison.tape", { name })}
        aria-valuetext={format.show("length", span.tapedM)}
        onPress={onTape}
        className="min-h-[48px] flex-[3] items-center justify-center rounded-control"
        style={{ backgroundColor: tintOf(colours.blue.DEFAULT) }}
      >
        {span.tapedM === null ? (
          <Icon name="add" colour={colours.blue.deep} />
        ) : (
          <Reading span={span} lengthM={span.tapedM} />
        )}
      </Touchable>
    </View>
  );
}
