import { useState } from "react";
import { amountsFor } from "../../measuring/materials/amounts.js";
import { workOut } from "../../measuring/materials/estimates.js";
import { MATERIALS } from "../../measuring/materials/materials.js";
import { SETTING_RULES } from "../../state/settings.js";
import { readName } from "../../utils/typedNames.js";
import { useNumberForm } from "../forms/useNumberForm.js";

const LARGEST_TYPED_SIZE = 100_000;

const INPUT_RULES = {
  wastePct: SETTING_RULES.defaultWastePct,
  coats: { quantity: "count", least: 1, most: 10 },
  coverageM2PerL: { quantity: "coverage", above: 0, most: 50 },
  packM2: { quantity: "area", above: 0, most: 200 },
  pieceM: { quantity: "length", above: 0, most: 500 },
  truckCapacityM3: SETTING_RULES.truckCapacityM3,
  bulkFactor: { quantity: "factor", least: 1, most: 2 },
};

/** The state of the form for an estimate. `estimate` is what it now describes, or null while something is missing. */
export function useEstimateForm(initial, amounts) {
  const { measuredAs, inputs } = MATERIALS[initial.material];
  const initialKeys = initial.sources.map((source) => source.key);
  const [tickedKeys, setTickedKeys] = useState(initialKeys);
  const [isTyped, setTyped] = useState(initialKeys.length === 0);
  const [labelText, setLabelText] = useState(initial.label);

  const choices = [...amountsFor(initial.material, amounts), ...initial.sources.filter((source) => source.isGone)];
  const sources = isTyped ? [] : choices.filter(({ key }) => tickedKeys.includes(key));
  const inputNames = ["wastePct", ...inputs, ...(sources.some((source) => source.needsBulking) ? ["bulkFactor"] : [])];
  const rules = Object.fromEntries(inputNames.map((name) => [name, INPUT_RULES[name]]));
  if (isTyped) rules.base = { quantity: measuredAs, above: 0, most: LARGEST_TYPED_SIZE };
  const numbers = useNumberForm(rules, initial);

  const label = readName(labelText);
  const isComplete = numbers.isValid && !label.isTooLong && (isTyped || sources.length > 0);
  const hasSameSources = sources.length === initialKeys.length && sources.every(({ key }) => initialKeys.includes(key));

  return {
    estimate: isComplete ? workOut({ ...initial, ...numbers.values, label: label.name, sources }) : null,
    isChanged: !hasSameSources || label.name !== initial.label || Object.keys(rules).some(numbers.wasTyped),
    isTyped,
    setTyped,
    sourceList: { amounts: choices, tickedKeys, onChange: setTickedKeys },
    inputNames,
    numberField: numbers.field,
    labelField: { value: labelText, onChangeText: setLabelText },
    isLabelTooLong: label.isTooLong,
  };
}
