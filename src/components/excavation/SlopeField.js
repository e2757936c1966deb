import { useState } from "react";
import { slopeDegOf } from "../../measuring/excavation/measureExcavation.js";
import { useFormat } from "../../state/hooks.js";
import { readTyped } from "../../utils/typedNumbers.js";
import { amount } from "../../utils/units.js";
import NumberField from "../forms/NumberField.js";

/** "1.5 : 1" is 1.5. "1 : 1.5" is left to be refused, since trades differ in which of the two is the vertical. */
const withoutToOne = (text) => text.replace(/:\s*1?\s*$/, "");

/** The slope as horizontal : 1, with its angle under it. It takes a NumberField's props. */
export default function SlopeField({ value, onChangeText, ...props }) {
  const { t, unitSystem } = useFormat();
  const [text, setText] = useState(value);
  const { value: slopeHV, problem } = readTyped(value, props.rule, unitSystem);

  function change(typed) {
    setText(typed);
    onChangeText(withoutToOne(typed));
  }

  function problemText() {
    if (!problem || text.trim() === "") return null;
    return /[:°%]/.test(value) ? t("excavation.slope.notRun") : t(problem.key, problem.values);
  }

  function hintText() {
    if (problem) return t("excavation.slope.hint");
    const angle = amount("angle", slopeDegOf(slopeHV));
    return t(slopeHV === 0 ? "excavation.slope.vertical" : "excavation.slope.angle", { angle });
  }

  return (
    <NumberField
      {...props}
      value={text}
      onChangeText={change}
      unit={text.includes(":") ? "" : ": 1"}
      problem={problemText()}
      hint={hintText()}
    />
  );
}
