import { useWindowDimensions, View } from "react-native";
import { itemValue } from "../../exports/measurements/itemShapes.js";
import { useFormat } from "../../state/hooks.js";
import { colours } from "../../utils/theme.js";
import AppText from "../AppText.js";
import Icon from "../Icon.js";
import Touchable from "../Touchable.js";

const MOST_SMALL_READINGS = 3;
// On a lower screen, the small readings would cover too much of the model.
const LEAST_ROOMY_HEIGHT = 740;

function readingsToShow({ tool, readings }) {
  if (tool !== "cutFill") return { large: readings.slice(0, 1), small: readings.slice(1, 1 + MOST_SMALL_READINGS) };
  const named = (...names) => readings.filter(({ name }) => names.includes(name));
  return { large: named("cut", "fill"), small: named("residual") };
}

/** An item's main figures, large. */
export default function ResultCard({ item, onPress }) {
  const format = useFormat();
  const isRoomy = useWindowDimensions().height >= LEAST_ROOMY_HEIGHT;
  const { large, small } = readingsToShow(item);
  const nameOf = ({ name }) => format.t(`measure.readings.${name}`);
  const inWords = (readings) =>
    readings.map((reading) => `${nameOf(reading)} ${format.show(reading.quantity, reading.value)}`).join(" · ");

  return (
    <Touchable
      label={inWords(large)}
      onPress={onPress}
      className="mt-auto max-w-full flex-row items-center gap-1 rounded-2xl bg-ink/85 py-1.5 pl-3 pr-2"
    >
      <View className="shrink">
        <View className="flex-row flex-wrap gap-x-4">
          {large.map((reading) => (
            <View key={reading.name} className="max-w-full">
              <AppText variant="tiny" className="text-white">
                {nameOf(reading)}
              </AppText>
              <AppText variant="title" className="text-2xl text-white">
                {itemValue(item, format, reading)}
              </AppText>
            </View>
          ))}
        </View>
        {isRoomy && small.length > 0 && (
          <AppText variant="tiny" className="font-body text-white">
            {inWords(small)}
          </AppText>
        )}
      </View>
      <Icon name="chevron-forward" size={18} colour={colours.white} />
    </Touchable>
  );
}
