import { useState } from "react";
import { useFormat } from "../../state/hooks.js";
import { readTyped } from "../../utils/typedNumbers.js";

/**
 * The state of some NumberFields, from their rules by name. Gives `values` in stored units, `isValid`, `wasTyped(name)`
 * and `field(name)`, a NumberField's props. An untouched field keeps its initial value exactly, however it is shown.
 */
export function useNumberForm(rules, initialValues = {}) {
  const format = useFormat();
  const [typed, setTyped] = useState({});

  function read(name) {
    const initial = initialValues[name];
    if (!typed[name] && Number.isFinite(initial)) return { value: initial };
    return readTyped(typed[name]?.text ?? "", rules[name], typed[name]?.unitSystem ?? format.unitSystem);
  }

  // What was typed in metres must not turn into as many feet when the units are switched.
  function textOf(name) {
    if (typed[name]?.unitSystem === format.unitSystem) return typed[name].text;
    const isEmpty = typed[name] ? typed[name].text.trim() === "" : !Number.isFinite(initialValues[name]);
    return isEmpty ? "" : format.editable(rules[name].quantity, read(name).value);
  }

  const names = Object.keys(rules);
  return {
    values: Object.fromEntries(names.map((name) => [name, read(name).value])),
    isValid: names.every((name) => !read(name).problem),
    wasTyped: (name) => name in typed,
    field: (name) => ({
      rule: rules[name],
      value: textOf(name),
      onChangeText: (text) => setTyped((all) => ({ ...all, [name]: { text, unitSystem: format.unitSystem } })),
    }),
  };
}
