import { range } from "d3-array";
import { useState } from "react";
import { FIELD_RULES } from "../../measuring/stakeout/templates.js";
import { useNumberForm } from "../forms/useNumberForm.js";

const { size, offset, angle, bays } = FIELD_RULES;
const OFFSETS = { fromAM: offset, fromBM: offset };

/** The names of a side's fields. The first side has no angle. */
export const sideFieldsOf = (index) => ({ length: `side${index}M`, angle: index > 0 ? `angle${index}Deg` : null });

function sideRules(sideCount) {
  const names = range(sideCount).map(sideFieldsOf);
  return Object.fromEntries([
    ...names.map((name) => [name.length, size]),
    ...names.slice(1).map((name) => [name.angle, angle]),
  ]);
}

const RULES_OF_TEMPLATE = {
  rect_offsets: () => ({ lengthM: size, widthM: size, ...OFFSETS }),
  point_from_line: () => ({ alongM: size, offsetM: offset }),
  divide_line: ({ divideBy }) => ({ lengthM: size, [divideBy]: divideBy === "bays" ? bays : size, ...OFFSETS }),
  outline: ({ sideCount }) => ({ ...sideRules(sideCount), ...OFFSETS }),
};

/** A template's form: useNumberForm's `field` and `isValid`, the `choices` beside the fields, and the design's `inputs`. */
export function useLayoutForm(template) {
  const [choices, setChoices] = useState({ lineName: "A", divideBy: "bays", sideCount: 4 });
  const { values, field, isValid } = useNumberForm(RULES_OF_TEMPLATE[template](choices));
  const sides = range(choices.sideCount)
    .map(sideFieldsOf)
    .map((name) => ({ lengthM: values[name.length], angleDeg: values[name.angle] }));

  return {
    field,
    isValid,
    hasText: Object.keys(values).some((name) => field(name).value !== ""),
    choices,
    choose: (changes) => setChoices({ ...choices, ...changes }),
    inputs: { ...values, lineName: choices.lineName, sides },
  };
}
