import { useFormat } from "../../state/hooks.js";
import { readTyped } from "../../utils/typedNumbers.js";
import { isLength } from "../../utils/units.js";
import TextField from "./TextField.js";

/** A field for a number with a `rule` (see utils/typedNumbers.js). An empty field is asked for, not scolded. */
export default function NumberField({ rule, value, hint, ...props }) {
  const { t, unit, unitSystem } = useFormat();
  const { problem } = readTyped(value, rule, unitSystem);
  const message = problem && t(problem.key, problem.values);
  const isEmpty = value.trim() === "";
  const carriesUnit = /['"]/.test(value);
  // The decimal pad has no ' " / or minus.
  const needsSigns = (unitSystem === "imperial" && isLength(rule.quantity)) || rule.least < 0;

  return (
    <TextField
      value={value}
      unit={carriesUnit ? null : unit(rule.quantity)}
      problem={isEmpty ? null : message}
      hint={hint ?? message}
      keyboardType={needsSigns ? "numbers-and-punctuation" : "decimal-pad"}
      // The decimal pad has no return key. The button that stands in for it says "Done" unless it is told otherwise.
      inputAccessoryViewButtonLabel={t("common.done")}
      autoCapitalize="none"
      autoCorrect={false}
      selectTextOnFocus
      {...props}
    />
  );
}
