import { useEffect, useRef } from "react";
import { TextInput, View } from "react-native";
import { mergeClasses } from "../../utils/mergeClasses.js";
import { colours } from "../../utils/theme.js";
import AppText from "../AppText.js";

/** A labelled field. Under it stands its `problem`, or else its `hint`. */
export default function TextField({ label, unit, problem, hint, isLarge, autoFocus, className, ...inputProps }) {
  const remark = problem ?? hint;
  const input = useRef(null);
  // TextInput's own `autoFocus` ignores `selectTextOnFocus` on iOS, so typing would add to the old value.
  useEffect(() => {
    if (autoFocus) input.current.focus();
  }, [autoFocus]);

  return (
    <View className={mergeClasses("gap-1", className)}>
      <AppText variant="label">{label}</AppText>
      <View
        className={mergeClasses(
          "flex-row items-center rounded-control border bg-white",
          problem ? "border-red" : "border-ink-faint",
        )}
      >
        <TextInput
          ref={input}
          aria-label={label}
          accessibilityHint={remark}
          returnKeyType="done"
          maxFontSizeMultiplier={1.4}
          placeholderTextColor={colours.ink.quiet}
          className={mergeClasses(
            "min-h-[48px] min-w-0 flex-1 rounded-control px-3 text-ink",
            isLarge ? "min-h-[56px] font-heavy text-[26px]" : "font-body text-[18px]",
          )}
          {...inputProps}
        />
        {Boolean(unit) && <AppText className="pl-1 pr-3 text-ink-quiet">{unit}</AppText>}
      </View>
      {Boolean(remark) && (
        <AppText variant="note" className={problem && "text-red-deep"}>
          {remark}
        </AppText>
      )}
    </View>
  );
}
