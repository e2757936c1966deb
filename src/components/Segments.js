import { View } from "react-native";
import { mergeClasses } from "../utils/mergeClasses.js";
import AppText from "./AppText.js";
import Touchable from "./Touchable.js";

/**
 * A choice between a few `options`, each `{ value, label, spokenLabel }`. One that `sharesRow` with other controls has
 * options that do not grow, since on a phone those would stretch it over the whole row.
 */
export default function Segments({ label, options, value, onChange, sharesRow, className }) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={mergeClasses("flex-row rounded-control bg-ink/10", className)}
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            label={option.spokenLabel ?? option.label}
            onPress={() => onChange(option.value)}
            className={mergeClasses("shrink p-[3px]", !sharesRow && "grow")}
          >
            <View className={mergeClasses("grow justify-center rounded-xl px-2", isChosen && "bg-white")}>
              <AppText variant="label" className={mergeClasses("text-center", isChosen && "text-blue-deep")}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
