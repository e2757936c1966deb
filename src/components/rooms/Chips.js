import { ScrollView } from "react-native";
import { mergeClasses } from "../../utils/mergeClasses.js";
import AppText from "../AppText.js";
import Touchable from "../Touchable.js";

/** A scrolling row of `chips`, each `{ label, isChosen, onPress }`. */
export default function Chips({ chips }) {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="grow-0" contentContainerClassName="gap-2">
      {chips.map(({ label, isChosen, onPress }, index) => (
        <Touchable
          key={index}
          label={label}
          aria-selected={isChosen}
          onPress={onPress}
          className={mergeClasses(
            "max-w-[240px] justify-center rounded-full px-4",
            isChosen ? "bg-blue-deep" : "bg-white",
          )}
        >
          <AppText variant="label" numberOfLines={1} className={isChosen ? "text-white" : "text-ink"}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
}
